import type { TestProject } from 'vitest/node';
import { startPostgres } from '../../../scripts/services/postgres';

/** Starts the PostgreSQL that the second pass of the server's tests runs on. Its zone is far from UTC on purpose. */
export default async function setup(project: TestProject) {
  const postgres = await startPostgres({ settings: { timezone: 'America/Los_Angeles', max_connections: 200 } });
  project.config.env = { ...project.config.env, TEST_POSTGRES_URL: postgres.url };
  return () => postgres.stop();
}
