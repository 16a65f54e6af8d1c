/** The hospitals and skills that everyone can choose from. */

import type { catalogueEndpoints } from "@wardwave/schemas";
import { listHospitals, listSkills } from "../services/views/catalogue";
import type { Handlers } from "./handler";

export const catalogueHandlers: Handlers<typeof catalogueEndpoints> = {
  listHospitals: ({ context, query }) => listHospitals(context.db, query),
  listSkills: ({ context, query }) => listSkills(context.db, query),
};
