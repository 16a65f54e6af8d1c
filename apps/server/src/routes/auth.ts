/** Signing in and out. */

import type { authEndpoints } from "@wardwave/schemas";
import { signOut } from "../services/accounts/sessions";
import { requestCode, signIn } from "../services/accounts/sign-in";
import { readMe } from "../services/views/me";
import { created, type Handlers } from "./handler";

export const authHandlers: Handlers<typeof authEndpoints> = {
  requestCode: ({ context, body }) => requestCode(context, body.email),
  async signUp({ context, body }) {
    const { token, userId, isNew } = await signIn(context, body, { createAccount: true });
    return created({ token, user: await readMe(context, userId) }, isNew);
  },
  async signIn({ context, body }) {
    const { token, userId } = await signIn(context, body, { createAccount: false });
    return { token, user: await readMe(context, userId) };
  },
  signOut: ({ context, caller }) => signOut(context, caller),
};
