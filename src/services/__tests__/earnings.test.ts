import { addChild, addInvoice, addTransaction, buildMondayAllowance, createTestFamily } from '@test/builders';
import type { FakeClock } from '@test/fakes/clock';

import { approveInvoice } from '../claims';
import type { ServiceContext } from '../context';
import { recordChildVisit } from '../earnings';
import { voidTransaction } from '../ledger';

let context: ServiceContext;
let clock: FakeClock;

beforeEach(async () => {
  ({ context, clock } = await createTestFamily());
});

describe('the earnings summary', () => {
  it('does not appear for the starting balance or interest alone', () => {
    const childId = addChild(context, { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 });
    clock.advanceDays(2);

    expect(recordChildVisit(context, childId)).toBeNull();
  });

  it('totals each source, with interest last', () => {
    const childId = addChild(context, { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 });
    approveInvoice(context, addInvoice(context, childId, { title: 'Dishes', rewardCents: 250 }).claimId);
    clock.advanceDays(1);

    expect(recordChildVisit(context, childId)).toMatchObject({
      totalCents: 350,
      sources: [
        { type: 'chore_payment', amountCents: 250, note: 'Dishes' },
        { type: 'interest', amountCents: 100 },
      ],
    });
  });

  it('appears once', () => {
    const childId = addChild(context, buildMondayAllowance(300));
    clock.advanceDays(14);

    expect(recordChildVisit(context, childId)?.totalCents).toBe(600);
    expect(recordChildVisit(context, childId)).toBeNull();
  });

  it('ignores a voided deposit', () => {
    const childId = addChild(context);
    voidTransaction(context, addTransaction(context, childId, 400));

    expect(recordChildVisit(context, childId)).toBeNull();
  });
});
