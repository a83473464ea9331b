import { useEffect, useState } from "react";
import { Linking } from "react-native";

import { parseWidgetLink, type WidgetLink } from "@/domain/links/widgetLink";

/** Returns the last widget tap, from a cold or a warm start. Each tap is a new object. */
export function useWidgetLink(): WidgetLink | null {
  const [link, setLink] = useState<WidgetLink | null>(null);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const parsedLink = url ? parseWidgetLink(url) : null;
      if (parsedLink) setLink(parsedLink);
    }
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  return link;
}
