/** Signs in to the demo as a newcomer would, with a code read from its mailbox. */

import { clientFor } from "@wardwave/test/support/builders";
import type { Session } from "@wardwave/test/support/device";
import { eventually } from "@wardwave/test/support/eventually";
import type { Demo } from "../demo";
import type { Letter } from "./letters";

export async function askForCode(demo: Demo, email: string): Promise<Letter> {
  const since = new Date().toISOString();
  await clientFor(demo.url).requestCode({ body: { email } });
  return eventually("a code in the mailbox", async () => {
    const letters = (await (await fetch(`${demo.mailboxUrl}/messages`)).json()) as Letter[];
    return letters.find((letter) => letter.email === email && !letter.path && letter.at >= since);
  });
}

export async function signIn(demo: Demo, email: string): Promise<Session> {
  const code = (await askForCode(demo, email)).title.slice(0, 6);
  const { token, user } = await clientFor(demo.url).signIn({ body: { email, code } });
  return { token, id: user.id };
}
