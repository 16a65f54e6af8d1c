/** A sender that keeps its messages in memory, with switches that make it fail or stall. */

import type { User } from "@wardwave/schemas";
import type { Sender, SendResult, SendTarget } from "@wardwave/server";

export interface FakeMessage {
  user: User;
  title: string;
  body: string;
  target?: SendTarget;
}

export class FakeSender implements Sender {
  /** Every call, whether or not it went. */
  readonly attempts: FakeMessage[] = [];
  readonly sent: FakeMessage[] = [];
  failing = false;
  #held?: Promise<void>;

  async send(user: User, title: string, body: string, target?: SendTarget): Promise<SendResult> {
    const message = { user, title, body, target };
    this.attempts.push(message);
    const held = this.#held;
    this.#held = undefined;
    await held;
    if (this.failing) return { ok: false, error: "The fake sender is set to fail" };
    this.sent.push(message);
    return { ok: true };
  }

  sentTo({ email }: { email: string }): FakeMessage[] {
    return this.sent.filter((message) => message.user.email === email);
  }

  /** Keeps the next message in flight until the returned function is called. */
  holdNext(): () => void {
    let release = (): void => {};
    this.#held = new Promise((resolve) => {
      release = resolve;
    });
    return release;
  }
}
