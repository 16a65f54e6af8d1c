/** The sample region's hospitals and skills. Every phone number is from a range kept for fiction. */

export const HOSPITALS = {
  northgate: {
    name: "Northgate",
    timezone: "Europe/London",
    phone: "+44 20 7946 0140",
    address: "12 Northgate Road, London N7",
    report_to: "Report to theatre reception, level 2. Bring your photo ID.",
  },
  riverside: {
    name: "Riverside",
    timezone: "Europe/London",
    phone: "+44 20 7946 0375",
    address: "Ferry Lane, London SE10",
    report_to: "Report to the site office, level 3",
  },
  stAnnes: {
    name: "St Anne's",
    timezone: "Europe/Gibraltar",
    phone: "+44 20 7946 0822",
    address: "4 Signal Hill, Gibraltar",
    report_to: "Report to the main desk, where your pass is waiting",
  },
} as const;
export type Place = keyof typeof HOSPITALS;
export const PLACES = Object.keys(HOSPITALS) as Place[];

export const SKILLS = [
  "Anaesthetics",
  "Scrub nursing",
  "Intensive care",
  "Emergency medicine",
  "Midwifery",
  "Radiography",
  "Paediatrics",
] as const;
export type SkillName = (typeof SKILLS)[number];
