/** Reads a file that was picked, and hands one to the person through the share sheet. */

import type { DocumentPickerAsset } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface TextFile {
  name: string;
  type: string;
  text: string;
}

export function readPickedFile({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}

export async function saveFile({ name, type, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
