/** Accounts, their claims, and the groups that administrators keep. */

import { z } from "zod";
import { hospital, skill } from "./catalogue";
import { LIMITS } from "./limits";
import { flag, id, ids, instant, line, optionalText, paragraph, version } from "./primitives";
import { CLAIM_STATUSES, ROLES } from "./states";

const EMAIL_MESSAGE = "Enter an email address, such as name@hospital.org";

export const emailAddress = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, { error: "At most 254 characters", abort: true })
  .regex(z.regexes.html5Email, EMAIL_MESSAGE);

export const codeRequest = z.object({ email: emailAddress });
export const credentials = codeRequest.extend({
  code: z
    .string("Enter the six digits from the email")
    .overwrite((code) => code.replace(/\s/g, ""))
    .regex(/^\d{6}$/, "Enter the six digits from the email"),
});
export type Credentials = z.output<typeof credentials>;

/** All that anyone is shown of another person. */
export const person = z.object({
  id,
  name: z.string(),
  email: z.string(),
  mobile: z.string().nullable(),
  reg_number: z.string().nullable(),
});
export type Person = z.output<typeof person>;

export const user = person.extend({
  auth_subject: z.string(),
  role: z.enum(ROLES),
  notify_email: flag,
  notify_sms: flag,
  notify_push: flag,
  push_token: z.string().nullable(),
  created_at: instant,
});
export type User = z.output<typeof user>;

const claim = z.object({
  user_id: id,
  status: z.enum(CLAIM_STATUSES),
  reason: z.string().nullable(),
});

export const userSkill = claim.extend({ skill_id: id, skill });
export type UserSkill = z.output<typeof userSkill>;

export const admittingRight = claim.extend({
  hospital_id: id,
  verified_by: id.nullable(),
  hospital,
});
export type AdmittingRight = z.output<typeof admittingRight>;

export const me = user.extend({
  skills: z.array(userSkill),
  rights: z.array(admittingRight),
  hospitals: z.array(hospital).describe("The hospitals that an administrator manages."),
});
export type Me = z.output<typeof me>;

export const session = z.object({ token: z.string(), user: me });
export type Session = z.output<typeof session>;

export const profileChanges = z
  .strictObject({
    name: line(LIMITS.name).min(1, "Enter your name"),
    mobile: line(40).min(1, "Enter your mobile number"),
    reg_number: optionalText(line(LIMITS.regNumber)),
    notify_email: flag,
    notify_sms: flag,
    notify_push: flag,
    push_token: optionalText(line(4096)),
    skill_ids: ids(LIMITS.claims),
    hospital_ids: ids(LIMITS.claims),
  })
  .partial();
export type ProfileChanges = z.output<typeof profileChanges>;

/** What the app asks of an administrator. */
export const contactDetails = profileChanges.pick({ name: true, mobile: true }).required();

/** What the app asks of a professional. */
export const professionalDetails = contactDetails.extend({
  reg_number: line(LIMITS.regNumber).min(1, "Enter your registration number"),
  skill_ids: ids(LIMITS.claims),
  hospital_ids: ids(LIMITS.claims),
});

export const firstProfessionalDetails = professionalDetails.extend({
  skill_ids: ids(LIMITS.claims).min(1, "Choose at least one skill"),
  hospital_ids: ids(LIMITS.claims).min(1, "Choose at least one hospital"),
});

export const claimSelection = profileChanges.pick({ skill_ids: true, hospital_ids: true });
export type ClaimSelection = z.output<typeof claimSelection>;

export const verificationCard = z.object({
  id,
  version,
  user: person,
  hospital_id: id,
  right: admittingRight,
  skills: z.array(userSkill),
});
export type VerificationCard = z.output<typeof verificationCard>;

export const approval = z
  .strictObject({ version, right: flag, skill_ids: ids(LIMITS.claims) })
  .partial();
export type Approval = z.output<typeof approval>;

export const rejection = approval.extend({
  reason: paragraph(LIMITS.notes).min(1, "Say why, so that they can put it right"),
});
export type Rejection = z.output<typeof rejection>;

export const group = z.object({
  id,
  hospital_id: id,
  name: z.string(),
  created_by: id,
  members: z.array(person),
});
export type Group = z.output<typeof group>;

export const groupChanges = z.strictObject({
  name: line(LIMITS.groupName).min(1, "Name the group"),
});
export const newGroup = groupChanges.extend({ id: id.optional(), hospital_id: id });
export type NewGroup = z.output<typeof newGroup>;
