import { spawn, type SpawnOptions } from 'node:child_process';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { atExit } from './cleanup';
import { LOOPBACK } from './free-port';

const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 30_000;
const KEPT_OUTPUT = 8_000;

export interface ServiceOptions extends Pick<SpawnOptions, 'cwd' | 'env' | 'uid' | 'gid'> {
  command: string;
  args: string[];
  /** Asked again and again until it says yes. A rejection counts as no. */
  isReady(): Promise<boolean>;
  /** The signal that ends the program at once, its children included. */
  killSignal?: NodeJS.Signals;
}

export interface Service {
  pid: number;
  /** The end of what it has printed. */
  output(): string;
  /** Resolves once the process is gone. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts a program and waits until it is ready. It ends with this process at the latest. */
export async function startService({
  command,
  args,
  isReady,
  killSignal = 'SIGKILL',
  ...options
}: ServiceOptions): Promise<Service> {
  const child = spawn(command, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const callOff = atExit(() => child.kill(killSignal));
  let output = '';
  let running = true;
  const record = (text: unknown) => (output = `${output}${String(text)}`.slice(-KEPT_OUTPUT));
  child.stdout.on('data', record);
  child.stderr.on('data', record);
  const ended = new Promise((resolve) => child.on('exit', resolve).on('error', (error) => resolve(record(error)))).then(
    () => {
      running = false;
      callOff();
    },
  );

  async function stop(signal = killSignal) {
    child.kill(signal);
    const lastResort = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await ended;
    clearTimeout(lastResort);
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (running && Date.now() < deadline) {
    const ready = await isReady().catch(() => false);
    if (ready && running && child.pid) return { pid: child.pid, output: () => output, stop };
    await sleep(40);
  }
  await stop();
  throw new Error(`${command} did not start:\n${output}`);
}

export const isListening = (port: number) =>
  new Promise<boolean>((resolve) => {
    const socket = connect(port, LOOPBACK);
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });

/** A server that can be taken down and brought back at the same address, for tests of faults. */
export interface Restartable {
  url: string;
  port: number;
  /** Changes when it is resumed. */
  readonly pid: number;
  /** Takes it down abruptly, as a crash would. Connections drop and new ones are refused. */
  pause(): Promise<void>;
  /** Brings it back after a pause. */
  resume(): Promise<void>;
  restart(): Promise<void>;
  /** Takes it down for good and deletes its files. */
  stop(): Promise<void>;
}

export async function startRestartable(
  address: { url: string; port: number },
  options: ServiceOptions,
  removeFiles: () => void,
): Promise<Restartable> {
  let service = await startService(options);
  const pause = () => service.stop();
  const resume = async () => void (service = await startService(options));
  return {
    ...address,
    get pid() {
      return service.pid;
    },
    pause,
    resume,
    restart: () => pause().then(resume),
    stop: () => pause().then(removeFiles),
  };
}
