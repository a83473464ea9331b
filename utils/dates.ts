import { formatISO } from "date-fns/formatISO";

/** Returns the local calendar date of `date` as "YYYY-MM-DD". */
export function toLocalDate(date: Date): string {
  return formatISO(date, { representation: "date" });
}
