import type { ReactElement } from "react";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import type { BackupFault } from "@/domain/backup/backupFormat";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { describeFault } from "./backupMessages";

const FAILURE_TITLE = "This backup can't be read";
const OPEN_FAILURE_MESSAGE =
  "Your phone couldn’t open the file or has no room to unpack it. Check that it has finished downloading and that there is free space.";

type Props = {
  /** Why the previous file was not read, if there was one. */
  failure: BackupFault | "openFailed" | null;
  isPicking: boolean;
  onPick: () => void;
};

export default function RestoreFilePrompt({ failure, isPicking, onPick }: Props): ReactElement {
  useAnnouncement(failure && FAILURE_TITLE);
  if (!failure) {
    return (
      <EmptyState
        title="Bring your words back"
        message="Choose a Mornleaf backup file. You’ll see what’s in it before anything changes."
      >
        <Button label="Choose a file" icon="document-outline" isBusy={isPicking} onPress={onPick} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={FAILURE_TITLE}
      message={failure === "openFailed" ? OPEN_FAILURE_MESSAGE : describeFault(failure)}
    >
      <Button label="Choose another file" isBusy={isPicking} onPress={onPick} />
      <AppText role="alert" variant="detail" color="secondaryText" isCentered>
        Nothing on this phone has changed.
      </AppText>
    </EmptyState>
  );
}
