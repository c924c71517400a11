import { addChild, buildMondayAllowance, createTestFamily, openAppOn } from '@test/builders';
import type { FakeClock } from '@test/fakes/clock';

import { confirmBackupSaved, exportBackup } from '../backup';
import { dismissSkippedAllowances } from '../children';
import type { ServiceContext } from '../context';
import { getDashboard } from '../dashboard';

let context: ServiceContext;
let clock: FakeClock;

beforeEach(async () => {
  ({ context, clock } = await createTestFamily());
});

describe('the dashboard', () => {
  it('reports skipped allowances until dismissed', () => {
    const childId = addChild(context, buildMondayAllowance(500));
    openAppOn({ context, clock }, '2027-10-11');
    openAppOn({ context, clock }, '2027-10-12');
    expect(getDashboard(context).children).toMatchObject([{ skippedAllowanceCount: 16, skippedAllowanceCents: 8000 }]);

    dismissSkippedAllowances(context, childId);

    expect(getDashboard(context).children).toMatchObject([{ skippedAllowanceCount: 0, skippedAllowanceCents: 0 }]);
  });

  it.each([
    [29, false],
    [30, true],
  ])('%i days after first run has isBackupDue %s', (dayCount, isBackupDue) => {
    clock.advanceDays(dayCount);

    expect(getDashboard(context).isBackupDue).toBe(isBackupDue);
  });

  it('suggests a backup until the parent confirms that the export was saved', async () => {
    clock.advanceDays(30);

    await exportBackup(context);
    expect(getDashboard(context).isBackupDue).toBe(true);

    confirmBackupSaved(context);
    expect(getDashboard(context).isBackupDue).toBe(false);
  });
});
