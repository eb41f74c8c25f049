export type Clock = {
  now: () => number;
  /** Runs a task after a delay, and returns a way to cancel it. */
  after: (ms: number, task: () => void) => () => void;
};

export const deviceClock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};
