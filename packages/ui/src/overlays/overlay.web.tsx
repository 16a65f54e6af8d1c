/** The browser's overlay: a dialog that keeps the focus inside it and closes on Escape. */

import type { CSSProperties, ReactNode } from "react";
import { createPortal } from "react-dom";
import { Modal } from "react-native";
import type { OverlayProps, TopLayerProps } from "./overlay";

export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}

const ABOVE_MODALS: CSSProperties = {
  position: "fixed",
  inset: 0,
  zIndex: 10000,
  pointerEvents: "none",
};

export function TopLayer({ children }: TopLayerProps): ReactNode {
  return createPortal(<div style={ABOVE_MODALS}>{children}</div>, document.body);
}
