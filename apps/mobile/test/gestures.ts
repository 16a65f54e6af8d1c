/** Tapping and typing, once the control is on the screen and ready. */

import { fireEvent, screen } from "@testing-library/react-native";

export function control(name, role = "button") {
  return screen.findByRole(role, { name, busy: false, disabled: false });
}

export async function press(name, role?) {
  fireEvent.press(await control(name, role));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
