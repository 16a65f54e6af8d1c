/** Takes the emailed code, and signs in as soon as it is complete. */

import { zodResolver } from "@hookform/resolvers/zod";
import { ApiError } from "@wardwave/api";
import { credentials } from "@wardwave/schemas";
import { Button, FONT, Notice, Row, Text, toast } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { FormTextField } from "../../components/form-text-field";
import { SubmitButton } from "../../components/submit-button";
import { api } from "../../data/api";
import { storeMe } from "../../data/me";
import { useSession } from "../../data/session";
import { useWrite } from "../../data/use-write";
import { useSubmit } from "../../lib/use-submit";

export interface CodeFormProps {
  email: string;
  /** They are creating an account. */
  joining: boolean;
  onBack: () => void;
}

export function CodeForm({ email, joining, onBack }: CodeFormProps): ReactNode {
  const [unknown, setUnknown] = useState(false);
  const form = useForm({
    resolver: zodResolver(credentials),
    defaultValues: { email, code: "" },
    reValidateMode: "onSubmit",
  });
  const resend = useWrite("requestCode", {
    onSuccess() {
      form.reset();
      toast.success("A new code is on its way");
    },
  });

  const creating = joining || unknown;
  const submit = useSubmit(form, async (body) => {
    try {
      const { token, user } = await (creating ? api.signUp : api.signIn)({ body });
      storeMe(user);
      useSession.setState({ token, userId: user.id });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === "no_account") setUnknown(true);
      else if (error.code === "bad_code") form.setError("code", { message: error.message });
      else throw error;
    }
  });

  return (
    <>
      <Text color="muted">
        We sent a six-digit code to <Text variant="strong">{email}</Text>.
      </Text>
      <FormTextField
        autoFocus
        control={form.control}
        name="code"
        label="Sign-in code"
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={(code) => {
          if (!unknown && credentials.shape.code.safeParse(code).success) submit.onPress();
        }}
        onSubmitEditing={submit.onPress}
        style={styles.code}
      />
      {unknown && (
        <Notice
          title="This address has no account yet"
          message="Create one to work shifts. If you post shifts, ask whoever runs Wardwave for your hospital to add you."
        />
      )}
      <SubmitButton label={creating ? "Create a professional account" : "Sign in"} {...submit} />
      <Row spread wrap>
        <Button compact variant="text" label="Change address" onPress={onBack} />
        <Button
          compact
          hideReason
          variant="text"
          label="Send a new code"
          loading={resend.isPending}
          disabledReason={resend.disabledReason}
          onPress={() => resend.mutate({ body: { email } })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT.monoStrong, fontSize: 24, letterSpacing: 8 },
});
