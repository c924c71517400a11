import { getChore, setChoreArchived } from '@/services/chores';
import { getControl, launchChoreCalendar, pressButton } from '@test/appDriver';
import { addChild, addChore, createTestFamily } from '@test/builders';

it('restores an archived chore', async () => {
  const { platform, context } = await createTestFamily();
  addChild(context);
  const choreId = addChore(context);
  setChoreArchived(context, choreId, true);
  await launchChoreCalendar(platform);

  await pressButton('All chores');
  await pressButton('Restore Walk the dog');

  expect(getChore(context, choreId).archived).toBe(false);
});

it('lists an expired chore under Past', async () => {
  const { platform, context } = await createTestFamily();
  addChild(context);
  addChore(context, { startDate: '2026-12-01' });
  await launchChoreCalendar(platform);

  await pressButton('All chores');

  expect(getControl('heading', 'Past')).toBeOnTheScreen();
});
