import fc from 'fast-check';

import { applyByteEdits, byteEditArbitrary } from './corruptions/byteEdits';
import { createImportCheck } from './corruptions/importCheck';
import {
  applyJsonEdits,
  listColumnEdits,
  listExtremeValueEdits,
  listRelationEdits,
  listRowEdits,
  listTypeEdits,
} from './corruptions/jsonEdits';
import { getRunParameters, PROPERTY_TIMEOUT_MS } from './runParameters';

const BOTH_OUTCOMES = ['backup_damaged', 'imported'];

describe('a corrupted backup is refused with the data intact, or imports as a usable ledger', () => {
  it.each([
    ['extreme value', listExtremeValueEdits],
    ['changed relation between rows', listRelationEdits],
    ['removed or duplicated row', listRowEdits],
  ])('for each %s', async (_, listEdits) => {
    const { backupText, outcomes, expectRefusalOrUsableImport } = await createImportCheck();
    const failures: string[] = [];

    for (const edit of listEdits(backupText)) {
      await expectRefusalOrUsableImport(applyJsonEdits(backupText, [edit])).catch((error: unknown) => {
        failures.push(`${edit.path.join('.')} = ${JSON.stringify(edit.value)}: ${String(error)}`);
      });
    }

    expect(failures).toEqual([]);
    expect([...outcomes]).toEqual(expect.arrayContaining(BOTH_OUTCOMES));
  });

  it(
    'for random combinations of structural edits',
    async () => {
      const { backupText, outcomes, expectRefusalOrUsableImport } = await createImportCheck();
      const editArbitraries = [
        listExtremeValueEdits,
        listRelationEdits,
        listRowEdits,
        listColumnEdits,
        listTypeEdits,
      ].map((listEdits) => fc.constantFrom(...listEdits(backupText)));
      const editsArbitrary = fc.noBias(fc.array(fc.oneof(...editArbitraries), { minLength: 1, maxLength: 3 }));

      await fc.assert(
        fc.asyncProperty(editsArbitrary, (edits) => expectRefusalOrUsableImport(applyJsonEdits(backupText, edits))),
        getRunParameters(150),
      );

      expect([...outcomes]).toEqual(expect.arrayContaining(BOTH_OUTCOMES));
    },
    PROPERTY_TIMEOUT_MS,
  );

  it(
    'for random changes, insertions and deletions of bytes',
    async () => {
      const { backupText, outcomes, expectRefusalOrUsableImport } = await createImportCheck();
      const editsArbitrary = fc.array(byteEditArbitrary, { minLength: 1, maxLength: 2 });

      await fc.assert(
        fc.asyncProperty(editsArbitrary, (edits) => expectRefusalOrUsableImport(applyByteEdits(backupText, edits))),
        getRunParameters(400),
      );

      expect([...outcomes]).toEqual(expect.arrayContaining(BOTH_OUTCOMES));
    },
    PROPERTY_TIMEOUT_MS,
  );
});
