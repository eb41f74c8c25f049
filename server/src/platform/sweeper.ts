import { SECOND } from '@hereabouts/contract';
import type { Context } from './context';
import { toWireError } from './errors';

type Chore = () => Promise<void>;

export const SWEEP_EVERY = 15 * SECOND;
const SWEEPS_PER_UPKEEP = 4;

/** Runs the background chores. Tests call `runAll` themselves, after moving the clock. */
export function createSweeper({ db, clock, log }: Context) {
  const sweep: Chore[] = [];
  const upkeep: Chore[] = [];
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<void> | null = null;
  let ticks = 0;

  /** The first node to ask in each period gets its sweep. */
  async function claimSweep(): Promise<boolean> {
    const now = clock.now();
    const earlier = new Date(now.getTime() - SWEEP_EVERY + SECOND);
    const claim = await db
      .updateTable('instance')
      .set({ sweptAt: now })
      .where((row) => row.or([row('sweptAt', 'is', null), row('sweptAt', '<=', earlier), row('sweptAt', '>', now)]))
      .executeTakeFirst();
    return claim.numUpdatedRows > 0;
  }

  /** One chore's failure is logged, and stops no other. */
  async function attempt(chores: Chore[]): Promise<void> {
    for (const chore of chores) await chore().catch((error) => toWireError(error, log));
  }

  async function tick(): Promise<void> {
    if (++ticks % SWEEPS_PER_UPKEEP === 0) await attempt(upkeep);
    await attempt([async () => ((await claimSweep()) ? attempt(sweep) : undefined)]);
  }

  return {
    onSweep: (chore: Chore) => void sweep.push(chore),
    onUpkeep: (chore: Chore) => void upkeep.push(chore),
    async runAll(): Promise<void> {
      for (const chore of [...upkeep, ...sweep]) await chore();
    },
    start(): void {
      timer = setInterval(() => (running ??= tick().finally(() => (running = null))), SWEEP_EVERY);
    },
    async stop(): Promise<void> {
      clearInterval(timer);
      await running;
    },
  };
}
