/** Saves a posting, with who is confirmed, as a CSV file. */

import { BYTE_ORDER_MARK, exportFileName } from "@wardwave/core";
import type { Posting } from "@wardwave/schemas";
import { toast } from "@wardwave/ui";
import { api } from "../../data/api";
import { useOfflineReason } from "../../data/connectivity";
import { errorText } from "../../data/error-text";
import { saveFile } from "../../platform/files";

export interface PostingExporter {
  save: (posting: Posting) => Promise<void>;
  disabledReason: string | null;
}

async function save(posting: Posting): Promise<void> {
  try {
    const csv = await api.exportPosting({ id: posting.id });
    // Reading a reply as text drops the mark that the server put first.
    const text = BYTE_ORDER_MARK + csv.trimStart();
    await saveFile({ name: exportFileName(posting), type: "text/csv", text });
  } catch (error) {
    toast.error(errorText(error));
  }
}

export function useExportPosting(): PostingExporter {
  return { save, disabledReason: useOfflineReason() };
}
