import { type RefObject, useRef, useState } from "react";
import type { View } from "react-native";

import { useServices } from "@/contexts/ServicesContext";
import { useAppStore } from "@/contexts/StoreContext";

interface ImageShare {
  /** Attach to the view to share, together with `collapsable={false}`. */
  viewRef: RefObject<View | null>;
  isSharing: boolean;
  shareImage: () => Promise<void>;
}

export function useImageShare(): ImageShare {
  const { viewCapture, shareSheet } = useServices();
  const showToast = useAppStore((state) => state.showToast);
  const viewRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage(): Promise<void> {
    if (!viewRef.current) return;
    setIsSharing(true);
    try {
      await shareSheet.shareFile(await viewCapture.captureView(viewRef.current), "image/png");
    } catch {
      showToast({ message: "The image couldn’t be shared. Please try again." });
    }
    setIsSharing(false);
  }

  return { viewRef, isSharing, shareImage };
}
