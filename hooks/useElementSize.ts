import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "@/utils/geometry";

/** Returns a view's size, which is null before its first layout, and its `onLayout` handler. */
export function useElementSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen under another one can report an empty layout.
    if (layout.width === 0 || layout.height === 0) return;
    if (layout.width === size?.width && layout.height === size.height) return;
    setSize({ width: layout.width, height: layout.height });
  }

  return [size, handleLayout];
}
