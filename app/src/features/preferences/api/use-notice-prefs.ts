import type { NoticePrefs } from '@hereabouts/contract';
import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { call, queryClient, queryKeys } from '@/shared/api';

const mutationKey = queryKeys.noticePrefs;

/** The toggles as saved, under the changes still on their way. A change that fails drops out, so its toggle goes back. */
export function useNoticePrefs() {
  const query = useQuery({ queryKey: queryKeys.noticePrefs, queryFn: () => call('noticePrefs') });
  const save = useMutation({
    mutationKey,
    // One at a time, so that quick taps are saved in the order made.
    scope: { id: 'noticePrefs' },
    mutationFn: (body: Partial<NoticePrefs>) => call('setNoticePrefs', { body }),
    async onSuccess(prefs) {
      await queryClient.cancelQueries({ queryKey: queryKeys.noticePrefs });
      queryClient.setQueryData(queryKeys.noticePrefs, prefs);
    },
  });
  const unsaved = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Partial<NoticePrefs>,
  });
  const data = query.data && unsaved.reduce<NoticePrefs>((prefs, change) => ({ ...prefs, ...change }), query.data);

  return { query: { data, error: query.error, refetch: query.refetch }, change: save.mutate, saveError: save.error };
}
