/** Asks before something that cannot be taken back. */

import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { create } from "zustand";
import { Row } from "../basics/stacks";
import { Text } from "../basics/text";
import { Button } from "../controls/button";
import { SPACE } from "../tokens";
import { Overlay } from "./overlay";
import { Panel } from "./panel";

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface OpenQuestion extends Question {
  resolve: (confirmed: boolean) => void;
}

const useQuestion = create<OpenQuestion | null>(() => null);

function answer(confirmed: boolean): void {
  useQuestion.getState()?.resolve(confirmed);
  useQuestion.setState(null, true);
}

/** Answers the open question, if there is one, with no. */
export function dismissQuestion(): void {
  answer(false);
}

export function confirm(question: Question): Promise<boolean> {
  dismissQuestion();
  return new Promise((resolve) => useQuestion.setState({ ...question, resolve }, true));
}

/** Shows what `confirm` asks. The app mounts one. */
export function QuestionHost(): ReactNode {
  const question = useQuestion();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = "Go back", danger } = question;
  return (
    <Overlay label={title} onDismiss={dismissQuestion}>
      <Panel maxWidth={440} onDismiss={dismissQuestion}>
        <ScrollView contentContainerStyle={styles.words}>
          <Text variant="figure" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </ScrollView>
        <Row wrap style={styles.answers}>
          <Button variant="text" compact label={cancelLabel} onPress={dismissQuestion} />
          <Button compact danger={danger} label={confirmLabel} onPress={() => answer(true)} />
        </Row>
      </Panel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  words: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  title: { fontSize: 22, lineHeight: 28 },
  answers: { justifyContent: "flex-end", padding: SPACE.md, columnGap: SPACE.md },
});
