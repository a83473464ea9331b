import { type ReactElement, useState } from "react";
import { View } from "react-native";

import type { RootScreenProps } from "@/app/navigation/routes";
import AddSelectionButton from "@/components/import/AddSelectionButton";
import CheckboxRow from "@/components/import/CheckboxRow";
import SelectionSummary from "@/components/import/SelectionSummary";
import BackHeader from "@/components/layout/BackHeader";
import EditorLayout from "@/components/layout/EditorLayout";
import StarterPackBanner from "@/components/starterPacks/StarterPackBanner";
import Button from "@/components/ui/Button";
import Notice from "@/components/ui/Notice";
import { useAppStore } from "@/contexts/StoreContext";
import { findAvailableTexts, getStarterPack } from "@/domain/starterPacks/starterPack";
import { useRowSelection } from "@/hooks/useRowSelection";

export default function StarterPackScreen({
  navigation,
  route,
}: RootScreenProps<"StarterPack">): ReactElement {
  const pack = getStarterPack(route.params.packId);
  const affirmations = useAppStore((state) => state.affirmations);
  const importRows = useAppStore((state) => state.importRows);
  const [hasCategory, setHasCategory] = useState(true);
  const availableTexts = findAvailableTexts(affirmations);
  const newTexts = pack.texts.filter((text) => availableTexts.has(text));
  const { selectedTexts, isSelected, toggleText, toggleAll } = useRowSelection(newTexts);
  const isComplete = newTexts.length === 0;

  /** Unlike `goBack`, a second call from a double tap leaves the list open. */
  function showPackList(): void {
    navigation.popTo("StarterPacks");
  }

  function addSelectedTexts(): void {
    const categoryName = hasCategory ? pack.title : null;
    const rows = selectedTexts.map((text) => ({ text, categoryName }));
    void importRows(rows, null);
    showPackList();
  }

  const footer = isComplete ? (
    <Button label="See other packs" variant="tinted" onPress={showPackList} />
  ) : (
    <AddSelectionButton selectedCount={selectedTexts.length} onPress={addSelectedTexts} />
  );
  return (
    <EditorLayout header={<BackHeader title="Starter pack" />} footer={footer}>
      <StarterPackBanner pack={pack} />
      <View>
        {isComplete ? (
          <Notice tone="success" message="This whole pack is in your collection." />
        ) : (
          <>
            <CheckboxRow
              text={`Put them in the category “${pack.title}”`}
              variant="bodyMedium"
              isChecked={hasCategory}
              onToggle={() => setHasCategory(!hasCategory)}
            />
            <SelectionSummary
              selectedCount={selectedTexts.length}
              totalCount={newTexts.length}
              onToggleAll={toggleAll}
            />
          </>
        )}
        {pack.texts.map((text) => (
          <CheckboxRow
            key={text}
            text={text}
            caption={isComplete || availableTexts.has(text) ? null : "Already in your collection"}
            isChecked={isSelected(text)}
            isDisabled={!availableTexts.has(text)}
            onToggle={() => toggleText(text)}
          />
        ))}
      </View>
    </EditorLayout>
  );
}
