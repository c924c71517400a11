import { screen, within } from '@testing-library/react-native';

import { deleteChild } from '@/services/children';
import { updateChore } from '@/services/chores';
import { claimChore } from '@/services/claims';
import { updateFamilySettings } from '@/services/family';
import { getControl, launchChoreCalendar, pressButton, queryControl, selectOption } from '@test/appDriver';
import { addChild, addChore, addClaim, addInvoice, createTestFamily } from '@test/builders';

describe('month grid with weeks from Monday', () => {
  async function openAugustCalendar() {
    const { platform, context } = await createTestFamily({ now: new Date('2027-08-10T12:00:00') });
    addChild(context);
    updateFamilySettings(context, { weekStart: 1 });
    await launchChoreCalendar(platform);
  }

  function getSeventhCellDay() {
    return within(screen.getAllByTestId('calendar-cell')[6]!).getByRole('radio');
  }

  it('puts 1 August in column seven of the calendar', async () => {
    await openAugustCalendar();

    expect(getSeventhCellDay()).toHaveAccessibleName('Sunday, August 1');
  });

  it('puts 1 August in column seven of the date picker', async () => {
    await openAugustCalendar();

    await pressButton('New chore');
    await pressButton('Date');

    expect(getSeventhCellDay()).toHaveAccessibleName('Sunday, August 1');
  });
});

describe('day list', () => {
  it('shows a Monday chore today and a week later, late on a Monday evening', async () => {
    const { platform, context, clock } = await createTestFamily();
    addChild(context);
    addChore(context, { recurrence: 'weekly', weekdays: [1] });
    clock.setNow(new Date('2027-01-11T20:30:00'));

    await launchChoreCalendar(platform);

    expect(getControl('radio', 'Monday, January 11, Today, 1 chore')).toBeChecked();
    expect(getControl('radio', 'Monday, January 18, 1 chore')).toBeOnTheScreen();
  });

  it('names the children in each claim state, and counts the remaining spots', async () => {
    const { platform, context } = await createTestFamily();
    const { choreId } = addClaim(context, addChild(context), { maxClaims: 3 });
    claimChore(context, addChild(context, { name: 'Leo' }), { choreId, occurrenceDate: '2027-01-04' });

    await launchChoreCalendar(platform);

    expect(screen.getByText(/^(Mia and Leo|Leo and Mia) · Claimed\sAny child · 1 spot left$/)).toBeOnTheScreen();
  });

  it('names a child once after a chore with two of their claims stops repeating', async () => {
    const { platform, context } = await createTestFamily();
    const childId = addChild(context);
    const { choreId } = addClaim(context, childId, { recurrence: 'daily' });
    claimChore(context, childId, { choreId, occurrenceDate: '2027-01-05' });
    updateChore(context, choreId, { recurrence: 'none' });

    await launchChoreCalendar(platform);

    expect(screen.getByText('Mia · Claimed')).toBeOnTheScreen();
  });

  it('abbreviates more than three names', async () => {
    const { platform, context } = await createTestFamily();
    const assignees = ['Mia', 'Leo', 'Zoe', 'Bo'].map((name) => addChild(context, { name }));
    addChore(context, { assignmentMode: 'specific', assignees });

    await launchChoreCalendar(platform);

    expect(screen.getByText('Mia, Leo or 2 others · Not claimed')).toBeOnTheScreen();
  });

  it('shows the invoiced amount after the reward is edited', async () => {
    const { platform, context } = await createTestFamily();
    updateChore(context, addInvoice(context, addChild(context)).choreId, { rewardCents: 100 });

    await launchChoreCalendar(platform);

    expect(getControl('button', 'Walk the dog, Mia · Invoice sent, $2.50')).toBeOnTheScreen();
  });

  it('prefills the editor from a suggestion while the family has no chores', async () => {
    const { platform, context } = await createTestFamily();
    addChild(context);
    await launchChoreCalendar(platform);

    await pressButton('Make your bed');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Make your bed');
  });

  it('omits the suggestions from an empty day once the family has a chore', async () => {
    const { platform, context } = await createTestFamily();
    addChild(context);
    addChore(context);
    await launchChoreCalendar(platform);

    await selectOption('Tuesday, January 5');

    expect(getControl('button', 'Post a chore')).toBeOnTheScreen();
    expect(queryControl('button', 'Make your bed')).toBeNull();
  });

  it('flags a chore whose only assignee was deleted', async () => {
    const { platform, context } = await createTestFamily();
    addChild(context);
    const leoId = addChild(context, { name: 'Leo' });
    addInvoice(context, leoId, { assignmentMode: 'specific', assignees: [leoId] });
    deleteChild(context, leoId);

    await launchChoreCalendar(platform);

    expect(getControl('button', 'Walk the dog, No child assigned')).toBeOnTheScreen();
    expect(getControl('button', 'Choose a child')).toBeOnTheScreen();
  });

  it('does not ask for an assignee for an expired chore', async () => {
    const { platform, context } = await createTestFamily();
    addChild(context);
    const leoId = addChild(context, { name: 'Leo' });
    addChore(context, { assignmentMode: 'specific', assignees: [leoId], startDate: '2026-12-01' });
    deleteChild(context, leoId);

    await launchChoreCalendar(platform);

    expect(queryControl('button', 'Choose a child')).toBeNull();
  });
});
