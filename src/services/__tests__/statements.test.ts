import { en } from '@/i18n/locales/en';
import { addChild, addInvoice, addTransaction, createTestFamily, openAppOn } from '@test/builders';

import { approveInvoice } from '../claims';
import { voidTransaction } from '../ledger';
import { getStatement, shareLedgerCsv } from '../statements';

describe('getStatement', () => {
  it('counts a voided withdrawal as money in and a voided deposit as money out', async () => {
    const { context, clock } = await createTestFamily();
    const childId = addChild(context, { startingBalanceCents: 1000 });
    const transactionIds = [addTransaction(context, childId, 400), addTransaction(context, childId, -150)];
    openAppOn({ context, clock }, '2027-02-01');
    transactionIds.forEach((transactionId) => voidTransaction(context, transactionId));

    expect(getStatement(context, childId, '2027-02')).toMatchObject({
      openingBalanceCents: 1250,
      moneyIn: [{ type: 'void', amountCents: 150 }],
      moneyOut: [{ type: 'void', amountCents: -400 }],
      closingBalanceCents: 1000,
    });
  });

  it('counts the paid chores', async () => {
    const { context } = await createTestFamily();
    const childId = addChild(context, { startingBalanceCents: 1000 });
    approveInvoice(context, addInvoice(context, childId).claimId);

    expect(getStatement(context, childId, '2027-01').paidChoreCount).toBe(1);
  });

  it('reports the saved share of the money in', async () => {
    const { context } = await createTestFamily();
    const childId = addChild(context);
    approveInvoice(context, addInvoice(context, childId, { rewardCents: 400 }).claimId);
    addTransaction(context, childId, -100);

    expect(getStatement(context, childId, '2027-01').savedShare).toBe(0.75);
  });

  it('reports no saved share in a month with a void', async () => {
    const { context } = await createTestFamily();
    const childId = addChild(context, { startingBalanceCents: 1000 });
    voidTransaction(context, addTransaction(context, childId, 400));

    expect(getStatement(context, childId, '2027-01').savedShare).toBeNull();
  });
});

describe('shareLedgerCsv', () => {
  /** Shares a ledger of a 10.00 deposit and a 4.00 withdrawal with `note`. */
  async function shareWithdrawal(note: string, name = 'Mia') {
    const { context, platform } = await createTestFamily();
    const childId = addChild(context, { name, startingBalanceCents: 1000 });
    addTransaction(context, childId, -400, note);
    await shareLedgerCsv(context, childId, en.ledger);
    return platform.files.sharedFiles[0];
  }

  it('keeps a formula as text and a negative amount as a number', async () => {
    const file = await shareWithdrawal('=2+3');

    expect(file?.text.split('\r\n')).toEqual([
      '\uFEFFDate,Type,Description,Amount,Balance',
      '2027-01-04,Deposit,Deposit,10.00,10.00',
      "2027-01-04,Withdrawal,'=2+3,-4.00,6.00",
    ]);
  });

  it.each([
    ['+1 toy', "'+1 toy"],
    ['-sale', "'-sale"],
    ['@shop', "'@shop"],
    ['1/2', "'1/2"],
    ['007', "'007"],
    ['2 comics', '2 comics'],
    ['おもちゃ 🎁', 'おもちゃ 🎁'],
    ['Pens, "gel"', '"Pens, ""gel"""'],
    ['Two\nlines', '"Two\nlines"'],
  ])('writes the note %j as %j', async (note, expectedCell) => {
    const file = await shareWithdrawal(note);

    expect(file?.text).toContain(`,Withdrawal,${expectedCell},-4.00,`);
  });

  it("keeps only the letters and digits of the child's name in the file name", async () => {
    const file = await shareWithdrawal('', 'Zoë / ゆき 🦊');

    expect(file?.fileName).toBe('centling-Zoë-ゆき-2027-01-04.csv');
  });
});
