/** Asks for the address to send a code to. */

import { zodResolver } from "@hookform/resolvers/zod";
import { codeRequest } from "@wardwave/schemas";
import { Button, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FormTextField } from "../../components/form-text-field";
import { SubmitButton } from "../../components/submit-button";
import { api } from "../../data/api";
import { useSubmit } from "../../lib/use-submit";

export interface EmailFormProps {
  email: string;
  /** They are creating an account. */
  joining: boolean;
  onSwitch: () => void;
  onSent: (email: string) => void;
}

export function EmailForm({ email, joining, onSwitch, onSent }: EmailFormProps): ReactNode {
  const form = useForm({ resolver: zodResolver(codeRequest), defaultValues: { email } });
  const submit = useSubmit(form, async (body) => {
    await api.requestCode({ body });
    onSent(body.email);
  });

  return (
    <>
      <Text color="muted">
        {joining
          ? "Enter your email address to create a professional account. Administrators are added by whoever runs Wardwave for their hospital."
          : "Enter your email address and we'll send you a sign-in code."}
      </Text>
      <FormTextField
        control={form.control}
        name="email"
        label="Email address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit.onPress}
      />
      <SubmitButton label="Send code" {...submit} />
      <Button
        variant="text"
        label={joining ? "Have an account? Sign in" : "New here? Create a professional account"}
        onPress={onSwitch}
      />
    </>
  );
}
