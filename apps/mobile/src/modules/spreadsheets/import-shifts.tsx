/** Brings shifts from a spreadsheet into the editor: first the source, then a review of its rows. */

import { type ReactNode, useState } from "react";
import { ImportReview, type ImportReviewProps } from "./import-review";
import { type ImportedFile, ImportSource } from "./import-source";

export interface ImportShiftsProps extends Omit<ImportReviewProps, "file" | "onBack"> {
  onClose: () => void;
}

export function ImportShifts({ onClose, ...review }: ImportShiftsProps): ReactNode {
  const [pasted, setPasted] = useState("");
  const [file, setFile] = useState<ImportedFile | null>(null);
  return file ? (
    <ImportReview {...review} file={file} onBack={() => setFile(null)} />
  ) : (
    <ImportSource pasted={pasted} onPaste={setPasted} onRead={setFile} onBack={onClose} />
  );
}
