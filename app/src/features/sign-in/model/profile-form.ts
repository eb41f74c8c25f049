import { birthYearInput, birthYearProblem, profileInput } from '@hereabouts/contract';

/** The contract's profile, with the age rule that the server applies by its own clock. */
export const profileForm = profileInput.extend({
  birthYear: birthYearInput.superRefine((year, context) => {
    const problem = birthYearProblem(year, new Date());
    if (problem) context.addIssue({ code: 'custom', message: problem });
  }),
});
