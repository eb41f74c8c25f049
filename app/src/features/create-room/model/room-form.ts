import { LIMITS, newRoomInput, type LatLng } from '@hereabouts/contract';
import { z } from 'zod';
import { termsOf, type Access } from '@/shared/rooms';
import type { Placement } from './placement';

export type RoomForm = Access & {
  name: string;
  description: string;
  venue: string;
  radiusM: string;
  adult: boolean;
  center: Placement;
};

export const BLANK_FORM: RoomForm = {
  name: '',
  description: '',
  venue: '',
  center: 'rounded',
  radiusM: String(LIMITS.radiusM.preset),
  locked: false,
  password: '',
  guestsAllowed: false,
  guestsSkipPassword: false,
  adult: false,
};

/** What outlasts a reload. Neither the password nor the pin is written to the device. */
export const keptRoomFields = z.object({
  name: z.string(),
  description: z.string(),
  venue: z.string(),
  radiusM: z.string(),
  locked: z.boolean(),
  guestsAllowed: z.boolean(),
  guestsSkipPassword: z.boolean(),
  adult: z.boolean(),
});

/** The fields that can be at fault, from the top of the screen down. */
export const FIELDS = ['name', 'description', 'venue', 'center', 'radiusM', 'password'] as const;
export type Field = (typeof FIELDS)[number];

/** The server's own rules. The centre is left out, as it follows the creator until the room is sent. */
const rules = newRoomInput.omit({ center: true });

export const roomFormSchema = z
  .custom<RoomForm>()
  .transform((form): z.input<typeof rules> => ({ ...form, ...termsOf(form) }))
  .pipe(rules);

export type CheckedForm = z.output<typeof roomFormSchema>;
export type NewRoom = CheckedForm & { center: LatLng };
