/** Getting there: the hospital's address, where to report, and its phone. */

import type { Hospital } from "@wardwave/schemas";
import { Card, Divider, ListRow } from "@wardwave/ui";
import type { ReactNode } from "react";
import { call } from "../../lib/reach";

export interface HospitalCardProps {
  hospital: Hospital;
}

export function HospitalCard({ hospital }: HospitalCardProps): ReactNode {
  const { name, address, report_to, phone } = hospital;
  return (
    <Card overline="Getting there" label="Getting there">
      <ListRow icon="hospital-building" title={name} detail={address} />
      {report_to ? (
        <>
          <Divider />
          <ListRow icon="door-open" title="Where to report" detail={report_to} />
        </>
      ) : null}
      {phone ? (
        <>
          <Divider />
          <ListRow
            icon="phone-outline"
            title={phone}
            label={`Call ${phone}`}
            onPress={() => call(phone)}
          />
        </>
      ) : null}
    </Card>
  );
}
