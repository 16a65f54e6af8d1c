/** Selects that open in place, so that no sheet or scroll view can clip their options. */

import { type ComponentProps, type ReactNode, useState } from "react";
import { Platform, type Role, StyleSheet } from "react-native";
import DropDownPicker, { type RenderListItemPropsInterface } from "react-native-dropdown-picker";
import { Icon } from "../basics/icon";
import { Text } from "../basics/text";
import { Touchable } from "../basics/touchable";
import type { Option } from "../controls/option";
import { useColors } from "../theme";
import { RADIUS, SPACE, TARGET } from "../tokens";
import { FieldFrame, type FieldProps, useFieldStyle } from "./field-frame";

const SEARCH_FROM = 9;
// Phones have no such role.
const LIST_ROLE = Platform.select({ web: "listbox" as Role });

interface SelectBaseProps extends FieldProps {
  options: readonly Option[];
  placeholder?: string;
  disabled?: boolean;
}

export interface SelectProps extends SelectBaseProps {
  value: string | null;
  onChange: (value: string) => void;
}

export interface MultiSelectProps extends SelectBaseProps {
  value: string[];
  onChange: (value: string[]) => void;
}

export function Select({ value, onChange, ...rest }: SelectProps): ReactNode {
  return <Picker {...rest} choice={{ value, setValue: (next) => onChange(next(value)) }} />;
}

export function MultiSelect({ value, onChange, ...rest }: MultiSelectProps): ReactNode {
  return (
    <Picker
      {...rest}
      choice={{ multiple: true, value, setValue: (next) => onChange(next(value)) }}
    />
  );
}

interface PickerProps extends SelectBaseProps {
  choice: Pick<ComponentProps<typeof DropDownPicker<string>>, "setValue"> &
    ({ multiple?: false; value: string | null } | { multiple: true; value: string[] });
}

function Picker({
  options,
  placeholder = "Choose",
  disabled,
  choice,
  ...frame
}: PickerProps): ReactNode {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const { color, fontFamily, fontSize, ...box } = useFieldStyle(frame.error, open);
  const text = { color, fontFamily, fontSize };
  const values = [choice.value].flat();
  const chosen = options
    .filter((option) => values.includes(option.value))
    .map((option) => option.label)
    .join(", ");

  return (
    <FieldFrame {...frame}>
      <DropDownPicker<string>
        {...choice}
        items={options as Option[]}
        open={open}
        setOpen={setOpen}
        disabled={disabled}
        placeholder={placeholder}
        multipleText={chosen}
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        disableBorderRadius={false}
        closeOnBackPressed={Platform.OS === "android"}
        zIndex={0}
        maxHeight={TARGET * 5.5}
        searchable={options.length >= SEARCH_FROM}
        searchWithRegionalAccents
        searchPlaceholder="Search"
        searchPlaceholderTextColor={colors.muted}
        searchTextInputProps={{ "aria-label": `Search ${frame.label}`, autoCorrect: false }}
        translation={{ NOTHING_TO_SHOW: "Nothing to choose from" }}
        props={{
          // On a phone, the picker's touchable ignores `role`.
          accessibilityRole: "button",
          "aria-label": `${frame.label}: ${chosen || placeholder}`,
          "aria-expanded": open,
        }}
        scrollViewProps={{
          role: LIST_ROLE,
          "aria-label": frame.label,
          keyboardShouldPersistTaps: "handled",
        }}
        renderListItem={OptionRow}
        ArrowDownIconComponent={ArrowDown}
        ArrowUpIconComponent={ArrowUp}
        style={box}
        textStyle={text}
        placeholderStyle={{ color: colors.muted }}
        disabledStyle={styles.faded}
        arrowIconContainerStyle={styles.arrow}
        dropDownContainerStyle={[
          styles.list,
          { backgroundColor: colors.background, borderColor: colors.outline },
        ]}
        searchContainerStyle={[styles.searchBox, { borderBottomColor: colors.hairline }]}
        searchTextInputStyle={[styles.search, text]}
        listMessageTextStyle={{ color: colors.muted }}
      />
    </FieldFrame>
  );
}

function ArrowDown(): ReactNode {
  return <Icon name="menu-down" size={22} />;
}

function ArrowUp(): ReactNode {
  return <Icon name="menu-up" size={22} />;
}

function OptionRow({
  item,
  label,
  isSelected,
  onPress,
}: RenderListItemPropsInterface<string>): React.JSX.Element {
  const { tones } = useColors();
  // The picker's types say that it takes the value, but its code takes the item.
  const choose = onPress as unknown as (chosen: typeof item) => void;
  return (
    <Touchable
      role="option"
      aria-selected={isSelected}
      onPress={() => choose(item)}
      style={[styles.option, isSelected && { backgroundColor: tones.good.fill }]}
    >
      <Text grow variant={isSelected ? "strong" : "body"}>
        {label}
      </Text>
      {isSelected && <Icon name="check" color="good" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { position: "relative", top: 0, marginTop: SPACE.xs, borderRadius: RADIUS.md },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: TARGET,
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
  },
  arrow: { marginTop: -SPACE.md },
  searchBox: { padding: 0 },
  search: { minHeight: TARGET, borderWidth: 0, paddingHorizontal: 12 },
  faded: { opacity: 0.6 },
});
