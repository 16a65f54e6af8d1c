/** A hospital's directions, and its directory of professionals. */

import type { hospitalEndpoints } from "@wardwave/schemas";
import { editDirections } from "../services/hospital-directions";
import { listProfessionals } from "../services/views/professionals";
import type { Handlers } from "./handler";

export const hospitalHandlers: Handlers<typeof hospitalEndpoints> = {
  editHospital: ({ context, caller, params, body }) =>
    editDirections(context, caller, params.id, body),
  listProfessionals: ({ context, caller, query }) => listProfessionals(context, caller, query),
};
