/** What Lists can open: a screen of its own on a phone, and the pane beside it at a desk. */

import type { BoardShiftsQuery } from "@wardwave/schemas";

export type BoardSlice = Pick<BoardShiftsQuery, "hospital" | "from" | "to" | "only">;

export type Opening =
  | { screen: "Posting"; params: { postingId: string; hospital?: string } }
  | { screen: "Queue"; params: { hospital?: string } }
  | { screen: "BoardCell"; params: BoardSlice };

/** An opening as one word of the address, so that a reload keeps the pane. */
export function openingKey({ screen, params }: Opening): string {
  if (screen === "Posting") return params.postingId;
  if (screen === "Queue") return "queue";
  return params.only ?? `${params.from}_${params.hospital}`;
}

export function openingOf(key: string, hospital: string | undefined): Opening {
  if (key === "queue") return { screen: "Queue", params: { hospital } };
  if (key === "unfilled" || key === "next_24h")
    return { screen: "BoardCell", params: { hospital, only: key } };
  const [date, place] = key.split("_");
  return place
    ? { screen: "BoardCell", params: { hospital: place, from: date, to: date } }
    : { screen: "Posting", params: { postingId: key, hospital } };
}
