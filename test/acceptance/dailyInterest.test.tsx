import { getControl, launchApp } from '../appDriver';
import { addChild, createTestFamily, listLedgerRows } from '../builders';

it('check 2: posts one day of interest when the app opens', async () => {
  const { platform, context, clock } = await createTestFamily();
  const childId = addChild(context, { startingBalanceCents: 100_000, annualRateBasisPoints: 3650 });
  clock.advanceDays(1);

  await launchApp(platform);

  expect(getControl('button', 'Mia')).toHaveAccessibleName('Mia, $1,001.00');
  expect(listLedgerRows(context, childId)).toEqual([
    ['2027-01-04', 'deposit', 100_000],
    ['2027-01-04', 'interest', 100],
  ]);
});
