import { usernameInput } from '@hereabouts/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ApiError, call } from '@/shared/api';

const TYPING_PAUSE = 350;

/** Asks about a well-formed name once typing pauses. With no answer it says nothing, and saving decides. */
export function useUsernameCheck(typed: string): { free?: string; problem?: string } {
  const username = usernameInput.safeParse(typed).data;
  const [settled, setSettled] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setSettled(username), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [username]);

  const { data, error } = useQuery({
    queryKey: ['username', username],
    queryFn: username && username === settled ? () => call('checkUsername', { body: { username } }) : skipToken,
  });

  if (data) return data.available ? { free: username } : { problem: 'username_taken' };
  return { problem: error instanceof ApiError ? error.problems.username : undefined };
}
