import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { constants, tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Account } from './programs';

const pending = new Set<() => void>();
let watching = false;

function watchExit() {
  watching = true;
  // Newest first, so that a process ends before its folder goes.
  process.on('exit', () => [...pending].reverse().forEach((task) => task()));
  // A signal's default action skips the exit handlers. Whoever else listens decides when to exit.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => {
      if (process.listenerCount(signal) === 1) process.exit(128 + constants.signals[signal]);
    });
  }
}

/** Runs a synchronous task when this process ends, by Ctrl-C too. Returns a function that calls it off. */
export function atExit(task: () => void): () => void {
  if (!watching) watchExit();
  pending.add(task);
  return () => void pending.delete(task);
}

export interface TempFolder {
  path: string;
  remove(): void;
}

/** A folder that goes when it is removed or when this process ends. */
export function tempFolder(name: string, owner?: Account): TempFolder {
  const path = mkdtempSync(join(tmpdir(), `hereabouts-${name}-`));
  if (owner) chownSync(path, owner.uid, owner.gid);
  const remove = () => {
    callOff();
    rmSync(path, { recursive: true, force: true, maxRetries: 10 });
  };
  const callOff = atExit(remove);
  return { path, remove };
}
