/**
 * Keeps a folder to one process. Each contender listens on a socket of its own there, and wins if
 * no other answers. A socket stops answering when its process dies, so a crash leaves no lock behind.
 */

import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readdir, rm, symlink } from "node:fs/promises";
import { connect, createServer, type Socket } from "node:net";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

export interface FolderLock {
  /** Says what to do with other processes that find the folder taken. At first they are hung up on. */
  receive(welcome: (visitor: Socket) => void): void;
  release(): Promise<void>;
}

export class FolderInUse extends Error {
  /** A connection to the process that has it, which whoever catches this must end. */
  readonly holder: Socket;

  constructor(folder: string, holder: Socket) {
    super(`Another Wardwave process is using ${resolve(folder)}.`);
    this.holder = holder;
  }
}

/** A socket's path holds only about 100 bytes, so the folder is reached through a short link. */
async function throughShortPath<Result>(
  folder: string,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const parent = await mkdtemp(join(tmpdir(), "ww-"));
  try {
    await symlink(folder, join(parent, "l"));
    return await work(join(parent, "l"));
  } finally {
    await rm(parent, { recursive: true });
  }
}

async function findRival(sockets: string, own: string): Promise<Socket | undefined> {
  for (const name of await readdir(sockets)) {
    if (name === own) continue;
    const rival = connect(join(sockets, name)).on("error", () => rival.destroy());
    try {
      await once(rival, "connect");
      return rival;
    } catch (error) {
      const { code = "" } = error as NodeJS.ErrnoException;
      if (!["ECONNREFUSED", "ECONNRESET", "ENOENT"].includes(code)) throw error;
      await rm(join(sockets, name), { force: true });
    }
  }
  return undefined;
}

export async function lockFolder(folder: string): Promise<FolderLock> {
  const sockets = resolve(folder, "lock");
  await mkdir(sockets, { recursive: true, mode: 0o700 });

  const own = randomBytes(6).toString("hex");
  let welcome = (visitor: Socket): void => void visitor.destroy();
  const server = createServer((visitor) => welcome(visitor.on("error", () => visitor.destroy())));
  const lock: FolderLock = {
    receive(next) {
      welcome = next;
    },
    async release() {
      server.close();
      await rm(join(sockets, own), { force: true });
    },
  };

  try {
    const rival = await throughShortPath(sockets, async (path) => {
      await once(server.listen(join(path, own)).unref(), "listening");
      return findRival(path, own);
    });
    if (rival) throw new FolderInUse(folder, rival);
  } catch (error) {
    await lock.release();
    throw error;
  }
  if (existsSync(join(sockets, own))) return lock;
  // A rival tried this socket just before it listened, and cleared it away as a dead one.
  await lock.release();
  return lockFolder(folder);
}
