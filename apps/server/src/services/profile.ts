/** A person changes their own details, switches and claims. */

import { users } from "@wardwave/db";
import type { ProfileChanges } from "@wardwave/schemas";
import { eq, sql } from "drizzle-orm";
import { type CountryCode, parsePhoneNumberFromString } from "libphonenumber-js";
import { invalid, notAllowed } from "../refusal";
import type { Act } from "./change/change";
import { lockPeople } from "./change/locks";
import { changeClaims } from "./claims/change-claims";
import { replaceClaims } from "./claims/own-claims";

type Details = Omit<ProfileChanges, "skill_ids" | "hospital_ids">;

function toE164(typed: string, country: CountryCode | undefined): string {
  const read = (text: string) => parsePhoneNumberFromString(text, country);
  // 00 is how most countries dial abroad, but the library knows that only of the default one.
  const number = [read(typed), read(typed.replace(/^00/, "+"))].find((each) => each?.isPossible());
  if (number) return number.number;
  throw invalid(
    "mobile",
    country
      ? "Enter a whole mobile number"
      : "Enter the number with its country code, such as +44 7700 900123",
  );
}

async function saveDetails(change: Act, details: Details): Promise<void> {
  const { tx, actor } = change;
  if (Object.keys(details).length === 0) return;
  if (details.push_token) {
    // A phone that changes hands must stop showing the last person's messages.
    const holder = sql`push_token is not null and md5(push_token) = md5(${details.push_token})`;
    await lockPeople(change, sql`array(select id from users where ${holder}) || ${actor.id}::uuid`);
    await tx.update(users).set({ push_token: null }).where(holder);
  }
  await tx.update(users).set(details).where(eq(users.id, actor.id));
  change.refresh.push({ topic: "profile", user_id: actor.id });
}

export async function editProfile(
  change: Act,
  { skill_ids, hospital_ids, ...typed }: ProfileChanges,
  defaultCountry: CountryCode | undefined,
): Promise<void> {
  const details = typed.mobile ? { ...typed, mobile: toE164(typed.mobile, defaultCountry) } : typed;
  const { name, reg_number } = details;
  if ([skill_ids, hospital_ids, name, reg_number].every((value) => value === undefined)) {
    return saveDetails(change, details);
  }

  await changeClaims(change, change.actor.id, null, async (claims) => {
    if (claims.user.role === "admin" && (skill_ids?.length || hospital_ids?.length))
      throw notAllowed();
    await saveDetails(change, details);
    const reverify = reg_number !== undefined && reg_number !== claims.user.reg_number;
    const cards = await replaceClaims(change, claims, { skill_ids, hospital_ids }, reverify);
    // The name is on every card, and nobody approves a card that they have not seen.
    return name !== undefined && name !== claims.user.name ? "all" : cards;
  });
}
