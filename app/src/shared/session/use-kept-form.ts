import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { ignore } from '../ignore';
import { readStored } from '../storage/read-stored';
import { accountStorage } from './account-storage';

/**
 * Carries the fields that `kept` names through a reload, or through the restart that a change of permission or a visit
 * to the photo picker can cause on a phone. The form works where storage does not.
 */
export function useKeptForm<Values extends FieldValues, Output>(
  { reset, subscribe }: UseFormReturn<Values, unknown, Output>,
  key: string,
  kept: z.ZodType<Partial<NoInfer<Values>>>,
) {
  useEffect(() => {
    let untouched = true;
    void readStored(kept, () => accountStorage.getItem(key)).then((stored) => {
      if (stored && untouched) reset((blank) => ({ ...blank, ...stored }), { keepDefaultValues: true });
    });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values }) {
        untouched = false;
        accountStorage.setItem(key, JSON.stringify(kept.parse(values))).catch(ignore);
      },
    });
    return () => {
      unsubscribe();
      // Leaving the screen means that the form was sent or given up.
      accountStorage.removeItem(key).catch(ignore);
    };
  }, [reset, subscribe, key, kept]);
}
