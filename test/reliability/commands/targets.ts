import fc from 'fast-check';

import type { Model } from '../model/state';

/** Represents a row that was deleted while a screen still showed it. */
export const MISSING_ID = 'missing-id';

/** Commands are generated before any row exists, so each carries a selector that finds its target when it runs. */
export interface Selector {
  scope: 'eligible' | 'any' | 'missing';
  index: number;
}

export const selectorArbitrary: fc.Arbitrary<Selector> = fc.record({
  scope: fc.oneof(
    { weight: 15, arbitrary: fc.constant('eligible') },
    { weight: 5, arbitrary: fc.constant('any') },
    { weight: 1, arbitrary: fc.constant('missing') },
  ),
  index: fc.noBias(fc.nat(9999)),
});

export function selectItem<Item>(
  items: Item[],
  selector: Selector,
  isEligible: (item: Item) => boolean = () => true,
): Item | undefined {
  const candidates = selector.scope === 'eligible' ? items.filter(isEligible) : items;
  return candidates[selector.index % candidates.length];
}

export function selectId<Row extends { id: string }>(
  rows: Row[],
  selector: Selector,
  isEligible?: (row: Row) => boolean,
): string | undefined {
  return selector.scope === 'missing' ? MISSING_ID : selectItem(rows, selector, isEligible)?.id;
}

export function selectChildId(model: Model, selector: Selector): string | undefined {
  return selectId(model.children, selector);
}

export function selectChoreId(model: Model, selector: Selector): string | undefined {
  return selectId(model.chores, selector);
}

export function selectNoTarget(): null {
  return null;
}
