import { screen } from '@testing-library/react-native';

import { deleteChild } from '@/services/children';
import { claimChore, listChildClaims } from '@/services/claims';
import { changeAppState, getControl, launchChildHome, pressButton, selectOption } from '@test/appDriver';
import { addChild, addChore, createTestFamily } from '@test/builders';

describe('with eight daily chores and three children', () => {
  async function openDailyChores() {
    const { platform, context } = await createTestFamily();
    ['Mia', 'Leo', 'Zoe'].forEach((name) => addChild(context, { name }));
    for (let index = 0; index < 8; index += 1) {
      addChore(context, { title: `Chore ${index}`, recurrence: 'daily', startDate: '2026-12-01' });
    }
    await launchChildHome(platform);
  }

  it("lists all of today's chores first", async () => {
    await openDailyChores();

    const firstButtons = screen.getAllByRole('button', { name: /^Claim/ }).slice(0, 8);

    expect(firstButtons).toHaveLength(8);
    firstButtons.forEach((button) => expect(button).toHaveAccessibleName(/, Today$/));
  });

  it('collapses the overdue chores', async () => {
    await openDailyChores();

    expect(getControl('button', /^See all 8, Overdue/)).toBeOnTheScreen();
  });
});

it('shows three upcoming chores until See all is pressed', async () => {
  const { platform, context } = await createTestFamily();
  addChild(context);
  ['Sweep', 'Mop', 'Dust', 'Rake'].forEach((title) => addChore(context, { title, startDate: '2027-01-05' }));
  await launchChildHome(platform);
  expect(screen.getAllByRole('button', { name: /^Claim/ })).toHaveLength(3);

  await pressButton('See all 4');

  expect(screen.getAllByRole('button', { name: /^Claim/ })).toHaveLength(4);
});

it('shows the description before a chore is claimed', async () => {
  const { platform, context } = await createTestFamily();
  addChild(context);
  addChore(context, { description: 'Once around the park.' });
  await launchChildHome(platform);

  await pressButton('Claim Walk the dog');

  expect(screen.getByText('Once around the park.')).toBeOnTheScreen();
});

it('claims the chosen day of a repeating chore', async () => {
  const { platform, context } = await createTestFamily();
  const childId = addChild(context);
  addChore(context, { recurrence: 'daily' });
  await launchChildHome(platform);

  await pressButton('Claim Walk the dog, Tomorrow');
  await selectOption('Thu, Jan 7');
  await pressButton("I'll do it!");

  expect(listChildClaims(context, childId)).toMatchObject([{ occurrenceDate: '2027-01-07' }]);
});

it('refuses a claim when maxClaims was reached after the sheet opened', async () => {
  const { platform, context } = await createTestFamily();
  addChild(context);
  const leoId = addChild(context, { name: 'Leo' });
  const choreId = addChore(context);
  await launchChildHome(platform);
  await pressButton('Claim Walk the dog');
  claimChore(context, leoId, { choreId, occurrenceDate: '2027-01-04' });

  await pressButton("I'll do it!");

  expect(getControl('alert', 'Someone else got there first')).toBeOnTheScreen();
});

it('shows a chore as overdue when the app returns the next day', async () => {
  const { platform, context, clock } = await createTestFamily();
  addChild(context);
  addChore(context);
  await launchChildHome(platform);

  clock.advanceDays(1);
  await changeAppState('active');

  expect(getControl('heading', /^Overdue/)).toBeOnTheScreen();
  expect(getControl('button', 'Claim Walk the dog, Yesterday')).toBeOnTheScreen();
});

it("does not offer a deleted sibling's chore", async () => {
  const { platform, context } = await createTestFamily();
  addChild(context);
  const leoId = addChild(context, { name: 'Leo' });
  addChore(context, { assignmentMode: 'specific', assignees: [leoId] });
  deleteChild(context, leoId);

  await launchChildHome(platform);

  expect(getControl('heading', 'No chores right now')).toBeOnTheScreen();
});
