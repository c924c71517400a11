import { getControl, getVisibleText, openScenario, pressButton, selectTab } from '../actions';
import { dragSlider } from '../dragSlider';
import { expect, test } from '../fixtures';

test('the projection follows the slider and a drag on the chart', async ({ page, checkAccessibility }) => {
  await openScenario(page, 'first-day');
  await pressButton(page, 'Mia');
  await selectTab(page, 'Grow');
  await checkAccessibility();

  await dragSlider(page, 1);
  await expect(getVisibleText(page, 'In 10 years: $16.49')).toBeVisible();

  const chart = getControl(page, 'img', /^Growth chart/);
  await chart.hover();
  await page.mouse.down();
  await expect(getVisibleText(page, /^On .*, 2031$/)).toBeVisible();
  const { x, y, height } = (await chart.boundingBox())!;
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await expect(getVisibleText(page, 'On Jan 9, 2027')).toBeVisible();

  await page.mouse.up();
  await expect(getVisibleText(page, 'In 10 years: $16.49')).toBeVisible();
});

test('a child sees new earnings and reads the interest explainer', async ({ page, checkAccessibility }) => {
  await openScenario(page);
  await pressButton(page, 'Leo');
  await expect(getControl(page, 'group', 'Fold laundry, +$2.00')).toBeVisible();
  await checkAccessibility();
  await pressButton(page, 'Nice!');

  await selectTab(page, 'Grow');
  await pressButton(page, /How does interest work/);
  for (const title of ['Your money grows!', 'The extra grows too!', 'Wait, and it doubles!', 'Spend or save?']) {
    await expect(getControl(page, 'heading', title)).toBeVisible();
    await checkAccessibility();
    await pressButton(page, /^(Next|Got it!)$/);
  }

  await expect(getControl(page, 'tab', 'Grow')).toBeVisible();
});
