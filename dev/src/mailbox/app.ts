/** The mailbox page and its routes. It shows sign-in codes, so only this machine may read it. */

import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { CHANNELS } from "@wardwave/schemas";
import express, { type Express } from "express";
import { z } from "zod";
import { LOGINS } from "../region/people";
import type { Letter, Letters } from "./letters";

const PAGE = fileURLToPath(new URL("page", import.meta.url));
const LOOPBACK_NAMES = ["127.0.0.1", "localhost"];
const FONTS = {
  text: "inter-tight/400Regular/InterTight_400Regular.ttf",
  strong: "inter-tight/600SemiBold/InterTight_600SemiBold.ttf",
  serif: "fraunces/400Regular/Fraunces_400Regular.ttf",
  mono: "jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf",
};

const failureSwitch = z.object({ channel: z.enum(CHANNELS), failing: z.boolean() });

export function mailboxApp(letters: Letters, appUrl: string): Express {
  const app = express();
  // Another site could point its own name at 127.0.0.1 and read the codes from a visitor's browser.
  app.use((request, response, next) => {
    if (!LOOPBACK_NAMES.includes(request.hostname)) return void response.sendStatus(403);
    response.set("Content-Security-Policy", "default-src 'self'; frame-ancestors 'none'");
    next();
  });

  app.use(express.static(PAGE));
  for (const [name, file] of Object.entries(FONTS)) {
    const path = createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}`);
    app.get(`/fonts/${name}.ttf`, (_, response) => response.sendFile(path, { dotfiles: "allow" }));
  }

  app.get("/favicon.ico", (_, response) => response.sendStatus(204));
  app.get("/messages", (_, response) => response.json(letters.latest));

  app.get("/events", (_, response) => {
    const send = (event: string, data: unknown): void =>
      void response.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
    const forward = (letter: Letter): void => send("letter", letter);
    response.type("text/event-stream").set("Cache-Control", "no-store");
    send("state", { appUrl, logins: LOGINS, failing: letters.failing, letters: letters.latest });
    letters.on("letter", forward);
    response.on("close", () => letters.off("letter", forward));
  });

  app.put("/failure", express.json(), (request, response) => {
    const { data } = failureSwitch.safeParse(request.body);
    if (data) letters.fakes[data.channel].failing = data.failing;
    response.sendStatus(data ? 204 : 422);
  });
  return app;
}
