/** Adds one person to a group, or removes them. */

import type { Group, Person } from "@wardwave/schemas";
import { useWrite } from "../../data/use-write";

export interface Membership {
  /** Already shows a change that is on its way. */
  isMember: boolean;
  change: (member: boolean) => void;
  disabled: boolean;
}

export function useMembership(group: Group, person: Person): Membership {
  const add = useWrite("addMember", { refreshes: ["listGroups"] });
  const remove = useWrite("removeMember", { refreshes: ["listGroups"] });
  // A list reuses its rows, so the call on its way may be about someone else.
  const sending = [add, remove].find(
    (write) => write.isPending && write.variables.user_id === person.id,
  );
  return {
    isMember: sending ? sending === add : group.members.some(({ id }) => id === person.id),
    change(member) {
      if (!sending) (member ? add : remove).mutate({ id: group.id, user_id: person.id });
    },
    disabled: Boolean(add.disabledReason),
  };
}
