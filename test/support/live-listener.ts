/** A live connection that keeps every event that it hears. */

import { connectLive } from "@wardwave/api";
import type { LiveEvents } from "@wardwave/schemas";
import { eventually } from "./eventually";

type Payload<Name extends keyof LiveEvents> = Parameters<LiveEvents[Name]>[0];
type Heard = { [Name in keyof LiveEvents]: Payload<Name>[] };

/** Rejects if the server refuses the token. */
export async function listenLive(url: string, { token }: { token: string }) {
  const socket = connectLive(url, token);
  const heard: Heard = { list_changed: [], notification: [], refresh: [] };
  socket.onAny((name: keyof Heard, event) => heard[name].push(event));
  await new Promise<void>((resolve, reject) => {
    socket.once("connect", resolve).once("connect_error", reject);
  }).catch((error) => {
    socket.close();
    throw error;
  });

  return {
    socket,
    heard,
    /** The first matching event, whether it has come already or is yet to. */
    hears<Name extends keyof Heard>(name: Name, matches = (_event: Payload<Name>) => true) {
      return eventually(`a ${name} event`, () => heard[name].find(matches));
    },
    close: () => void socket.close(),
  };
}
