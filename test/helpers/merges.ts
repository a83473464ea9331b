import { DEFAULT_APP_DATA } from "@/domain/appData";
import { mergeBackup } from "@/domain/backup/restoredData";

export function mergeSections(local, incoming) {
  const backup = { affirmations: [], categories: [], ...incoming };
  return mergeBackup({ ...DEFAULT_APP_DATA, ...local }, backup);
}

export function mergeSection(name, local, incoming) {
  return mergeSections({ [name]: local }, { [name]: incoming }).data[name];
}

export function getValues(records, field) {
  return records.map((record) => record[field]);
}
