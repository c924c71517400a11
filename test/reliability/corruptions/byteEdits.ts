import fc from 'fast-check';

/** Replaces `deleteCount` bytes at `offset` with `insertedBytes`. The offset wraps at the end of the file. */
interface ByteEdit {
  offset: number;
  deleteCount: number;
  insertedBytes: number[];
}

function createEditArbitrary(deleteCount: fc.Arbitrary<number>, insertedBytes: fc.Arbitrary<number[]>) {
  return fc.record<ByteEdit>({ offset: fc.noBias(fc.nat()), deleteCount, insertedBytes });
}

function createCharacterArbitrary(characters: string): fc.Arbitrary<number[]> {
  return fc.tuple(fc.constantFrom(...Buffer.from(characters)));
}

const noBytesArbitrary = fc.constant<number[]>([]);

export const byteEditArbitrary = fc.oneof(
  // A digit most often leaves valid JSON, so these edits reach the later checks.
  { weight: 4, arbitrary: createEditArbitrary(fc.nat(1), createCharacterArbitrary('0123456789')) },
  createEditArbitrary(fc.nat(1), createCharacterArbitrary('{}[]",:\\-.e ')),
  createEditArbitrary(fc.nat(4), fc.array(fc.nat(255), { minLength: 1, maxLength: 4 })),
  createEditArbitrary(fc.integer({ min: 1, max: 600 }), noBytesArbitrary),
  createEditArbitrary(fc.constant(Infinity), noBytesArbitrary),
);

/** Invalid UTF-8 in the result decodes to U+FFFD. */
export function applyByteEdits(text: string, edits: ByteEdit[]): string {
  let bytes = Buffer.from(text);
  for (const { offset, deleteCount, insertedBytes } of edits) {
    const startOffset = offset % (bytes.length + 1);
    bytes = Buffer.concat([
      bytes.subarray(0, startOffset),
      Buffer.from(insertedBytes),
      bytes.subarray(startOffset + deleteCount),
    ]);
  }
  return bytes.toString();
}
