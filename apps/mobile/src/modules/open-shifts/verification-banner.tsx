/** Says why the feed is empty until a skill and an admitting right have both been verified. */

import { useNavigation } from "@react-navigation/native";
import type { ClaimStatus } from "@wardwave/schemas";
import { Notice } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useMe } from "../../data/me";

export function VerificationBanner(): ReactNode {
  const navigation = useNavigation();
  const { skills, rights } = useMe();
  const bothAre = (...wanted: ClaimStatus[]): boolean =>
    [skills, rights].every((claims) => claims.some(({ status }) => wanted.includes(status)));
  if (bothAre("verified")) return null;

  const isUnderWay = bothAre("verified", "pending");
  return (
    <Notice
      title="Awaiting verification"
      icon="shield-account-outline"
      tone={isUnderWay ? "waiting" : "caution"}
      message={
        isUnderWay
          ? "Shifts appear once a hospital has verified your admitting rights and one of your skills. We'll tell you when it has."
          : "You need a verified skill and verified admitting rights to see shifts. Add them, or send a rejected one again, in your profile."
      }
      action={{
        label: "See your claims",
        onPress: () => navigation.navigate("Tabs", { screen: "Profile" }),
      }}
    />
  );
}
