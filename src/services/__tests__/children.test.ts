import { selectFamilyTables } from '@/db/familyTables';
import { validateLedger } from '@/domain/validation';
import {
  addChild,
  addInvoice,
  buildMondayAllowance,
  createTestFamily,
  listLedgerRows,
  openAppOn,
} from '@test/builders';
import { readBackupV1 } from '@test/fixtures/backupV1';

import { importBackup } from '../backup';
import { deleteChild } from '../children';
import { listUnassignedChores } from '../chores';
import { listClaimableOccurrences } from '../occurrences';
import { getReviewQueue } from '../review';

describe('createChild', () => {
  it('pays no back allowance when a clock that was behind is corrected', async () => {
    const family = await createTestFamily();
    openAppOn(family, '2026-01-05');
    const childId = addChild(family.context, buildMondayAllowance(300));

    openAppOn(family, '2027-01-11');

    expect(listLedgerRows(family.context, childId)).toEqual([['2027-01-11', 'allowance', 300]]);
  });
});

describe('deleteChild', () => {
  describe("for a chore's only assignee", () => {
    async function deleteOnlyAssignee() {
      const { context } = await createTestFamily();
      const childId = addChild(context);
      const siblingId = addChild(context, { name: 'Leo' });
      const { choreId } = addInvoice(context, childId, { assignmentMode: 'specific', assignees: [childId] });
      deleteChild(context, childId);
      return { context, siblingId, choreId };
    }

    it('removes the invoice from review', async () => {
      const { context } = await deleteOnlyAssignee();

      expect(getReviewQueue(context).invoices).toEqual([]);
    });

    it('lists the chore as unassigned', async () => {
      const { context, choreId } = await deleteOnlyAssignee();

      expect(listUnassignedChores(context)).toMatchObject([{ id: choreId }]);
    });

    it('does not offer the chore to a sibling', async () => {
      const { context, siblingId } = await deleteOnlyAssignee();

      expect(listClaimableOccurrences(context, siblingId)).toEqual([]);
    });
  });

  it("removes every reference to the child and keeps the siblings' rows", async () => {
    const { context } = await createTestFamily();
    importBackup(context, readBackupV1());

    deleteChild(context, 'mia');

    const tables = selectFamilyTables(context.database);
    expect(JSON.stringify(tables)).not.toContain('"mia');
    expect(tables.transactions).toMatchObject([{ id: 'yuki-1' }]);
    expect(validateLedger(tables)).toEqual([]);
  });
});
