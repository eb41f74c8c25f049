import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Nearby: { view?: 'mine'; room?: string; name?: string; only?: string } | undefined;
  Achievements: { achievementId?: string } | undefined;
  Leaderboard: undefined;
};

/** Parameters appear in the web build's address, so they never hold a position. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RoomPreview: { roomId: string; ask?: 'password' };
  CreateRoom: undefined;
  Chat: { roomId: string };
  RoomInfo: { roomId: string };
  Inbox: undefined;
  Preferences: undefined;
  BlockedUsers: undefined;
  Support: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** The signed-in stack, from any screen or tab inside it. */
export const useStack = () => useNavigation<NativeStackNavigationProp<StackParams>>();
