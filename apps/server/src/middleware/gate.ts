/** Decides whether a call may go ahead: its token, its rate and its role. */

import type { Endpoint } from "@wardwave/schemas";
import type { Request } from "express";
import { notAllowed } from "../refusal";
import { spend } from "../services/accounts/limits";
import { type Authenticate, isUnauthenticated, type SignedIn } from "../services/accounts/sessions";
import type { ServiceContext } from "../services/context";

export type Gate = (request: Request, access: Endpoint["access"]) => Promise<SignedIn | null>;

export function bearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

export function createGate(
  { db, clock }: ServiceContext,
  authenticate: Authenticate,
  callsPerMinute: number,
): Gate {
  function countAddress(request: Request): Promise<void> {
    return spend(db, "calls", String(request.ip), callsPerMinute, clock.now());
  }

  return async (request, access) => {
    if (access === "public") {
      await countAddress(request);
      return null;
    }
    const caller = await authenticate(bearerToken(request)).catch(async (error) => {
      if (isUnauthenticated(error)) await countAddress(request);
      throw error;
    });
    if (access !== "signed_in" && access !== caller.role) throw notAllowed();
    return caller;
  };
}
