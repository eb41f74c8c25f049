import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { ignore } from '../ignore';
import { readStored } from '../storage/read-stored';
import { accountStorage, onStoredByOtherTab } from './account-storage';

/**
 * Carries the fields that `kept` names through a reload, or through the restart that a change of permission or a visit
 * to the photo picker can cause on a phone. Browser tabs share those fields. The form works where storage does not.
 */
export function useKeptForm<Values extends FieldValues, Output>(
  { reset, subscribe }: UseFormReturn<Values, unknown, Output>,
  key: string,
  kept: z.ZodType<Partial<NoInfer<Values>>>,
) {
  useEffect(() => {
    /** What this tab last stored or took up. Storing that again would undo what another tab has typed since. */
    let known: string | undefined;

    function takeUp(stored: Partial<Values> | null) {
      if (!stored) return;
      known = JSON.stringify(stored);
      reset((current) => ({ ...current, ...stored }), { keepDefaultValues: true });
    }

    void readStored(kept, () => accountStorage.getItem(key)).then((stored) => known ?? takeUp(stored));
    const stopFollowing = onStoredByOtherTab((written, value) => {
      if (written === key) void readStored(kept, () => value).then(takeUp);
    });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values }) {
        const typed = JSON.stringify(kept.parse(values));
        if (typed !== known) accountStorage.setItem(key, typed).catch(ignore);
        known = typed;
      },
    });
    return () => {
      stopFollowing();
      unsubscribe();
      // Leaving the screen means that the form was sent or given up.
      accountStorage.removeItem(key).catch(ignore);
    };
  }, [reset, subscribe, key, kept]);
}
