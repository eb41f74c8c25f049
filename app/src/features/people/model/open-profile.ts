import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { onSignOut } from '@/shared/session';

/** A person, and where they were met. A report carries the room and the message, whose text is `quote`. */
export type ProfileTarget = { userId: string; roomId?: string; messageId?: string; quote?: string };

export const useOpenProfile = create<{ target: ProfileTarget | null }>(() => ({ target: null }));

export function openProfile(target: ProfileTarget) {
  Keyboard.dismiss();
  useOpenProfile.setState({ target });
}

export const closeProfile = () => useOpenProfile.setState({ target: null });

onSignOut(closeProfile);
