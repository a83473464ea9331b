import { getStringAsync } from "expo-clipboard";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { getFailureMessage } from "@/components/import/importMessages";
import ImportPreviewSheet from "@/components/import/ImportPreviewSheet";
import ImportSourceButton from "@/components/import/ImportSourceButton";
import BackHeader from "@/components/layout/BackHeader";
import EditorLayout from "@/components/layout/EditorLayout";
import SectionGate from "@/components/layout/SectionGate";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Notice from "@/components/ui/Notice";
import TextField from "@/components/ui/TextField";
import { MAX_IMPORT_ROW_COUNT } from "@/constants/importLimits";
import { SPACING } from "@/constants/spacing";
import { useServices } from "@/contexts/ServicesContext";
import { COLLECTION_SECTION_NAMES } from "@/domain/appData";
import {
  exceedsImportLimit,
  type ImportResult,
  readImportFile,
  readImportText,
} from "@/domain/import/importSource";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";

type ExternalSource = "clipboard" | "file";

const TITLE = "Import a list";
const UNREADABLE_RESULT: ImportResult = { success: false, failure: { reason: "unreadable" } };

export default function ImportScreen(): ReactElement {
  const { documentPicker } = useServices();
  const [text, setText] = useState("");
  const [result, setResult] = useState<ImportResult | null>(null);
  const [pendingSource, setPendingSource] = useState<ExternalSource | null>(null);
  const hasText = text.trim() !== "";
  const closeScreen = useDiscardGuard(hasText);

  async function readSource(source: ExternalSource): Promise<ImportResult | null> {
    if (source === "clipboard") return readImportText(await getStringAsync(), "lines");
    const file = await documentPicker.pickDocument();
    return file && readImportFile(file);
  }

  async function previewSource(source: ExternalSource): Promise<void> {
    setResult(null);
    setPendingSource(source);
    setResult(await readSource(source).catch(() => UNREADABLE_RESULT));
    setPendingSource(null);
  }

  function handleChangeText(nextText: string): void {
    const isTooLarge = exceedsImportLimit(nextText);
    setResult(isTooLarge ? { success: false, failure: { reason: "tooLarge" } } : null);
    if (!isTooLarge) setText(nextText);
  }

  function handleImported(sourceText: string): void {
    setResult(null);
    // Typed text that was not part of this import keeps the screen open.
    if (!hasText || sourceText === text) closeScreen();
  }

  return (
    <SectionGate
      sectionNames={COLLECTION_SECTION_NAMES}
      subject="your collection"
      pageTitle={TITLE}
    >
      <EditorLayout
        header={<BackHeader title={TITLE} />}
        footer={
          <Button
            label="Preview"
            isDisabled={!hasText}
            onPress={() => setResult(readImportText(text, "lines"))}
          />
        }
      >
        <View style={styles.sources}>
          <ImportSourceButton
            icon="clipboard-outline"
            label="Use the clipboard"
            description="Copied from any app"
            isBusy={pendingSource === "clipboard"}
            onPress={() => previewSource("clipboard")}
          />
          <ImportSourceButton
            icon="document-text-outline"
            label="Choose a file"
            description=".txt, .md, .csv or .tsv"
            isBusy={pendingSource === "file"}
            onPress={() => previewSource("file")}
          />
        </View>
        {result?.success === false && (
          <Notice tone="error" message={getFailureMessage(result.failure)} />
        )}
        <View style={styles.field}>
          <TextField
            label="One affirmation per line"
            variant="userText"
            placeholder={"I begin again\nI trust my pace\nRest is allowed"}
            multiline
            value={text}
            onChangeText={handleChangeText}
            style={styles.input}
          />
          <AppText variant="detail" color="secondaryText">
            {`Up to ${MAX_IMPORT_ROW_COUNT} lines at a time. Bullets and numbering are removed, and a spreadsheet’s second column becomes the category.`}
          </AppText>
        </View>
        {result?.success && (
          <ImportPreviewSheet
            content={result.content}
            onReadAsLines={() => setResult(readImportText(result.content.sourceText, "lines"))}
            onImported={() => handleImported(result.content.sourceText)}
            onClose={() => setResult(null)}
          />
        )}
      </EditorLayout>
    </SectionGate>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: "row", gap: SPACING.md },
  field: { gap: SPACING.sm },
  input: { height: 220 },
});
