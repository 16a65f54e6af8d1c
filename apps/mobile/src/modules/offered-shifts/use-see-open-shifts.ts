/** The way on from a screen that has nothing left to offer. */

import { useNavigation } from "@react-navigation/native";
import type { ButtonAction } from "@wardwave/ui";

export function useSeeOpenShifts(): ButtonAction {
  const navigation = useNavigation();
  return {
    label: "See open shifts",
    onPress: () => navigation.navigate("Tabs", { screen: "OpenShifts" }, { pop: true }),
  };
}
