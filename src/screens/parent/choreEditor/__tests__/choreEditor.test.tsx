import { fireEvent, screen } from '@testing-library/react-native';

import { getChore, listChores, setChoreArchived } from '@/services/chores';
import {
  fillField,
  getControl,
  launchChoreCalendar,
  pressButton,
  pressControl,
  queryControl,
  selectOption,
  waitUntilIdle,
} from '@test/appDriver';
import { addChild, addClaim, createTestFamily } from '@test/builders';

describe('new chore', () => {
  async function openNewChore() {
    const { platform, context } = await createTestFamily();
    const miaId = addChild(context);
    const leoId = addChild(context, { name: 'Leo' });
    await launchChoreCalendar(platform);
    await pressButton('New chore');
    return { context, miaId, leoId };
  }

  async function enterDailyRotation() {
    await selectOption('Make your bed');
    fireEvent(getControl('switch', 'Take turns'), 'valueChange', true);
    await waitUntilIdle();
  }

  it('saves with only a title and a reward', async () => {
    await openNewChore();

    await fillField('Title', 'Brush the cat');
    await fillField('Reward', '3,75');
    await pressButton('Save');

    expect(getControl('button', 'Brush the cat, Any child, $3.75')).toBeOnTheScreen();
  });

  it('gives each child a spot in a personal suggestion', async () => {
    const { context } = await openNewChore();

    await selectOption('Make your bed');
    await pressButton('Save');

    expect(listChores(context)).toMatchObject([{ maxClaims: 2 }]);
  });

  it('turns on rotation when its label is pressed', async () => {
    await openNewChore();
    await selectOption('Daily');

    fireEvent.press(screen.getByText('Take turns'));
    await waitUntilIdle();

    expect(getControl('switch', 'Take turns')).toBeChecked();
  });

  it.each([
    { label: 'Title', text: ' ', message: 'Give the chore a title' },
    { label: 'Reward', text: '0', message: 'Type an amount above zero' },
    { label: 'Reward', text: '10000', message: 'A reward must be under 10,000' },
  ])('refuses "$text" in $label', async ({ label, text, message }) => {
    await openNewChore();
    await selectOption('Make your bed');

    await fillField(label, text);
    await pressButton('Save');

    expect(getControl('alert', message)).toBeOnTheScreen();
  });

  it('refuses a weekly chore with no weekday', async () => {
    await openNewChore();
    await selectOption('Make your bed');

    await selectOption('Weekly');
    await pressControl('checkbox', 'Monday');
    await pressButton('Save');

    expect(getControl('alert', 'Choose at least one day')).toBeOnTheScreen();
  });

  it('moves the default weekday with the start date', async () => {
    await openNewChore();
    await selectOption('Weekly');

    await pressButton('Starts');
    await selectOption('Thursday, January 7');

    expect(screen.getByRole('checkbox', { name: /day$/, checked: true })).toHaveAccessibleName('Thursday');
  });

  it('warns about a date that is too old to claim', async () => {
    await openNewChore();

    await pressButton('Date');
    await pressButton('Previous month');
    await selectOption('Thursday, December 31');

    expect(screen.getByText(/nobody can claim the chore now/)).toBeOnTheScreen();
  });

  it('replaces one suggestion with another without asking', async () => {
    await openNewChore();

    await selectOption('Make your bed');
    await selectOption('Walk the dog');

    expect(screen.getByLabelText('Reward')).toHaveDisplayValue('1.50');
  });

  it.each([
    { answer: 'Keep mine', expectedTitle: 'Brush the cat' },
    { answer: 'Use this idea', expectedTitle: 'Make your bed' },
  ])(
    'has the title "$expectedTitle" after "$answer" for a suggestion over typed text',
    async ({ answer, expectedTitle }) => {
      await openNewChore();
      await fillField('Title', 'Brush the cat');

      await selectOption('Make your bed');
      await pressButton(answer);

      expect(screen.getByLabelText('Title')).toHaveDisplayValue(expectedTitle);
    },
  );

  it('says that two children with one spot compete for it', async () => {
    await openNewChore();
    await selectOption('Make your bed');

    await pressControl('checkbox', 'Mia');
    await pressControl('checkbox', 'Leo');
    await pressButton('Decrease Spots each time');

    expect(screen.getByText(/^Every day, Mia or Leo can earn \$0\.25, whoever claims it first\./)).toBeOnTheScreen();
  });

  it('says that two children with two spots each earn the reward', async () => {
    await openNewChore();
    await selectOption('Make your bed');

    await pressControl('checkbox', 'Mia');
    await pressControl('checkbox', 'Leo');
    await pressButton('Increase Spots each time');

    expect(screen.getByText('Every day, Mia and Leo can each earn $0.25.')).toBeOnTheScreen();
  });

  it('saves a rotation of every child', async () => {
    const { context, miaId, leoId } = await openNewChore();
    await enterDailyRotation();

    await pressButton('Save');

    expect(listChores(context)).toMatchObject([{ assignmentMode: 'rotation', assignees: [miaId, leoId] }]);
  });

  it('opens a rotation to all of its children when it changes to Once', async () => {
    const { context, miaId, leoId } = await openNewChore();
    await enterDailyRotation();

    await selectOption('Once');
    await pressButton('Save');

    expect(listChores(context)).toMatchObject([{ assignmentMode: 'specific', assignees: [miaId, leoId] }]);
  });

  it('saves a rotation with one child as an assignment to that child', async () => {
    const { context, miaId } = await openNewChore();
    await enterDailyRotation();

    await pressControl('checkbox', 'Leo');
    await pressButton('Save');

    expect(listChores(context)).toMatchObject([{ assignmentMode: 'specific', assignees: [miaId] }]);
  });
});

describe('existing chore', () => {
  async function openExistingChore({ archived } = { archived: false }) {
    const { platform, context } = await createTestFamily();
    const { choreId } = addClaim(context, addChild(context));
    setChoreArchived(context, choreId, archived);
    await launchChoreCalendar(platform);
    await pressButton('Walk the dog');
    await pressButton('Edit chore');
    return { context, choreId };
  }

  it('shows a saved change in the calendar', async () => {
    await openExistingChore();

    await fillField('Reward', '4');
    await pressButton('Save');

    expect(getControl('button', 'Walk the dog, Mia · Claimed, $4.00')).toBeOnTheScreen();
  });

  it('archives an unchanged chore without asking', async () => {
    const { context, choreId } = await openExistingChore();

    await pressButton('Archive chore');

    expect(getChore(context, choreId).archived).toBe(true);
    expect(getControl('heading', 'Chores')).toBeOnTheScreen();
  });

  it('archives an edited chore and closes after one confirmation', async () => {
    const { context, choreId } = await openExistingChore();
    await fillField('Reward', '4');

    await pressButton('Archive chore');
    await pressButton('Archive');

    expect(getChore(context, choreId)).toMatchObject({ archived: true, rewardCents: 250 });
    expect(getControl('heading', 'Chores')).toBeOnTheScreen();
  });

  it('changes nothing when the archive confirmation is dismissed', async () => {
    const { context, choreId } = await openExistingChore();
    await fillField('Reward', '4');

    await pressButton('Archive chore');
    await pressButton('Keep editing');

    expect(getChore(context, choreId).archived).toBe(false);
    expect(screen.getByLabelText('Reward')).toHaveDisplayValue('4');
  });

  it('keeps unsaved changes when the chore is restored', async () => {
    await openExistingChore({ archived: true });
    await fillField('Reward', '4');

    await pressButton('Restore chore');

    expect(queryControl('button', 'Restore chore')).toBeNull();
    expect(screen.getByLabelText('Reward')).toHaveDisplayValue('4');
  });
});
