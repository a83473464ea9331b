import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import Button from "@/components/ui/Button";
import TextField from "@/components/ui/TextField";
import { MAX_TILE_TEXT_LENGTH } from "@/constants/boards";
import { countGraphemes } from "@/utils/graphemes";
import { formatCount } from "@/utils/text";

type Props = {
  initialText: string;
  submitLabel: string;
  onChange: (trimmedText: string) => void;
  onSubmit: (trimmedText: string) => void;
};

export default function TileTextForm({
  initialText,
  submitLabel,
  onChange,
  onSubmit,
}: Props): ReactElement {
  const [text, setText] = useState(initialText);
  const length = countGraphemes(text.trim());
  const excessLength = length - MAX_TILE_TEXT_LENGTH;
  return (
    <>
      <TextField
        label="Your words"
        placeholder="A word, a wish, a promise…"
        variant="userText"
        multiline
        autoFocus
        value={text}
        onChangeText={(changedText) => {
          setText(changedText);
          onChange(changedText.trim());
        }}
        counter={{ length, limit: MAX_TILE_TEXT_LENGTH }}
        errorMessage={
          excessLength > 0 ? `${formatCount(excessLength, "character")} too long.` : null
        }
        style={styles.input}
      />
      <Button
        label={submitLabel}
        isDisabled={length === 0 || excessLength > 0}
        onPress={() => onSubmit(text.trim())}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 100, maxHeight: 150 },
});
