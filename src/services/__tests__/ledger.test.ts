import { addChild, addTransaction, createTestFamily, listLedgerRows, openAppOn } from '@test/builders';
import type { FakeClock } from '@test/fakes/clock';
import { readBackupV1 } from '@test/fixtures/backupV1';
import { matchErrorCode } from '@test/matchers';

import { importBackup } from '../backup';
import { getChild, updateChild } from '../children';
import type { ServiceContext } from '../context';
import { getLedgerEntry, getLedgerPage, listInterestDays, voidTransaction } from '../ledger';

let context: ServiceContext;
let clock: FakeClock;
let childId: string;

beforeEach(async () => {
  ({ context, clock } = await createTestFamily());
  childId = addChild(context);
});

describe('deposits and withdrawals', () => {
  it('allows a withdrawal of the whole balance', () => {
    addTransaction(context, childId, 500);

    addTransaction(context, childId, -500);

    expect(getChild(context, childId).balanceCents).toBe(0);
  });

  it('refuses to overdraw by one cent', () => {
    addTransaction(context, childId, 500);

    expect(() => addTransaction(context, childId, -501)).toThrow(matchErrorCode('insufficient_balance'));
    expect(getChild(context, childId).balanceCents).toBe(500);
  });

  it('refuses a deposit past the maximum balance', () => {
    addTransaction(context, childId, 9_999_999_999);

    expect(() => addTransaction(context, childId, 1)).toThrow(matchErrorCode('balance_limit'));
  });

  it.each([0, 1.5, NaN])('refuses amountCents %d', (amountCents) => {
    expect(() => addTransaction(context, childId, amountCents)).toThrow(matchErrorCode('invalid_input'));
  });
});

describe('voidTransaction', () => {
  it('posts the opposite amount today', () => {
    const depositId = addTransaction(context, childId, 400);
    clock.advanceDays(2);

    voidTransaction(context, depositId);

    expect(listLedgerRows(context, childId)).toEqual([
      ['2027-01-04', 'deposit', 400],
      ['2027-01-06', 'void', -400],
    ]);
  });

  it('marks the original with the date of the void', () => {
    const depositId = addTransaction(context, childId, 400);
    clock.advanceDays(2);

    voidTransaction(context, depositId);

    expect(getLedgerEntry(context, depositId).voidedOn).toBe('2027-01-06');
  });

  it('refuses a void that would overdraw, and reports the available balance', () => {
    const depositId = addTransaction(context, childId, 2000);
    addTransaction(context, childId, -1500);

    expect(() => voidTransaction(context, depositId)).toThrow('amountCents 2000 exceeds balanceCents 500');
  });

  it.each([
    ['a voided deposit', 'mia-2'],
    ['a void', 'mia-3'],
    ['interest', 'mia-4'],
    ['an allowance', 'mia-5'],
    ['a chore payment', 'mia-6'],
    ['a goal purchase', 'mia-7'],
  ])('refuses %s', (_, transactionId) => {
    importBackup(context, readBackupV1());

    expect(() => voidTransaction(context, transactionId)).toThrow(matchErrorCode('not_voidable'));
  });
});

describe('getLedgerPage', () => {
  it('returns the current month for an empty ledger', () => {
    expect(getLedgerPage(context, childId, null)).toEqual({ month: '2027-01', items: [], olderMonth: null });
  });

  it('pages only through months that have transactions', () => {
    addTransaction(context, childId, 100);
    openAppOn({ context, clock }, '2027-04-01');
    addTransaction(context, childId, 200);
    openAppOn({ context, clock }, '2027-06-01');

    expect(getLedgerPage(context, childId, null)).toMatchObject({ month: '2027-04', olderMonth: '2027-01' });
    expect(getLedgerPage(context, childId, '2027-01').olderMonth).toBeNull();
  });

  it('lists the newest first, with the interest as one item', () => {
    updateChild(context, childId, { annualRateBasisPoints: 3650 });
    addTransaction(context, childId, 100_000);
    openAppOn({ context, clock }, '2027-01-07');
    addTransaction(context, childId, 50);
    addTransaction(context, childId, -25);

    expect(getLedgerPage(context, childId, null).items).toMatchObject([
      { entry: { amountCents: -25 } },
      { entry: { amountCents: 50 } },
      { kind: 'interest', total: { amountCents: 300, dayCount: 3, latestDate: '2027-01-06' } },
      { entry: { amountCents: 100_000 } },
    ]);
  });
});

it('lists the interest days of one month, newest first', () => {
  updateChild(context, childId, { annualRateBasisPoints: 3650 });
  addTransaction(context, childId, 100_000);
  openAppOn({ context, clock }, '2027-02-03');

  expect(listInterestDays(context, childId, '2027-02').map((day) => day.occurredOn)).toEqual([
    '2027-02-02',
    '2027-02-01',
  ]);
});
