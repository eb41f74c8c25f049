import type { Me } from '@hereabouts/contract';
import { useState } from 'react';
import { LocationPrimerScreen } from '@/features/sign-in/LocationPrimerScreen';
import { ProfileSetupScreen } from '@/features/sign-in/ProfileSetupScreen';
import { WelcomeScreen } from '@/features/sign-in/WelcomeScreen';
import { useSession } from '@/shared/session';
import { SignedInStack } from './SignedInStack';
import { SuspendedStack } from './SuspendedStack';

/** Shows what the session allows. */
export function Root() {
  const me = useSession((session) => session.me);
  return me ? <Account key={me.id} me={me} /> : <WelcomeScreen />;
}

function Account({ me }: { me: Me }) {
  const [newcomer, setNewcomer] = useState(me.username === null);
  if (me.status === 'suspended') return <SuspendedStack />;
  if (me.username === null) return <ProfileSetupScreen />;
  return newcomer ? <LocationPrimerScreen onDone={() => setNewcomer(false)} /> : <SignedInStack />;
}
