import { DAY, MINUTE } from "@wardwave/core";
import { sessions, signInCodes } from "@wardwave/db";
import { unlockAccount } from "@wardwave/server";
import { expect, test } from "vitest";
import { clientFor, newAddress, refusalOf } from "../support/builders";
import { codeIn } from "../support/smtp-inbox";
import { onBothDatabases } from "../support/suites";

onBothDatabases((server) => {
  async function codeFor(email) {
    await server.api.requestCode({ body: { email } });
    await server.settle();
    return codeIn(server.senders.email.sent.at(-1).title);
  }
  const otherThan = (code) => (code === "000000" ? "000001" : "000000");
  const signUp = (email, code) => server.api.signUp({ body: { email, code } });
  const refusedWith = async (call) => (await refusalOf(call)).code;
  const post = (path, body) =>
    fetch(server.url + path, { method: "POST", body: JSON.stringify(body) });

  test("sign-up answers 201 for a new account and 200 for an existing one", async () => {
    const email = newAddress();
    const first = await post("/auth/signup", { email, code: await codeFor(email) });
    const second = await post("/auth/signup", { email, code: await codeFor(email) });
    expect([first.status, second.status]).toEqual([201, 200]);
    const { user } = await first.json();
    expect(user).toMatchObject({ email, role: "professional", notify_sms: true });
    expect((await second.json()).user.id).toBe(user.id);
  });

  test("an address is trimmed and compared without case", async () => {
    const { user } = await signUp("Ana.Silva@Example.org", await codeFor("Ana.Silva@Example.org"));
    const email = "ana.silva@example.org ";
    const again = await server.api.signIn({ body: { email, code: await codeFor(email) } });
    expect(again.user.id).toBe(user.id);
  });

  test("no reply shows whether an address has an account until its code is entered", async () => {
    const replies = [];
    for (const email of [(await server.professional()).email, newAddress()]) {
      const asked = await post("/auth/code", { email });
      const wrong = await post("/auth/signin", { email, code: otherThan(await codeFor(email)) });
      replies.push([asked.status, await asked.text(), wrong.status, await wrong.text()]);
    }
    expect(replies[0]).toEqual([202, "", 401, expect.stringContaining("bad_code")]);
    expect(replies[1]).toEqual(replies[0]);
  });

  test("a code survives no_account, and is then good once", async () => {
    const email = newAddress();
    const code = await codeFor(email);
    expect(await refusedWith(server.api.signIn({ body: { email, code } }))).toBe("no_account");
    const tries = await Promise.allSettled([1, 2, 3, 4].map(() => signUp(email, code)));
    expect(tries.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
  });

  test("a code lasts ten minutes", async () => {
    const [early, late] = [newAddress(), newAddress()];
    const codes = [await codeFor(early), await codeFor(late)];
    await server.advance(9 * MINUTE);
    await signUp(early, codes[0]);
    await server.advance(MINUTE);
    expect(await refusedWith(signUp(late, codes[1]))).toBe("bad_code");
  });

  test.each([
    [4, 201],
    [5, 401],
  ])("after %i wrong tries the right code answers %i", async (wrong, status) => {
    const email = newAddress();
    const code = await codeFor(email);
    await Promise.allSettled(Array.from({ length: wrong }, () => signUp(email, otherThan(code))));
    expect((await post("/auth/signup", { email, code })).status).toBe(status);
  });

  test("a new code replaces the last", async () => {
    const email = newAddress();
    const [old, fresh] = [await codeFor(email), await codeFor(email)];
    expect(await refusedWith(signUp(email, old))).toBe("bad_code");
    await signUp(email, fresh);
  });

  test("an address gets five codes in fifteen minutes", async () => {
    const email = newAddress();
    const replies = await Promise.all(
      Array.from({ length: 8 }, () => post("/auth/code", { email })),
    );
    const refused = replies.filter(({ status }) => status === 429);
    expect(refused).toHaveLength(3);
    expect(Number(refused[0].headers.get("retry-after"))).toBeGreaterThan(800);
    await server.advance(15 * MINUTE);
    expect(server.senders.email.sentTo({ email })).toHaveLength(5);
    await signUp(email, await codeFor(email));
  });

  test.each([
    ["the operator clears it", (email) => unlockAccount(server.context, { email })],
    ["a day passes", () => server.advance(DAY)],
  ])("twenty wrong tries lock an address until %s", async (_, lift) => {
    const email = newAddress();
    for (let round = 0; round < 4; round++) {
      const wrong = otherThan(await codeFor(email));
      const guesses = Array.from({ length: 5 }, () => refusedWith(signUp(email, wrong)));
      expect(new Set(await Promise.all(guesses))).toEqual(new Set(["bad_code"]));
    }
    expect(await refusedWith(signUp(email, await codeFor(email)))).toBe("rate_limited");
    await lift(email);
    await signUp(email, await codeFor(email));
  });

  test("a code goes by email even when email is switched off", async () => {
    const person = await server.professional([], [], { notify_email: false });
    const { user } = await signUp(person.email, await codeFor(person.email));
    expect(user.id).toBe(person.id);
  });

  test("codes and tokens are stored only as hashes", async () => {
    const person = await server.professional();
    const code = await codeFor(person.email);
    const rows = [
      await server.db.select().from(sessions),
      await server.db.select().from(signInCodes),
    ];
    expect(JSON.stringify(rows)).toContain(person.email);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`"${code}"|${person.token}`));
  });

  test("a token ends after thirty days unused, and use keeps it alive", async () => {
    const [busy, idle] = [await server.professional(), await server.professional()];
    await server.advance(29 * DAY);
    await busy.api.getMe();
    await server.advance(DAY);
    await busy.api.getMe();
    expect(await refusedWith(idle.api.getMe())).toBe("unauthenticated");
  });

  test("sign-out ends that token alone and clears the push token", async () => {
    const person = await server.professional([], [], { push_token: "device" });
    const { token } = await signUp(person.email, await codeFor(person.email));
    await person.api.signOut();
    expect(await refusedWith(person.api.getMe())).toBe("unauthenticated");
    expect((await clientFor(server.url, token).getMe()).push_token).toBeNull();
  });
});
