import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import TextField from "@/components/ui/TextField";
import { MAX_AFFIRMATION_BYTES, MAX_AFFIRMATION_LENGTH } from "@/constants/limits";
import { getAffirmationTextError } from "@/domain/collection/affirmation";
import { countGraphemes } from "@/utils/graphemes";
import { formatCount } from "@/utils/text";

type Props = { text: string; onChangeText: (text: string) => void; autoFocus?: boolean };

export default function AffirmationField({ text, onChangeText, autoFocus }: Props): ReactElement {
  const length = countGraphemes(text.trim());
  const errorMessages = {
    empty: null,
    tooLong: `${formatCount(length - MAX_AFFIRMATION_LENGTH, "character")} too long. Shorten it to save.`,
    tooLarge: `This text takes more than ${MAX_AFFIRMATION_BYTES / 1024} KB. Remove some symbols to save.`,
  };
  const textError = getAffirmationTextError(text);
  return (
    <TextField
      label="Affirmation"
      placeholder="I am…"
      variant="userText"
      multiline
      autoFocus={autoFocus}
      value={text}
      onChangeText={onChangeText}
      counter={{ length, limit: MAX_AFFIRMATION_LENGTH }}
      errorMessage={textError && errorMessages[textError]}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 20, lineHeight: 28 },
});
