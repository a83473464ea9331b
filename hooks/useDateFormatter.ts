import { useLocales } from "expo-localization";
import { useMemo } from "react";

/** Returns a formatter for the device's locale. Pass a module-level constant as `options`. */
export function useDateFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const [{ languageTag }] = useLocales();
  return useMemo(() => new Intl.DateTimeFormat(languageTag, options), [languageTag, options]);
}
