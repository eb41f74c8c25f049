export const later = (time: Date, milliseconds: number): Date => new Date(time.getTime() + milliseconds);
export const earlier = (time: Date, milliseconds: number): Date => later(time, -milliseconds);

/** The end of a mute or a lock, if it is still to come. */
export const stillAhead = (time: Date | null | undefined, now: Date): Date | null => (time && time > now ? time : null);
