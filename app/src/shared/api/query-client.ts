import type { Period } from '@hereabouts/contract';
import { QueryClient } from '@tanstack/react-query';

// Requests are tried even when offline, so that they fail visibly rather than wait. `call` does the retrying.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

export const queryKeys = {
  me: ['me'],
  hostSettings: ['hostSettings'],
  nearby: ['nearby'],
  myRooms: ['myRooms'],
  room: (roomId: string) => ['room', roomId] as const,
  members: (roomId: string) => ['members', roomId] as const,
  bans: (roomId: string) => ['bans', roomId] as const,
  messages: (roomId: string) => ['messages', roomId] as const,
  profile: (userId: string) => ['profile', userId] as const,
  blocks: ['blocks'],
  inbox: ['inbox'],
  achievements: ['achievements'],
  leaderboard: (period: Period) => ['leaderboard', period] as const,
  noticePrefs: ['noticePrefs'],
} as const;
