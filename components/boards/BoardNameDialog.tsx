import type { ReactElement } from "react";

import NameDialog from "@/components/ui/NameDialog";
import { MAX_BOARD_NAME_LENGTH } from "@/constants/boards";
import { getBoardNameError } from "@/domain/boards/visionBoard";

const ERROR_MESSAGES = {
  empty: "Give your board a name.",
  tooLong: `Use at most ${MAX_BOARD_NAME_LENGTH} characters.`,
};

type Props = {
  /** Omit for a new board. */
  initialName?: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
};

function getErrorMessage(name: string): string | null {
  const error = getBoardNameError(name);
  return error && ERROR_MESSAGES[error];
}

export default function BoardNameDialog(props: Props): ReactElement {
  const isNewBoard = props.initialName === undefined;
  return (
    <NameDialog
      {...props}
      title={isNewBoard ? "New board" : "Rename board"}
      label="Board name"
      placeholder="This year, Home, Someday…"
      maxLength={MAX_BOARD_NAME_LENGTH}
      submitLabel={isNewBoard ? "Create" : "Rename"}
      getErrorMessage={getErrorMessage}
    />
  );
}
