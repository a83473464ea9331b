import type { ReactElement } from "react";

import Notice from "@/components/ui/Notice";
import type { ExportResult } from "@/state/backupSlice";

import { formatFileSize, LIMITS_MESSAGE } from "./backupMessages";

const FAILURES = {
  tooLarge: {
    title: "There is too much for one backup",
    message: `${LIMITS_MESSAGE} Remove some photos or boards, then try again.`,
  },
  writeFailed: {
    title: "The backup couldn’t be created",
    message: "Your phone may be out of space. Free some up, then try again.",
  },
  deliveryFailed: {
    title: "The backup didn’t get there",
    message: "That place may be full or unavailable. Try again, or choose another one.",
  },
};

type Props = { result: ExportResult };

export default function ExportNotice({ result }: Props): ReactElement | null {
  if (result.status === "cancelled") return null;
  if (!("file" in result)) return <Notice tone="error" {...FAILURES[result.status]} />;
  const file = `${result.file.fileName} · ${formatFileSize(result.file.byteCount)}`;
  if (result.status === "saved") {
    return <Notice tone="success" title="Backup saved" message={file} />;
  }
  return (
    <Notice
      title="Backup file created"
      message={`Mornleaf can’t see where a shared file goes. Check that it arrived.\n${file}`}
    />
  );
}
