/** Asks for a file or pasted cells, and has the server split it into rows. */

import type { Worksheet } from "@wardwave/schemas";
import { Button, Card, Notice, SectionLabel, Text, TextField, TYPE } from "@wardwave/ui";
import { getDocumentAsync } from "expo-document-picker";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Page } from "../../components/page";
import { errorText } from "../../data/error-text";
import { useWrite } from "../../data/use-write";
import { readPickedFile } from "../../platform/files";

export interface ImportedFile {
  name: string;
  sheets: Worksheet[];
}

export interface ImportSourceProps {
  pasted: string;
  onPaste: (text: string) => void;
  onRead: (file: ImportedFile) => void;
  onBack: () => void;
}

const PASTED = "Pasted cells";

export function ImportSource({ pasted, onPaste, onRead, onBack }: ImportSourceProps): ReactNode {
  const cells = useWrite("readImportCells", { quiet: true });
  const [failure, setFailure] = useState<{ name: string; message: string } | null>(null);

  async function read(name: string, content: Promise<ArrayBuffer> | string): Promise<void> {
    setFailure(null);
    try {
      onRead({ name, ...(await cells.mutateAsync({ body: await content })) });
    } catch (error) {
      setFailure({ name, message: errorText(error) });
    }
  }

  async function chooseFile(): Promise<void> {
    // Devices disagree about the type of a CSV file, so none is filtered out.
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (asset) await read(asset.name, readPickedFile(asset));
  }

  const hasPaste = pasted.trim() !== "";
  const shared = { disabledReason: cells.disabledReason, loading: cells.isPending };
  const choose = {
    label: "Choose a file",
    icon: "file-table-outline",
    onPress: chooseFile,
  } as const;
  return (
    <Page
      back={onBack}
      overline="CSV, XLSX or pasted cells"
      title="Import shifts"
      footer={
        hasPaste ? (
          <Button {...shared} label="Preview these cells" onPress={() => read(PASTED, pasted)} />
        ) : (
          <Button {...shared} {...choose} />
        )
      }
    >
      {failure && failure.name !== PASTED && (
        <Notice tone="urgent" title={failure.name} message={failure.message} />
      )}
      <Card raised overline="One shift to a row">
        <Text variant="strong">Hospital, Ward, Skill, Date, Start, End</Text>
        <Text variant="small" color="muted">
          Slots, Rate and Notes are optional. Other headings and any order will do. Times are on
          each hospital's own clock. You check every row before anything is added.
        </Text>
      </Card>
      <SectionLabel label="No file? Paste instead" />
      <TextField
        multiline
        label="Cells copied from a spreadsheet"
        hint="Include the row of headings."
        error={failure?.name === PASTED ? failure.message : undefined}
        value={pasted}
        onChangeText={onPaste}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        style={styles.cells}
      />
      {hasPaste && (
        <Button {...choose} variant="text" disabledReason={cells.disabledReason} hideReason />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ cells: { ...TYPE.mono, height: 180 } });
