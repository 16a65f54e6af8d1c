/**
 * A SENDERS module that posts each SMS and push, as JSON, to a gateway of your choosing.
 * SMS_GATEWAY_URL and PUSH_GATEWAY_URL switch each channel on. GATEWAY_TOKEN is the bearer token.
 */

/** Shorter than Wardwave's own limit, so that a send it has given up on cannot arrive later. */
const TIMEOUT_MS = 15_000;

function gateway(setting, describe) {
  const { [setting]: url, GATEWAY_TOKEN: token } = process.env;
  if (!url) return undefined;
  if (!/^https?:\/\/[^/@]+(\/|$)/.test(url)) {
    throw new Error(`${setting} must look like https://gateway.example.org/send, with no password`);
  }
  return {
    async send(user, title, body, target) {
      const reply = await fetch(url, {
        method: "POST",
        headers: {
          "Content-Type": "application/json",
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(describe(user, title, body, target)),
        // A redirect to a sign-in page would otherwise pass for a send.
        redirect: "manual",
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await reply.body?.cancel();
      return reply.ok ? { ok: true } : { ok: false, error: `HTTP ${reply.status}` };
    },
  };
}

export const sms = gateway("SMS_GATEWAY_URL", (user, title, body) => ({
  channel: "sms",
  to: user.mobile,
  text: `${title}\n${body}`,
}));

export const push = gateway("PUSH_GATEWAY_URL", (user, title, body, target) => ({
  channel: "push",
  to: user.push_token,
  title,
  body,
  data: target,
}));
