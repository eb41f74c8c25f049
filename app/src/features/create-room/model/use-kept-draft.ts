import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { accountStorage } from '@/shared/session';
import { readStored } from '@/shared/storage/read-stored';
import type { CheckedForm, RoomForm } from './room-form';

const KEY = 'room-draft';

/** Neither the password nor the pin is written to the device. */
const keptSchema = z.object({
  name: z.string(),
  description: z.string(),
  venue: z.string(),
  radiusM: z.string(),
  locked: z.boolean(),
  guestsAllowed: z.boolean(),
  guestsSkipPassword: z.boolean(),
  adult: z.boolean(),
});

// A draft is a courtesy: the form works where storage does not.
const ignore = () => undefined;

const forgetDraft = () => void accountStorage.removeItem(KEY).catch(ignore);

/** Carries the form through a reload, or through the restart that a change of permission causes on a phone. */
export function useKeptDraft({ reset, subscribe }: UseFormReturn<RoomForm, unknown, CheckedForm>) {
  useEffect(() => {
    let untouched = true;
    void readStored(keptSchema, () => accountStorage.getItem(KEY)).then((kept) => {
      if (kept && untouched) reset((blank) => ({ ...blank, ...kept }), { keepDefaultValues: true });
    });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values }) {
        untouched = false;
        accountStorage.setItem(KEY, JSON.stringify(keptSchema.parse(values))).catch(ignore);
      },
    });
    return () => {
      unsubscribe();
      // Leaving the screen means that the room was made or given up.
      forgetDraft();
    };
  }, [reset, subscribe]);
}
