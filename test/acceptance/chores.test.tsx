import { screen } from '@testing-library/react-native';

import { getClaim, listChildClaims } from '@/services/claims';

import {
  fillField,
  getControl,
  launchApp,
  openParentDashboard,
  pressButton,
  queryControl,
  selectTab,
} from '../appDriver';
import { addChild, addChore, addInvoice, createTestFamily } from '../builders';

it('check 4: pays a claimed and invoiced chore when the parent approves it', async () => {
  const { platform, context } = await createTestFamily();
  const childId = addChild(context, { startingBalanceCents: 1000 });
  addChore(context, { rewardCents: 250, assignmentMode: 'specific', assignees: [childId] });
  await launchApp(platform);

  await pressButton('Mia');
  await pressButton('Claim Walk the dog');
  await pressButton("I'll do it!");
  await selectTab('My Work');
  await pressButton("I'm done – send invoice");
  await pressButton('Send invoice');
  await pressButton('Switch');
  await openParentDashboard();
  await pressButton('Review Invoices');
  await pressButton('Approve Walk the dog for Mia');
  await pressButton('Back');
  await pressButton('Switch');
  await pressButton('Mia');
  await pressButton('Nice!');
  await selectTab('Money');

  expect(listChildClaims(context, childId)).toMatchObject([{ state: 'approved' }]);
  expect(getControl('button', 'Walk the dog, +$2.50')).toBeOnTheScreen();
  expect(screen.getByText('$12.50')).toBeOnTheScreen();
});

it('check 5: shows the reason for a rejected invoice, pays nothing and allows re-sending', async () => {
  const { platform, context } = await createTestFamily();
  const { claimId } = addInvoice(context, addChild(context, { startingBalanceCents: 1000 }));
  await launchApp(platform);

  await openParentDashboard();
  await pressButton('Review Invoices');
  await pressButton('Reject Walk the dog for Mia');
  await fillField('Reason', 'Beds not made');
  await pressButton('Reject invoice');
  await pressButton('Back');
  await pressButton('Switch');
  await pressButton('Mia');
  await selectTab('My Work');

  expect(screen.getByText('Beds not made')).toBeOnTheScreen();
  expect(screen.getByText('$10.00')).toBeOnTheScreen();

  await pressButton('Send again');
  await pressButton('Send invoice');

  expect(getControl('heading', 'Waiting for a parent')).toBeOnTheScreen();
  expect(getClaim(context, claimId).state).toBe('invoiced');
});

it('check 6: hides a chore with maxClaims 1 from a sibling once it is claimed', async () => {
  const { platform, context } = await createTestFamily();
  addChild(context);
  addChild(context, { name: 'Leo' });
  addChore(context, { maxClaims: 1 });
  await launchApp(platform);
  await pressButton('Leo');
  expect(getControl('button', 'Claim Walk the dog')).toBeOnTheScreen();

  await pressButton('Switch');
  await pressButton('Mia');
  await pressButton('Claim Walk the dog');
  await pressButton("I'll do it!");
  await pressButton('Switch');
  await pressButton('Leo');

  expect(queryControl('button', 'Claim Walk the dog')).toBeNull();
  expect(getControl('heading', 'No chores right now')).toBeOnTheScreen();
});
