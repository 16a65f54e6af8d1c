/** Hands a call or an email to the device's own app. */

import { toast } from "@wardwave/ui";
import { Linking } from "react-native";

export function reach(url: string, address: string): void {
  Linking.openURL(url).catch(() => toast.error(`This device has no app that can reach ${address}`));
}

/** Takes a number as people write it. An extension is dialled after a pause. */
export function call(phone: string): void {
  const parts = phone
    .replace(/(\+\d+\s*)\(0\)/, "$1")
    .split(/[a-z/]+/i)
    .map((part) => part.replace(/[^\d+]/g, ""));
  reach(`tel:${parts.filter(Boolean).join(",")}`, phone);
}
