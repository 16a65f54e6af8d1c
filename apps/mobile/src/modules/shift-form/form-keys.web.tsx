/** Enter sends the form from any one-line field, and Ctrl or Cmd with Enter from the notes too. */

import { Text, useIsWide } from "@wardwave/ui";
import { type KeyboardEvent, type ReactNode, useEffect, useRef } from "react";
import type { FormKeysProps } from "./form-keys";

export function FormKeys({ onEnter, onShiftEnter, round, children }: FormKeysProps): ReactNode {
  const atDesk = useIsWide();
  const fields = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (!atDesk) return;
    // The dialog first notes where the focus was, to give it back when it closes.
    const frame = requestAnimationFrame(() => fields.current?.querySelector("input")?.focus());
    return () => cancelAnimationFrame(frame);
  }, [atDesk, round]);

  function onKeyDown(event: KeyboardEvent): void {
    const inOneLineField = (event.target as Element).matches("input:not([role=searchbox])");
    if (event.key !== "Enter" || event.nativeEvent.isComposing) return;
    if (!inOneLineField && !event.ctrlKey && !event.metaKey) return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) ((event.shiftKey && onShiftEnter) || onEnter)();
  }

  return (
    <div ref={fields} onKeyDownCapture={onKeyDown} style={{ display: "contents" }}>
      {children}
      {atDesk && onShiftEnter && (
        <Text variant="small" color="muted">
          Enter adds the shift. Shift+Enter adds it and starts the next day's.
        </Text>
      )}
    </div>
  );
}
