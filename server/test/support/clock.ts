/** Runs with real time, so that it agrees with a browser's, until it is frozen. */
export function createTestClock() {
  let offset = 0;
  let frozenAt: number | null = null;
  const now = () => new Date((frozenAt ?? Date.now()) + offset);
  return {
    now,
    advance(milliseconds: number) {
      offset += milliseconds;
    },
    /** Stops the clock at a time, or where it is. It still moves by `advance`. */
    freeze(time: Date | string = now()) {
      [frozenAt, offset] = [new Date(time).getTime(), 0];
    },
  };
}

export type TestClock = ReturnType<typeof createTestClock>;
