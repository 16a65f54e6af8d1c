/** The part of a hospital's record that its own administrators keep: how to reach it. */

import { hospitals } from "@wardwave/db";
import { type Hospital, type HospitalDirections, hospital } from "@wardwave/schemas";
import { eq } from "drizzle-orm";
import type { Caller } from "./caller";
import type { ServiceContext } from "./context";
import { requireOwn } from "./views/scope";

export async function editDirections(
  context: ServiceContext,
  caller: Caller,
  id: string,
  directions: HospitalDirections,
): Promise<Hospital> {
  await requireOwn(context, caller, "hospital", id);
  const [edited] = await context.db
    .update(hospitals)
    // With the id there is something to set even when the body is empty.
    .set({ id, ...directions })
    .where(eq(hospitals.id, id))
    .returning();
  context.announce({ refresh: [{ topic: "profile", hospital_id: id }] });
  return hospital.parse(edited);
}
