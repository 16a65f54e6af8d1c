/** The kinds of shift that the stories post: a hospital, a ward and a skill. */

export const POSTS = {
  daySurgery: ["northgate", "Day surgery", "Anaesthetics"],
  scrub: ["northgate", "Theatre 2", "Scrub nursing"],
  trauma: ["northgate", "Theatre 4", "Anaesthetics"],
  emergency: ["northgate", "Emergency department", "Emergency medicine"],
  icu: ["riverside", "ICU", "Intensive care"],
  general: ["riverside", "Theatre 2", "Anaesthetics"],
  endoscopy: ["riverside", "Endoscopy", "Anaesthetics"],
  obstetric: ["stAnnes", "Maternity", "Anaesthetics"],
  labour: ["stAnnes", "Labour ward", "Midwifery"],
} as const;
