import type { ReactElement } from "react";

import TabHeader from "@/components/layout/TabHeader";
import Button from "@/components/ui/Button";
import { useAppStore, useStoreApi } from "@/contexts/StoreContext";
import { getLastSyncLabel } from "@/domain/widgets/widgetMessages";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { canSyncWidgets } from "@/state/widgetSlice";

export default function WidgetsHeader(): ReactElement {
  const now = useCurrentTime();
  const canSync = useAppStore(canSyncWidgets);
  const isSyncing = useAppStore((state) => state.isSyncingWidgets);
  const hasFailed = useAppStore((state) => state.widgetSyncErrorCode !== null);
  const syncedAt = useAppStore((state) => state.widgetsSyncedAt);
  const store = useStoreApi();

  async function syncNow(): Promise<void> {
    await store.getState().syncWidgets({ isForced: true });
    const { widgetSyncErrorCode, showToast } = store.getState();
    if (widgetSyncErrorCode === null) showToast({ message: "Your widgets are up to date" });
  }

  function getStatusLabel(): string {
    if (isSyncing) return "Syncing…";
    if (hasFailed) return "Not synced";
    return syncedAt ? getLastSyncLabel(syncedAt, now) : "Waiting to sync";
  }

  return (
    <TabHeader
      title="Widgets"
      subtitle={getStatusLabel()}
      actions={
        <Button
          label="Sync now"
          icon="sync-outline"
          variant="raised"
          isCompact
          isBusy={isSyncing}
          isDisabled={!canSync}
          onPress={() => void syncNow()}
        />
      }
    />
  );
}
