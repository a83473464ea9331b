import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";

import { useAppActivity } from "./useAppActivity";

const MINUTE_MS = 60_000;

/** Returns the time, updated at the start of each minute and on return to the foreground. */
export function useCurrentTime(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useAppActivity((isActive) => {
    if (isActive) setNow(clock.getNow());
  });

  useEffect(() => {
    const delayMs = MINUTE_MS - (now.getTime() % MINUTE_MS);
    const timeoutId = setTimeout(() => setNow(clock.getNow()), delayMs);
    return () => clearTimeout(timeoutId);
  }, [clock, now]);

  return now;
}
