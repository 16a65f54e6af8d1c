/** Catches a screen that fails to draw, so that the rest of the app goes on working. */

import { SENTENCES } from "@wardwave/core";
import { ErrorState } from "@wardwave/ui";
import type { PropsWithChildren, ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { Centred } from "./centred";

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Centred>
      <ErrorState message={SENTENCES.serverError} onRetry={resetErrorBoundary} />
    </Centred>
  );
}

export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
