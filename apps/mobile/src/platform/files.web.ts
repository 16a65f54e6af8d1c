/** Reads a file that was picked, and hands one to the person as a download. */

import type { DocumentPickerAsset } from "expo-document-picker";
import type { TextFile } from "./files";

export function readPickedFile({ file }: DocumentPickerAsset): Promise<ArrayBuffer> {
  return new Response(file).arrayBuffer();
}

export async function saveFile({ name, type, text }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  // Safari starts reading the file only after this task.
  setTimeout(() => URL.revokeObjectURL(href), 10_000);
}
