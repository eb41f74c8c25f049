import { useEffect, useState } from 'react';
import { accountStorage } from '@/shared/session';

const KEY = 'supportDraft';
const ignore = () => undefined;

/** The message being written. Stored, so that neither going back nor a reload loses it. */
export function useSupportDraft() {
  const [text, setText] = useState('');

  useEffect(() => {
    accountStorage.getItem(KEY).then((stored) => setText((typed) => typed || (stored ?? '')), ignore);
  }, []);

  function setDraft(next: string) {
    setText(next);
    (next ? accountStorage.setItem(KEY, next) : accountStorage.removeItem(KEY)).catch(ignore);
  }
  return { text, setDraft };
}
