import type { Command } from 'commander';
import { restoreBackup, writeBackup } from '../platform/database/backup';
import { withDatabase } from './with-database';

export function addBackupCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('write the database to a new file (stop the server first if it uses the embedded database)')
    .action(async (file: string) => {
      await withDatabase((db) => writeBackup(db, file));
      console.log(`Wrote ${file}. It holds phone numbers and the server's secret, so keep it private.`);
    });
  program
    .command('restore <file>')
    .description('fill an empty database, embedded or PostgreSQL, from a backup')
    .action(async (file: string) => {
      await withDatabase((db) => restoreBackup(db, file));
      console.log(`Restored ${file}.`);
    });
}
