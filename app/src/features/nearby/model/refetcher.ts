import { SECOND } from '@hereabouts/contract';

/** Everyone in a hall hears of a new room at the same instant. Their requests are spread over this long. */
export const SPREAD_OVER = 1.2 * SECOND;
/** The least time from one request to the next, however fast someone moves or rooms change. */
export const REST_FOR = 0.6 * SECOND;

/**
 * Turns any number of reasons to fetch into few requests, one at a time. A reason that comes during a request gets
 * another after it: cancelling instead would starve a slow link in a busy place.
 */
export function createRefetcher(fetchOnce: () => Promise<unknown>) {
  let timer: ReturnType<typeof setTimeout> | null = null;
  let busy = false;
  let wanted = false;

  function rest() {
    if (!busy) return;
    timer = setTimeout(() => {
      [timer, busy] = [null, false];
      if (wanted) spread();
    }, REST_FOR);
  }

  function run() {
    [timer, busy, wanted] = [null, true, false];
    fetchOnce().then(rest, rest);
  }

  function after(delay: number) {
    wanted = true;
    if (!busy) timer ??= setTimeout(run, delay);
  }

  const spread = () => after(Math.random() * SPREAD_OVER);

  return {
    /** For news that only this user has, such as a step. */
    soon: () => after(0),
    /** For news that a whole crowd gets at once. */
    spread,
    stop() {
      if (timer) clearTimeout(timer);
      [timer, busy, wanted] = [null, false, false];
    },
  };
}
