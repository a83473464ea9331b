import fc from "fast-check";

import { getIdentityKey } from "@/utils/text";

test("getIdentityKey equals the trimmed NFC form", () => {
  const character = fc.oneof(
    fc.integer({ min: 0, max: 0x3ff }),
    fc.integer({ min: 0x2000, max: 0x2130 }),
  );
  fc.assert(
    fc.property(fc.array(character), (codePoints) => {
      const text = String.fromCodePoint(...codePoints);
      expect(getIdentityKey(text)).toBe(text.normalize("NFC").trim());
    }),
    { numRuns: 2000 },
  );
});
