import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/spacing";
import { countGraphemes } from "@/utils/graphemes";

import Button from "./Button";
import TextField from "./TextField";

type Props = {
  label: string;
  initialName?: string;
  placeholder?: string;
  maxLength: number;
  submitLabel: string;
  /** Returns the message to show under the field, or null for a valid name. */
  getErrorMessage: (trimmedName: string) => string | null;
  /** Called with a valid name, after `onClose`. */
  onSubmit: (trimmedName: string) => void;
  onClose: () => void;
};

export default function NameForm({
  label,
  initialName = "",
  placeholder,
  maxLength,
  submitLabel,
  getErrorMessage,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const trimmedName = name.trim();
  const errorMessage = getErrorMessage(trimmedName);

  function submitName(): void {
    setHasSubmitted(true);
    if (errorMessage) return;
    onClose();
    onSubmit(trimmedName);
  }

  return (
    <>
      <TextField
        label={label}
        placeholder={placeholder}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        counter={{ length: countGraphemes(trimmedName), limit: maxLength }}
        errorMessage={hasSubmitted || trimmedName !== "" ? errorMessage : null}
        enterKeyHint="done"
        autoFocus
      />
      <Button label={submitLabel} onPress={submitName} style={styles.submit} />
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: SPACING.md },
});
