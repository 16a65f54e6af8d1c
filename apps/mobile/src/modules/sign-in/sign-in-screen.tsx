/** Signing in or up: an email address, then the code that was sent to it. */

import { Column, FONT, SPACE, Text, Wordmark } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { OfflineBanner } from "../../components/offline-banner";
import { OpenInApp } from "../../platform/open-in-app";
import { CodeForm } from "./code-form";
import { EmailForm } from "./email-form";

export function SignInScreen(): ReactNode {
  const [email, setEmail] = useState("");
  const [sent, setSent] = useState(false);
  const [joining, setJoining] = useState(false);

  const greeting = joining
    ? ["Your next shift", "starts here."]
    : ["Every shift,", "covered in time."];
  const [opening, ending] = sent ? ["Check", "your email."] : greeting;

  return (
    <SafeAreaView role="main" style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <OfflineBanner />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.above} />
          <Wordmark />
          <View style={styles.between} />
          <Column gap="md">
            <Text variant="display" role="heading" maxFontSizeMultiplier={1.2}>
              {opening}
              {"\n"}
              <Text
                variant="display"
                color="primary"
                maxFontSizeMultiplier={1.2}
                style={styles.italic}
              >
                {ending}
              </Text>
            </Text>
            {sent ? (
              <CodeForm email={email} joining={joining} onBack={() => setSent(false)} />
            ) : (
              <EmailForm
                email={email}
                joining={joining}
                onSwitch={() => setJoining(!joining)}
                onSent={(address) => {
                  setEmail(address);
                  setSent(true);
                }}
              />
            )}
            {!sent && <OpenInApp />}
          </Column>
          <View style={styles.below} />
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, width: "100%", maxWidth: 440, alignSelf: "center", padding: SPACE.lg },
  above: { flexGrow: 1 },
  between: { flexGrow: 1, minHeight: SPACE.md, maxHeight: 64 },
  below: { flexGrow: 3 },
  italic: { fontFamily: FONT.serifItalic },
});
