/** Gives a test run one PostgreSQL cluster, unless TEST_DATABASE_URL already names one. */

import { postgresPrograms, startCluster } from "./postgres";

export async function setup() {
  if (process.env.TEST_DATABASE_URL || !postgresPrograms()) return undefined;
  const cluster = await startCluster();
  process.env.TEST_DATABASE_URL = cluster.url;
  return cluster.remove;
}
