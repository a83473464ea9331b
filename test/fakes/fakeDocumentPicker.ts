import { createMemoryDocument } from "@/dev/fakes/memoryDocument";

export function createFakeDocumentPicker() {
  const pickDocument = jest.fn(async () => null);
  return {
    pickDocument,
    /** `content` is text or bytes. */
    setDocument(name, content) {
      const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
      pickDocument.mockResolvedValue(createMemoryDocument(name, bytes));
    },
  };
}
