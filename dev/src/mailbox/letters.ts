/** Keeps the latest messages that the fake senders were given, and tells whoever is watching. */

import { EventEmitter } from "node:events";
import { APP_BASE_PATH, appPathFor, iso } from "@wardwave/core";
import { CHANNELS, type Channel } from "@wardwave/schemas";
import type { Sender, Senders } from "@wardwave/server";
import { FakeSender } from "@wardwave/test/stand-in/fake-sender";

const KEPT = 2000;

export interface Letter {
  channel: Channel;
  at: string;
  name: string;
  email: string;
  mobile: string | null;
  title: string;
  body: string;
  /** Where it leads in the app. */
  path: string | null;
  failed: boolean;
}

export class Letters extends EventEmitter<{ letter: [Letter] }> {
  /** Newest first. */
  readonly latest: Letter[] = [];
  readonly fakes = { email: new FakeSender(), sms: new FakeSender(), push: new FakeSender() };
  readonly senders: Senders = {
    email: this.#watched("email"),
    sms: this.#watched("sms"),
    push: this.#watched("push"),
  };

  get failing(): Channel[] {
    return CHANNELS.filter((channel) => this.fakes[channel].failing);
  }

  #watched(channel: Channel): Sender {
    return {
      send: async (user, title, body, target) => {
        const result = await this.fakes[channel].send(user, title, body, target);
        const { name, email, mobile } = user;
        const path = target ? APP_BASE_PATH + appPathFor(target) : null;
        const at = iso(Date.now());
        const letter = { channel, at, name, email, mobile, title, body, path, failed: !result.ok };
        this.latest.unshift(letter);
        this.latest.splice(KEPT);
        this.emit("letter", letter);
        return result;
      },
    };
  }
}
