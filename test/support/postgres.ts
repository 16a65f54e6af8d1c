/** A throwaway PostgreSQL cluster, from the programs that `pg_config` points to. */

import { execFile, execFileSync, spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import getPort from "get-port";

/** The folder of PostgreSQL's server programs, if they are installed. */
export function postgresPrograms(): string | undefined {
  const folder = spawnSync("pg_config", ["--bindir"], { encoding: "utf8" }).stdout?.trim();
  return folder && existsSync(join(folder, "initdb")) ? folder : undefined;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync("id", [flag, "nobody"], { encoding: "utf8" }));
  return { uid: id("-u"), gid: id("-g") };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Given the folder of a cluster that was halted, it starts that one again. */
export async function startCluster(
  settings: Record<string, string | number> = { fsync: "off" },
  keptFolder?: string,
) {
  const programs = postgresPrograms();
  if (!programs) throw new Error("PostgreSQL is not installed: pg_config leads to no initdb");
  const folder = keptFolder ?? (await mkdtemp(join(tmpdir(), "wardwave-postgres-")));
  const user = unprivilegedUser();
  if (user) await chown(folder, user.uid, user.gid);
  const run = (program: string, ...flags: string[]) =>
    promisify(execFile)(join(programs, program), ["-D", folder, ...flags], {
      ...user,
      cwd: folder,
    });

  const port = await getPort({ host: "127.0.0.1" });
  const options = Object.entries({
    port,
    listen_addresses: "127.0.0.1",
    unix_socket_directories: "''",
    max_connections: 300,
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);
  const start = () => run("pg_ctl", "start", "-l", "server.log", "-o", options.join(" "));
  const halt = (mode: "fast" | "immediate" = "fast") => run("pg_ctl", "stop", "-m", mode);

  if (!existsSync(join(folder, "PG_VERSION"))) {
    await run("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync");
  }
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Takes it down and keeps its data, until `start`. */
    halt,
    start,
    async remove() {
      if (existsSync(join(folder, "postmaster.pid"))) await halt("immediate");
      await rm(folder, { recursive: true, force: true });
    },
  };
}
