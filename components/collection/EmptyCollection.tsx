import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";

import CollectionHeader from "./CollectionHeader";

export default function EmptyCollection(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <CollectionHeader />
      <EmptyState
        title="Start with one true sentence"
        message="Write something you need to hear. It becomes today’s card."
      >
        <Button
          label="Write an affirmation"
          onPress={() => navigation.navigate("AffirmationEditor")}
        />
        <Button
          label="Browse starter packs"
          variant="tinted"
          onPress={() => navigation.navigate("StarterPacks")}
        />
        <Button
          label="Import a list"
          variant="plain"
          onPress={() => navigation.navigate("Import")}
        />
      </EmptyState>
    </>
  );
}
