/** Asks for the permission to notify, and gives the server this phone's token once it is granted. */

import type { EndpointName } from "@wardwave/schemas";
import { useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";
import { api } from "../../data/api";
import { queryClient, readKey } from "../../data/cache";
import { useOnline } from "../../data/connectivity";
import { onSessionEnd } from "../../data/session";
import { type PushPermission, push } from "../../platform/push";

/** After one of these, someone is waiting for an answer, and so knows why the app asks. */
const MOMENTS_TO_ASK: unknown[] = [
  "editMe",
  "requestShift",
  "requestShifts",
  "publishList",
  "publishPosting",
  "postUrgentCover",
] satisfies EndpointName[];

interface PushState {
  permission?: PushPermission;
  /** Notifications are allowed, but the token could not be had or sent. */
  failed?: boolean;
}

export const usePushState = create<PushState>(() => ({}));

onSessionEnd(push.forget);

async function register(permission: PushPermission): Promise<void> {
  usePushState.setState({ permission, failed: false });
  if (permission !== "granted") return;
  try {
    const push_token = await push.token();
    // The stored account may be behind: another phone can have taken its place.
    if (push_token !== (await api.getMe()).push_token) await api.editMe({ body: { push_token } });
  } catch {
    usePushState.setState({ failed: true });
  }
}

export async function askForPush(): Promise<void> {
  await register(await push.ask());
}

export function usePushRegistration(): void {
  const online = useOnline();

  useEffect(() => {
    if (!online) return undefined;
    const check = async (): Promise<void> => register(await push.permission());
    void check();
    // The permission is changed in the phone's settings, and the token can change at any time.
    const foreground = AppState.addEventListener(
      "change",
      (state) => state === "active" && check(),
    );
    return () => foreground.remove();
  }, [online]);

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type !== "updated" || event.action.type !== "success") return;
        const wanted = queryClient.getQueryData(readKey("getMe", {}))?.notify_push;
        const unasked = usePushState.getState().permission === "undetermined";
        const [name] = event.mutation.options.mutationKey ?? [];
        if (wanted && unasked && MOMENTS_TO_ASK.includes(name)) void askForPush();
      }),
    [],
  );
}
