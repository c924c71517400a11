import type { Page } from '@playwright/test';

/** Drags the Grow tab's slider to `share` of its track, from 0 to 1. */
export async function dragSlider(page: Page, share: number) {
  const slider = page.getByRole('slider');
  const width = await slider.evaluate((element) => element.clientWidth);
  const trackY = 20;
  await slider.dragTo(slider, {
    sourcePosition: { x: width / 2, y: trackY },
    targetPosition: { x: 1 + share * (width - 2), y: trackY },
  });
}
