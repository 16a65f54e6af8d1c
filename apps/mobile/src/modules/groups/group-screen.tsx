/** One group and its members. */

import { counted } from "@wardwave/core";
import type { Group, Person } from "@wardwave/schemas";
import {
  Button,
  Column,
  confirm,
  Divider,
  EmptyState,
  IconButton,
  ListRow,
  Menu,
  toast,
} from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { Page } from "../../components/page";
import { PageList } from "../../components/page-list";
import { useGroups } from "../../data/catalogue";
import { useMe } from "../../data/me";
import { useWrite } from "../../data/use-write";
import type { ScreenProps } from "../../navigation/routes";
import { AddMembersSheet } from "./add-members-sheet";
import { RenameGroupSheet } from "./group-sheets";
import { useMembership } from "./use-membership";

export function GroupScreen({ route, navigation }: ScreenProps<"Group">): ReactNode {
  const query = useGroups();
  const group = query.data?.find(({ id }) => id === route.params.id);
  const hospital = useMe().hospitals.find(({ id }) => id === group?.hospital_id);
  const [sheet, setSheet] = useState<"rename" | "add">();
  const close = (): void => setSheet(undefined);
  const { mutate: remove, disabledReason } = useWrite("deleteGroup", {
    refreshes: ["listGroups"],
    onSuccess({ name }) {
      toast.success(`Deleted ${name}`);
      navigation.popTo("Tabs", { screen: "Groups" });
    },
  });

  async function askToDelete({ id, name, members }: Group): Promise<void> {
    const sure = await confirm({
      title: `Delete ${name}?`,
      message: `It has ${counted(members.length, "member")}. Invitations already sent stay, but waves still to come will not reach this group.`,
      confirmLabel: "Delete group",
      danger: true,
    });
    if (sure) remove({ id });
  }

  return (
    <Page
      back
      overline={
        group && hospital && `${hospital.name} · ${counted(group.members.length, "member")}`
      }
      title={group?.name ?? "Group"}
      query={query}
      scroll={false}
      actions={
        group && (
          <Menu
            label="Group actions"
            items={[
              {
                label: "Rename",
                icon: "pencil-outline",
                disabledReason,
                onPress: () => setSheet("rename"),
              },
              {
                label: "Delete",
                icon: "trash-can-outline",
                danger: true,
                disabledReason,
                onPress: () => askToDelete(group),
              },
            ]}
          />
        )
      }
      footer={
        group && (
          <Button
            icon="plus"
            label="Add members"
            disabledReason={disabledReason}
            onPress={() => setSheet("add")}
          />
        )
      }
    >
      <PageList
        query={query}
        data={group?.members}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (group ? <Member group={group} person={item} /> : null)}
        empty={
          group ? (
            <EmptyState
              icon="account-plus-outline"
              title="No members yet"
              message="Add the people who should hear of a list first."
            />
          ) : (
            <EmptyState
              icon="account-off-outline"
              tone="waiting"
              title="This group is not here"
              message="It was deleted, or belongs to a hospital that you do not manage."
            />
          )
        }
      />
      {group && sheet === "rename" && <RenameGroupSheet group={group} onClose={close} />}
      {group && sheet === "add" && <AddMembersSheet group={group} onClose={close} />}
    </Page>
  );
}

function Member({ group, person }: { group: Group; person: Person }): ReactNode {
  const { isMember, change, disabled } = useMembership(group, person);
  return (
    <Column>
      <ListRow
        title={person.name}
        detail={[person.reg_number, person.email].filter(Boolean).join(" · ")}
        trailing={
          <IconButton
            icon="account-minus-outline"
            label={`Remove ${person.name}`}
            disabled={disabled || !isMember}
            onPress={() => change(false)}
          />
        }
      />
      <Divider />
    </Column>
  );
}
