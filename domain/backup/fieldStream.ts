import { JSONParser, TokenType } from "@streamparser/json";

/** Far deeper than any record. It bounds the parser's stack. */
const MAX_NESTING_DEPTH = 64;

/** Larger than any text in a record, so that each is decoded in one call. */
const STRING_BUFFER_BYTES = 512 * 1024;

/** A field of the root object, or one element of a field that is an array. */
export interface FieldEvent {
  /** Null when the root is not an object. */
  name: string | null;
  /** Null for the field itself, which follows its elements and no longer contains them. */
  index: number | null;
  value: unknown;
}

export interface FieldStream {
  /** Returns the events that `chunk` completes, or null if the input is not UTF-8 JSON. */
  write(chunk: Uint8Array): FieldEvent[] | null;
  /** True once the root value has ended. */
  isComplete(): boolean;
}

/** Parses JSON in chunks and releases each array element once it is emitted. */
export function createFieldStream(): FieldStream {
  const parser = new JSONParser({ stringBufferSize: STRING_BUFFER_BYTES });
  let events: FieldEvent[] = [];
  let depth = 0;

  parser.onToken = ({ token }) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    if (depth > MAX_NESTING_DEPTH) throw new RangeError(`JSON depth exceeds ${MAX_NESTING_DEPTH}`);
  };

  parser.onValue = ({ value, key, parent, stack }) => {
    if (stack.length === 1) {
      events.push({ name: typeof key === "string" ? key : null, index: null, value });
    } else if (stack.length === 2 && Array.isArray(parent)) {
      const name = stack[1]?.key;
      events.push({ name: typeof name === "string" ? name : null, index: Number(key), value });
      parent.pop();
    }
  };

  return {
    write(chunk) {
      events = [];
      try {
        parser.write(chunk);
        return events;
      } catch {
        return null;
      }
    },
    isComplete: () => parser.isEnded,
  };
}
