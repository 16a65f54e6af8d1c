import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { expect, test } from "vitest";
import { readSettings } from "./settings";

test("blank and missing settings take defaults that expose nothing", () => {
  expect(readSettings({ PORT: " ", DATABASE_URL: "" })).toEqual({
    HOST: "127.0.0.1",
    PORT: 4000,
    DATA_DIR: "./wardwave-data",
    DATABASE_POOL_SIZE: 10,
    SENDS_AT_ONCE: 20,
    RETRY_BASE_MS: 30_000,
    RATE_LIMIT_PER_MINUTE: 600,
    TRUSTED_PROXIES: [],
    CORS_ORIGINS: [],
    LOG_LEVEL: "info",
  });
});

test.each([
  ["PORT", "70000"],
  ["PUBLIC_URL", "rota.example"],
  ["PUBLIC_URL", "https://rota.example/cover"],
  ["DATABASE_URL", "mysql://root:secret@db/rota"],
  ["DATABASE_POOL_SIZE", "1"],
  ["SMTP_URL", "mail.example:587"],
  ["MAIL_FROM", "Rota office"],
  ["SENDS_AT_ONCE", "1.5"],
  ["RETRY_BASE_MS", "30s"],
  ["DEFAULT_COUNTRY", "UK"],
  ["RATE_LIMIT_PER_MINUTE", "-1"],
  ["TRUSTED_PROXIES", "true"],
  ["CORS_ORIGINS", "rota.example"],
  ["METRICS_TOKEN", "short"],
  ["LOG_LEVEL", "loud"],
])("%s=%s is refused by name, without repeating the value", (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must `));
  expect(read).not.toThrow(value);
});

test.each(["one-host", "several-processes"])("the example deploy/%s.env is valid", (name) => {
  const example = readFileSync(new URL(`../../../deploy/${name}.env`, import.meta.url), "utf8");
  const everything = parseEnv(example.replace(/^#(?=\w+=)/gm, ""));
  expect(readSettings(everything).PUBLIC_URL).toBe("https://cover.example.org");
});
