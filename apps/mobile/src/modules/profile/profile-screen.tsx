/** One's own details, claims or hospitals, switches, and the way out. */

import { Button, Card, SectionLabel, Text } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { Page } from "../../components/page";
import { useMe } from "../../data/me";
import { useRead } from "../../data/use-read";
import { ChannelsCard } from "./channels-card";
import { ClaimsCard } from "./claims-card";
import { EditProfileSheet } from "./edit-profile-sheet";
import { HospitalCard } from "./hospital-card";
import { signOut } from "./sign-out";

export function ProfileScreen(): ReactNode {
  const me = useMe();
  const [editing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);
  const professional = me.role === "professional";

  return (
    <Page
      overline={professional ? "Professional" : "Administrator"}
      title="Profile"
      query={useRead("getMe", {})}
      actions={<Button compact label="Edit" accessibilityLabel="Edit profile" onPress={edit} />}
    >
      <Card raised>
        <Text variant="figure">{me.name}</Text>
        <Text color="muted">{me.email}</Text>
        {professional && me.reg_number ? <Text variant="mono">{me.reg_number}</Text> : null}
      </Card>
      {professional && (
        <>
          <ClaimsCard
            field="skill_ids"
            title="Skills"
            addLabel="Add or remove skills"
            onAdd={edit}
          />
          <ClaimsCard
            field="hospital_ids"
            title="Admitting rights"
            addLabel="Add or remove hospitals"
            onAdd={edit}
          />
        </>
      )}
      <ChannelsCard />
      {me.hospitals.length > 0 && <SectionLabel label="Your hospitals" />}
      {me.hospitals.map((hospital) => (
        <HospitalCard key={hospital.id} hospital={hospital} />
      ))}
      <Button variant="outlined" icon="logout" label="Sign out" onPress={signOut} />
      {editing && <EditProfileSheet onClose={() => setEditing(false)} />}
    </Page>
  );
}
