/** Runs the stand-in on HOST and PORT with a few records, and prints each message that it sends. */

import { fileURLToPath } from "node:url";
import { CHANNELS } from "@wardwave/schemas";
import { readSettings, type Sender } from "@wardwave/server";
import { startStandIn } from ".";

function printer(channel: string): Sender {
  return {
    async send(user, title) {
      console.log(`${channel} to ${user.email}: ${title}`);
      return { ok: true };
    },
  };
}

const { HOST, PORT } = readSettings(process.env);
const server = await startStandIn({
  settings: { HOST, PORT },
  senders: Object.fromEntries(CHANNELS.map((channel) => [channel, printer(channel)])),
  webRoot: fileURLToPath(new URL("../../apps/mobile/dist", import.meta.url)),
});

const hospital = await server.hospital({ name: "Northgate General" });
const skill = await server.skill("Anaesthetics");
const admin = await server.admin([hospital], { email: "admin@example.org" });
const professional = await server.professional([hospital], [skill], { email: "pro@example.org" });
console.log(
  `The stand-in is at ${server.url}. Sign in as ${admin.email} or ${professional.email}.`,
);
