import type { PublicProfile } from '@hereabouts/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { call, queryClient, queryKeys, refreshQuery } from '@/shared/api';

export const useProfile = (id: string) =>
  useQuery({ queryKey: queryKeys.profile(id), queryFn: () => call('profile', { params: { id } }) });

/** Chats and member lists follow the server's `history:changed`, as they do for the other party. */
export const useSetBlocked = (userId: string) =>
  useMutation({
    mutationFn: (blocked: boolean) => call(blocked ? 'block' : 'unblock', { params: { userId } }),
    onSuccess(_reply, blocked) {
      queryClient.setQueryData<PublicProfile>(
        queryKeys.profile(userId),
        (profile) => profile && { ...profile, blocked },
      );
      void refreshQuery(queryKeys.blocks);
      void refreshQuery(queryKeys.nearby);
    },
  });
