import { describe, expect, it } from "vitest";
import { verificationLoss } from "./own-claims";

const me = {
  reg_number: "GMC 1",
  skills: [
    { skill: { id: "anaesthetics", name: "Anaesthetics" }, status: "verified" },
    { skill: { id: "icu", name: "Intensive care" }, status: "pending" },
  ],
  rights: [{ hospital: { id: "northgate", name: "Northgate" }, status: "verified" }],
};

describe("verificationLoss", () => {
  it("is silent when everything verified is kept", () => {
    expect(verificationLoss(me, { name: "New name", reg_number: "GMC 1" })).toBeNull();
    expect(verificationLoss(me, { skill_ids: ["anaesthetics", "new"] })).toBeNull();
  });

  it("names the verified claims that are removed", () => {
    expect(verificationLoss(me, { skill_ids: [], hospital_ids: [] })).toContain(
      "verified for Anaesthetics and Northgate.",
    );
  });

  it("warns of a new registration number only if something is verified", () => {
    const change = { reg_number: "GMC 2" };
    expect(verificationLoss(me, change)).toContain("back for verification");
    expect(verificationLoss({ ...me, skills: [me.skills[1]], rights: [] }, change)).toBeNull();
  });
});
