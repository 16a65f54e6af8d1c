/** Where the editor leads. None of these leaves it behind to come back to. */

import { StackActions, useNavigation } from "@react-navigation/native";

export interface EditorExits {
  toLists: () => void;
  toPosting: (postingId: string) => void;
  toDraft: (postingId: string) => void;
}

export function useEditorExits(): EditorExits {
  const navigation = useNavigation();
  return {
    toLists: () => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Lists" })),
    toPosting: (postingId) => navigation.dispatch(StackActions.replace("Posting", { postingId })),
    toDraft: (postingId) => navigation.dispatch(StackActions.replace("Editor", { postingId })),
  };
}
