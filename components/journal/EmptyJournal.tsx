import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import { WRITING_PROMPTS } from "@/constants/journal";
import { getDailyIndex } from "@/domain/card/dailyIndex";
import { useCurrentTime } from "@/hooks/useCurrentTime";

export default function EmptyJournal(): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const prompt = WRITING_PROMPTS[getDailyIndex(now, WRITING_PROMPTS.length)] ?? WRITING_PROMPTS[0];
  return (
    <EmptyState
      title={prompt}
      message="A line or two is plenty. What you write stays on this phone."
    >
      <Button
        label="Answer this prompt"
        onPress={() => navigation.navigate("JournalEntry", { prompt })}
      />
      <Button
        label="Start with a blank page"
        variant="tinted"
        onPress={() => navigation.navigate("JournalEntry")}
      />
    </EmptyState>
  );
}
