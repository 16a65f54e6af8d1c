/** Confirms someone who agreed by phone, whether or not they were invited. */

import { keepPreviousData } from "@tanstack/react-query";
import { counted } from "@wardwave/core";
import type { Person } from "@wardwave/schemas";
import { Column, Notice, RadioRow, SearchField, Text } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { useDebounce } from "use-debounce";
import { QueryState } from "../../components/query-state";
import { usePages, useRead } from "../../data/use-read";
import { type ShiftSheetProps, shiftSubtitle } from "./shift-task";
import { ShowMore } from "./show-more";
import { TaskSheet } from "./task-sheet";
import { useTask } from "./use-task";

export function AssignSheet({ onClose, ...target }: ShiftSheetProps): ReactNode {
  const shift = useRead("reviewShift", { id: target.shift.id }).data ?? target.shift;
  const [text, setText] = useState("");
  const [q] = useDebounce(text.trim(), 250);
  const [chosen, setChosen] = useState<Person>();
  const people = usePages(
    "listProfessionals",
    {
      query: { hospital: target.hospital.id, skill: shift.skill_id, shift: shift.id, q, limit: 20 },
    },
    { stored: false, staleTime: 0, placeholderData: keepPreviousData },
  );
  const assign = useTask("assignShift", ({ user }) => `Assigned ${user.name}`, onClose);

  function obstacleFor({ id }: Person): string | undefined {
    if (shift.requests.some(({ user_id, status }) => user_id === id && status === "confirmed")) {
      return "Already confirmed for this shift";
    }
    return people.data?.pages.some(({ busy }) => busy.includes(id)) ? "Not free then" : undefined;
  }

  const others = shift.requests.filter(
    ({ status, user_id }) => status === "pending" && user_id !== chosen?.id,
  );
  const declines = chosen && others.length > 0 && shift.slots - shift.filled === 1;
  return (
    <TaskSheet
      title="Assign someone"
      subtitle={shiftSubtitle(target)}
      notice={
        declines && (
          <Notice
            tone="caution"
            message={`This fills the shift and declines ${counted(others.length, "other request")}.`}
          />
        )
      }
      submitLabel={chosen ? `Assign ${chosen.name}` : "Assign"}
      disabledReason={chosen ? null : "Choose the person who agreed to work it"}
      write={assign}
      onSubmit={() => chosen && assign.mutate({ id: shift.id, body: { user_id: chosen.id } })}
      onClose={onClose}
    >
      <SearchField label="Search by name" value={text} onChangeText={setText} />
      <QueryState query={people}>
        {() =>
          people.items.length === 0 ? (
            <Text color="muted">
              {`Nobody ${q ? "of that name " : ""}is verified for ${shift.skill.name} at ${target.hospital.name}.`}
            </Text>
          ) : (
            <Column gap="none" role="radiogroup" aria-label="Eligible professionals">
              {people.items.map((person) => (
                <RadioRow
                  key={person.id}
                  label={person.name}
                  detail={
                    obstacleFor(person) ??
                    [person.reg_number, person.mobile].filter(Boolean).join(" · ")
                  }
                  disabled={obstacleFor(person) !== undefined}
                  value={person.id === chosen?.id}
                  onChange={() => setChosen(person)}
                />
              ))}
            </Column>
          )
        }
      </QueryState>
      <ShowMore pages={people} />
    </TaskSheet>
  );
}
