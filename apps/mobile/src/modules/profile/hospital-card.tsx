/** One of an administrator's hospitals, with what professionals are told about getting there. */

import { zodResolver } from "@hookform/resolvers/zod";
import { zoneLabel } from "@wardwave/core";
import { type Hospital, hospitalDirections } from "@wardwave/schemas";
import { Card, Icon, IconButton, type IconName, ListRow, Row, Text, toast } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { FormSheet } from "../../components/form-sheet";
import { FormTextField } from "../../components/form-text-field";
import { useWrite } from "../../data/use-write";
import { useSubmit } from "../../lib/use-submit";

export interface HospitalCardProps {
  hospital: Hospital;
}

export function HospitalCard({ hospital }: HospitalCardProps): ReactNode {
  const [editing, setEditing] = useState(false);
  return (
    <Card label={hospital.name}>
      <ListRow
        title={hospital.name}
        detail={zoneLabel(hospital.timezone)}
        trailing={
          <IconButton
            icon="pencil-outline"
            label={`Edit ${hospital.name}`}
            onPress={() => setEditing(true)}
          />
        }
      />
      <Direction icon="phone-outline" text={hospital.phone} missing="No phone number yet" />
      <Direction icon="map-marker-outline" text={hospital.address} missing="No address yet" />
      <Direction icon="door-open" text={hospital.report_to} missing="No place to report yet" />
      {editing && <DirectionsSheet hospital={hospital} onClose={() => setEditing(false)} />}
    </Card>
  );
}

interface DirectionProps {
  icon: IconName;
  text: string | null;
  missing: string;
}

function Direction({ icon, text, missing }: DirectionProps): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color="muted" />
      <Text grow variant="small" color={text ? "text" : "muted"}>
        {text ?? missing}
      </Text>
    </Row>
  );
}

function DirectionsSheet({
  hospital,
  onClose,
}: HospitalCardProps & { onClose: () => void }): ReactNode {
  const { id, name, phone, address, report_to } = hospital;
  const edit = useWrite("editHospital", { quiet: true, refreshes: ["getMe"] });
  const form = useForm({
    resolver: zodResolver(hospitalDirections),
    defaultValues: { phone, address, report_to },
  });
  const { control, formState } = form;
  const submit = useSubmit(form, async (body) => {
    await edit.mutateAsync({ id, body });
    toast.success("Hospital details saved");
    onClose();
  });
  return (
    <FormSheet
      title="Getting there"
      subtitle={`Shown on every shift at ${name}`}
      dirty={formState.isDirty}
      submit={submit}
      submitLabel="Save"
      onClose={onClose}
    >
      <FormTextField control={control} name="phone" label="Phone" inputMode="tel" />
      <FormTextField control={control} name="address" label="Address" multiline />
      <FormTextField control={control} name="report_to" label="Where to report" multiline />
    </FormSheet>
  );
}
