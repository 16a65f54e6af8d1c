/** Fields for typing. */

import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { Icon } from "../basics/icon";
import { IconButton } from "../controls/button";
import { useColors } from "../theme";
import { TARGET } from "../tokens";
import { FieldFrame, type FieldProps, useFieldStyle } from "./field-frame";

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  grow,
  style,
  onFocus,
  onBlur,
  ...rest
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const field = useFieldStyle(error, focused);
  return (
    <FieldFrame label={label} error={error} hint={hint} grow={grow} multiline={rest.multiline}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.outline}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[field, rest.multiline && styles.multiline, style]}
        {...rest}
      />
    </FieldFrame>
  );
}

export interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...rest }: SearchFieldProps): ReactNode {
  const colors = useColors();
  const field = useFieldStyle(undefined);
  return (
    <View style={styles.search}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={[field, styles.searchInput]}
        {...rest}
      />
      <View style={styles.glass}>
        <Icon name="magnify" color="muted" />
      </View>
      {rest.value !== "" && (
        <View style={styles.clear}>
          <IconButton icon="close" label="Clear" onPress={() => rest.onChangeText("")} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, textAlignVertical: "top" },
  search: { justifyContent: "center" },
  searchInput: {
    minHeight: TARGET,
    paddingTop: 0,
    paddingBottom: 0,
    paddingLeft: 40,
    paddingRight: TARGET,
  },
  glass: { position: "absolute", left: 12, pointerEvents: "none" },
  clear: { position: "absolute", right: 0 },
});
