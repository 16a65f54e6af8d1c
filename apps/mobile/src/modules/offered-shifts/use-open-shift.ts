/** Opens a shift on top of the screen in view, even when that is another shift. */

import { StackActions, useNavigation } from "@react-navigation/native";

export function useOpenShift(): (id: string) => void {
  const navigation = useNavigation();
  return (id) => navigation.dispatch(StackActions.push("Shift", { id }));
}
