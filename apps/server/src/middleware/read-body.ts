/** Reads a call's body, whatever content type it claims, so that none is mistaken for no body. */

import { isUtf8 } from "node:buffer";
import { promisify } from "node:util";
import { type Endpoint, LIMITS } from "@wardwave/schemas";
import express, { type Request, type Response } from "express";
import { Refusal } from "../refusal";

const anyType = (): boolean => true;

const readFile = promisify(express.raw({ type: anyType, limit: LIMITS.importBytes }));
const readJson = promisify(
  express.json({
    type: anyType,
    limit: LIMITS.jsonBytes,
    strict: false,
    verify(_request, _response, bytes) {
      if (!isUtf8(bytes)) throw new Error("Not UTF-8");
    },
  }),
);

export async function readBody(
  request: Request,
  response: Response,
  { method, upload }: Endpoint,
): Promise<unknown> {
  if (method === "get") return undefined;
  try {
    await (upload ? readFile : readJson)(request, response);
  } catch (error) {
    const { limit } = error as { limit?: number };
    if (limit) {
      const what = upload ? "A file" : "A JSON body";
      throw new Refusal("too_large", `${what} can be at most ${limit / 1024 / 1024} MB.`);
    }
    throw new Refusal(
      "malformed",
      upload ? "The upload could not be read." : "The body must be valid JSON, in UTF-8.",
    );
  }
  if (request.body !== undefined) return request.body;
  return upload ? Buffer.alloc(0) : {};
}
