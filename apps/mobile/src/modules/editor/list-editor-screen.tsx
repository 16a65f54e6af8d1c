/** Finds the draft to edit: a new one, edits kept on this device, or the server's copy. */

import { blankDraft, withHospitals } from "@wardwave/core";
import { LoadingState } from "@wardwave/ui";
import { type ReactNode, useEffect, useState } from "react";
import { Page } from "../../components/page";
import { QueryState } from "../../components/query-state";
import { useMe } from "../../data/me";
import { useRead } from "../../data/use-read";
import { newId } from "../../lib/new-id";
import type { ScreenProps } from "../../navigation/routes";
import { ListEditor } from "./list-editor";
import { type DraftStart, serverCopyOf } from "./saving/draft-session";
import { readKeptDraft } from "./saving/kept-drafts";

export function ListEditorScreen({ route }: ScreenProps<"Editor">): ReactNode {
  const { hospitals } = useMe();
  const [blank] = useState(() =>
    withHospitals(blankDraft(newId()), hospitals.length === 1 ? hospitals : [], newId),
  );
  const id = route.params?.postingId ?? blank.id;
  return id === blank.id ? (
    <ListEditor start={{ draft: blank, base: null, unsent: false }} copyOf={route.params?.copyOf} />
  ) : (
    <SavedDraft key={id} id={id} />
  );
}

function SavedDraft({ id }: { id: string }): ReactNode {
  // Undefined until the device has been asked, and null if it had nothing.
  const [start, setStart] = useState<DraftStart | null>();
  useEffect(() => {
    readKeptDraft(id).then(setStart, () => setStart(null));
  }, [id]);

  const query = useRead("getPosting", { id }, { enabled: start === null, staleTime: 0 });
  if (start === null && query.data && !query.isFetching) {
    const base = serverCopyOf(query.data);
    setStart({ draft: base.draft, base, unsent: false });
  }

  if (start) return <ListEditor start={start} />;
  return (
    <Page back overline="Draft" title="Edit list">
      <QueryState query={query}>{() => <LoadingState />}</QueryState>
    </Page>
  );
}
