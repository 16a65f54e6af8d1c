/** Who is calling, read afresh for each call, and what they may touch. */

import type { Role } from "@wardwave/schemas";
import { notAllowed } from "../refusal";

export interface Caller {
  id: string;
  role: Role;
  name: string;
  /** The hospitals that they administer. */
  hospitalIds: string[];
}

export function manages(caller: Caller, hospitalId: string): boolean {
  return caller.hospitalIds.includes(hospitalId);
}

export function requireHospital(caller: Caller, hospitalId: string): void {
  if (!manages(caller, hospitalId)) throw notAllowed();
}
