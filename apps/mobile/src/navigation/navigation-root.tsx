/** React Navigation in the app's colours, with room above its screens for sheets and questions. */

import { DefaultTheme, type LinkingOptions, NavigationContainer } from "@react-navigation/native";
import { dismissQuestion, QuestionHost, useColors, usePaperTheme } from "@wardwave/ui";
import { type ReactNode, useEffect, useMemo } from "react";
import { Portal } from "react-native-paper";
import type { StackParams } from "./routes";

const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }): string =>
    options?.title ? `${options.title} · Wardwave` : "Wardwave",
};

export interface NavigationRootProps {
  linking?: LinkingOptions<StackParams>;
  children: ReactNode;
}

export function NavigationRoot({ linking, children }: NavigationRootProps): ReactNode {
  const { dark } = usePaperTheme();
  const { background, primary, text } = useColors();
  const theme = useMemo(() => {
    const colors = { ...DefaultTheme.colors, background, card: background, primary, text };
    return { ...DefaultTheme, dark, colors };
  }, [dark, background, primary, text]);
  useEffect(() => dismissQuestion, []);

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
      <Portal.Host>
        {children}
        <QuestionHost />
      </Portal.Host>
    </NavigationContainer>
  );
}
