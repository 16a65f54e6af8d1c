/** Where a list's waves have got to. It opens the wave panel. */

import { counted, isInviting, nextWaveLabel, responseLine, waveHeadline } from "@wardwave/core";
import type { List } from "@wardwave/schemas";
import { type ReactNode, useState } from "react";
import { useRead } from "../../data/use-read";
import { useNow } from "../../lib/use-now";
import { KeepHeight } from "../decisions/keep-height";
import type { Scope } from "../list-detail/scope";
import { WaveSummaryCard } from "../waves/wave-summary-card";
import { invitedLine } from "./hospital-waves";
import { WavePanel } from "./wave-panel";

function overallHeadline(lists: List[], now: number): string {
  const preferred = lists.filter(({ status }) => status === "preferred").length;
  if (preferred === 0)
    return lists.some(({ status }) => isInviting(status))
      ? "Open to the wider pool"
      : "Waves have ended";
  const where =
    preferred < lists.length ? `Preferred at ${preferred} of ${lists.length}` : "Preferred";
  return `${where} · ${nextWaveLabel(lists, now) ?? "wider pool not scheduled"}`;
}

export interface WaveStatusProps {
  scope: Scope;
}

export function WaveStatus({ scope }: WaveStatusProps): ReactNode {
  const { lists, lead } = scope;
  const now = useNow();
  const [open, setOpen] = useState(false);
  const single = lists.length === 1;
  const waves = useRead("listWaves", { id: lead.id }, { enabled: single });
  const steps = single ? waves.data?.items : undefined;
  return (
    <KeepHeight>
      <WaveSummaryCard
        title={steps ? waveHeadline(lead, steps, now) : overallHeadline(lists, now)}
        detail={
          steps
            ? responseLine(steps)
            : `${invitedLine(lists)} at ${counted(lists.length, "hospital")}`
        }
        onPress={() => setOpen(true)}
      />
      {open && <WavePanel scope={scope} onClose={() => setOpen(false)} />}
    </KeepHeight>
  );
}
