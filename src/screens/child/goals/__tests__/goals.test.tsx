import { screen } from '@testing-library/react-native';

import { MAX_OPEN_GOALS } from '@/domain/goals';
import type { NewChild } from '@/domain/schemas/child';
import { createGoal, declinePurchase, getGoal, requestPurchase } from '@/services/goals';
import { fillField, getControl, launchChildHome, pressButton, queryControl } from '@test/appDriver';
import { addChild, addChore, buildMondayAllowance, createTestFamily } from '@test/builders';

/** Mia has 20.00 and saves for a kite. */
async function createFamilyWithGoal(priceCents: number, childOverrides?: Partial<NewChild>) {
  const { platform, context } = await createTestFamily();
  const childId = addChild(context, { startingBalanceCents: 2000, ...childOverrides });
  const goalId = createGoal(context, childId, { name: 'Kite', emoji: '🎁', priceCents });
  return { platform, context, childId, goalId };
}

describe('progress', () => {
  it('shows when allowance and interest reach the price', async () => {
    const { platform } = await createFamilyWithGoal(6000, {
      annualRateBasisPoints: 1000,
      ...buildMondayAllowance(500),
    });

    await launchChildHome(platform, 'Money');

    expect(screen.getByText('Ready in 8 weeks, on Mar 1, 2027')).toBeOnTheScreen();
  });

  it('counts the remaining amount in chores', async () => {
    const { platform, context } = await createFamilyWithGoal(5000);
    addChore(context, { rewardCents: 250 });

    await launchChildHome(platform, 'Money');

    expect(getControl('button', 'Kite')).toHaveAccessibleName('Kite, $30.00 to go · about 12 chores');
  });

  it('suggests chores when saving alone never reaches the price', async () => {
    const { platform } = await createFamilyWithGoal(5000);

    await launchChildHome(platform, 'Money');

    expect(screen.getByText('Every chore brings it closer')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('adds a goal', async () => {
    const { platform } = await createFamilyWithGoal(5000);
    await launchChildHome(platform, 'Money');

    await pressButton('Add a goal');
    await fillField("I'm saving for", 'Bike');
    await fillField('Price', '80');
    await pressButton('Save');

    expect(getControl('progressbar', 'Progress toward Bike')).toHaveAccessibilityValue({ now: 25 });
  });

  it('names the missing fields', async () => {
    const { platform } = await createFamilyWithGoal(5000);
    await launchChildHome(platform, 'Money');

    await pressButton('Add a goal');
    await pressButton('Save');

    expect(getControl('alert', 'Give your goal a name')).toBeOnTheScreen();
    expect(getControl('alert', 'Type an amount above zero')).toBeOnTheScreen();
  });

  it('offers no sixth goal', async () => {
    const { platform, context, childId } = await createFamilyWithGoal(5000);
    for (let goalCount = 1; goalCount < MAX_OPEN_GOALS; goalCount += 1) {
      createGoal(context, childId, { name: 'Book', emoji: '📚', priceCents: 5000 });
    }

    await launchChildHome(platform, 'Money');

    expect(queryControl('button', 'Add a goal')).not.toBeOnTheScreen();
  });

  it('changes the price', async () => {
    const { platform } = await createFamilyWithGoal(5000);
    await launchChildHome(platform, 'Money');

    await pressButton('Kite');
    await fillField('Price', '22,50');
    await pressButton('Save');

    expect(getControl('button', 'Kite')).toHaveAccessibleName('Kite, $2.50 to go');
  });

  it('removes an edited goal without asking to discard the edit', async () => {
    const { platform } = await createFamilyWithGoal(5000);
    await launchChildHome(platform, 'Money');
    await pressButton('Kite');
    await fillField('Price', '1');

    await pressButton('Remove goal');
    await pressButton('Remove it');

    expect(screen.getByText('What would you love to save for?')).toBeOnTheScreen();
  });

  it('warns that saving cancels a pending request', async () => {
    const { platform, context, goalId } = await createFamilyWithGoal(2000);
    requestPurchase(context, goalId);
    await launchChildHome(platform, 'Money');

    await pressButton('Kite');

    expect(screen.getByText(/you'll need to ask again/)).toBeOnTheScreen();
  });
});

describe('purchase request', () => {
  it('is not offered one cent short of the price', async () => {
    const { platform } = await createFamilyWithGoal(2001);

    await launchChildHome(platform, 'Money');

    expect(queryControl('button', 'Ask to buy Kite')).not.toBeOnTheScreen();
  });

  it('waits for a parent once sent', async () => {
    const { platform } = await createFamilyWithGoal(2000);
    await launchChildHome(platform, 'Money');

    await pressButton('Ask to buy Kite');

    expect(screen.getByText('Waiting for a parent to answer')).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    const { platform, context, goalId } = await createFamilyWithGoal(2000);
    requestPurchase(context, goalId);
    await launchChildHome(platform, 'Money');

    await pressButton('Keep saving instead');

    expect(getGoal(context, goalId).state).toBe('saving');
  });

  it("shows the parent's reason once declined", async () => {
    const { platform, context, goalId } = await createFamilyWithGoal(2000);
    requestPurchase(context, goalId);
    declinePurchase(context, goalId, 'Wait for spring');

    await launchChildHome(platform, 'Money');

    expect(screen.getByText('Not right now: “Wait for spring”')).toBeOnTheScreen();
  });
});
