/** The operator's settings, read from environment variables and checked once at start. */

import { type CountryCode, isSupportedCountry } from "libphonenumber-js";
import { z } from "zod";

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

function commaList(item: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) => text.split(",").map((part) => part.trim()))
    .pipe(z.array(item))
    .default([]);
}

const origin = z
  .url({ protocol: /^https?$/, error: "must look like https://cover.example.org", abort: true })
  .refine((url) => new URL(url).pathname === "/", "must have no path after the host")
  .overwrite((url) => new URL(url).origin);

const proxy = z.union(
  [z.literal("loopback"), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  "must list addresses, ranges such as 10.0.0.0/8, or loopback",
);

const settings = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(0, 65_535).default(4000),
  PUBLIC_URL: origin.optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must look like postgres://user:pass@host/database")
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(2, 500).default(10),
  DATA_DIR: z.string().default("./wardwave-data"),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: "must look like smtp://user:pass@host:587" })
    .optional(),
  MAIL_FROM: z.string().includes("@", "must hold an email address").optional(),
  SENDERS: z.string().optional(),
  SENDS_AT_ONCE: wholeNumber(1, 500).default(20),
  RETRY_BASE_MS: wholeNumber(0, 3_600_000).default(30_000),
  DEFAULT_COUNTRY: z
    .string()
    .toUpperCase()
    .pipe(
      z.custom<CountryCode>(
        (code) => isSupportedCountry(String(code)),
        "must be a two-letter country code, such as GB",
      ),
    )
    .optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(600),
  TRUSTED_PROXIES: commaList(proxy),
  CORS_ORIGINS: commaList(z.union([z.literal("*"), origin], "must list origins, or be *")),
  METRICS_TOKEN: z.string().min(16, "must be at least 16 characters").optional(),
  LOG_LEVEL: z
    .enum(
      ["debug", "info", "warn", "error", "silent"],
      "must be debug, info, warn, error or silent",
    )
    .default("info"),
});

export type Settings = z.output<typeof settings>;

/** A blank variable counts as unset. A failure never repeats a value, which may be a secret. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join("; "),
  );
}
