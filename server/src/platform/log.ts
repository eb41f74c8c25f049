import { pino, type DestinationStream, type Logger } from 'pino';
import { codeOf } from './errors';

/** A database error's other fields can quote a whole row, with its position or phone number. */
const describeError = (error: unknown) =>
  error instanceof Error ? { message: error.message, code: codeOf(error), stack: error.stack } : String(error);

export function createLog(level: string, destination?: DestinationStream): Logger {
  const options = { level, base: null, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } };
  return pino({ ...options, formatters: { level: (label) => ({ level: label }) } }, destination);
}
