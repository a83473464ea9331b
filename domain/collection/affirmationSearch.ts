import { createRecordSearch } from "@/domain/search/recordSearch";

import type { Affirmation } from "./affirmation";

export const affirmationSearch = createRecordSearch<Affirmation>(({ text }) => [text]);
