import { birthYearInput, birthYearProblem, profileInput } from '@hereabouts/contract';
import { z } from 'zod';

/** The contract's profile, with the age rule that the server applies by its own clock. */
export const profileForm = profileInput.extend({
  birthYear: birthYearInput.superRefine((year, context) => {
    const problem = birthYearProblem(year, new Date());
    if (problem) context.addIssue({ code: 'custom', message: problem });
  }),
});

/** The fields as typed, right or not. */
export const keptProfileFields = z.object({ username: z.string(), birthYear: z.string() });
