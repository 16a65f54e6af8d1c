/** The session's one live connection, and the way for screens to hear it. */

import { connectLive, type LiveConnection } from "@wardwave/api";
import { SECOND } from "@wardwave/core";
import type { LiveEvents } from "@wardwave/schemas";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { create } from "zustand";
import { serverUrl } from "../platform/server-url";
import { refresh, refreshEverything } from "./cache";
import { noteServerReached, useOnline } from "./connectivity";

const WAIT_AFTER_REFUSAL = 3 * SECOND;

interface LiveState {
  socket: LiveConnection | null;
  connected: boolean;
}

const useLive = create<LiveState>(() => ({ socket: null, connected: false }));

/** Stays connected, and catches up on whatever it missed, until the returned function is called. */
export function stayLive(token: string): () => void {
  const socket = connectLive(serverUrl(), token);
  let retry: ReturnType<typeof setTimeout> | undefined;

  function catchUp(): void {
    noteServerReached(true);
    void refreshEverything();
  }

  function onConnect(): void {
    useLive.setState({ connected: true });
    catchUp();
  }

  function onLoss(): void {
    useLive.setState({ connected: false });
    noteServerReached(false);
    if (socket.active) return;
    // The server closed it, so Socket.IO will not try again. If the token has ended, a read says so.
    void refresh("getMe");
    retry = setTimeout(() => socket.connect(), WAIT_AFTER_REFUSAL);
  }

  socket.on("connect", onConnect).on("disconnect", onLoss).on("connect_error", onLoss);
  useLive.setState({ socket });
  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") catchUp();
  });

  return () => {
    foreground.remove();
    clearTimeout(retry);
    socket.off().close();
    useLive.setState(useLive.getInitialState());
  };
}

export function useLiveStatus(): "Live" | "Connecting" | "Offline" {
  const connected = useLive((live) => live.connected);
  if (!useOnline()) return "Offline";
  return connected ? "Live" : "Connecting";
}

export function useLiveEvent<Name extends keyof LiveEvents>(
  name: Name,
  handler: (event: Parameters<LiveEvents[Name]>[0]) => unknown,
): void {
  const socket = useLive((live) => live.socket);
  const handle = useEffectEvent(handler);
  useEffect(() => {
    function listener(heard: string, event: Parameters<LiveEvents[Name]>[0]): void {
      if (heard === name) handle(event);
    }
    socket?.onAny(listener);
    return () => void socket?.offAny(listener);
  }, [socket, name]);
}
