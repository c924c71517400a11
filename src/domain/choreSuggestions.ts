import type { Chore } from './types';

export type ChoreSuggestion = Pick<
  Chore,
  'title' | 'description' | 'emoji' | 'rewardCents' | 'recurrence' | 'maxClaims'
>;

/** Each `key` names the suggestion's translated title and description. `isPerChild` gives each child a spot. */
export const CHORE_SUGGESTIONS = [
  { key: 'makeBed', emoji: '🛏️', rewardCents: 25, recurrence: 'daily', isPerChild: true },
  { key: 'loadDishwasher', emoji: '🍽️', rewardCents: 100, recurrence: 'daily' },
  { key: 'walkDog', emoji: '🐕', rewardCents: 150, recurrence: 'daily' },
  { key: 'tidyToys', emoji: '🧸', rewardCents: 50, recurrence: 'daily', isPerChild: true },
  { key: 'takeOutTrash', emoji: '🗑️', rewardCents: 100, recurrence: 'weekly' },
  { key: 'waterPlants', emoji: '🌱', rewardCents: 100, recurrence: 'weekly' },
  { key: 'foldLaundry', emoji: '🧺', rewardCents: 200, recurrence: 'weekly' },
  { key: 'vacuum', emoji: '🧹', rewardCents: 300, recurrence: 'weekly' },
  { key: 'setTable', emoji: '🍴', rewardCents: 50, recurrence: 'daily' },
  { key: 'feedPet', emoji: '🐟', rewardCents: 50, recurrence: 'daily' },
  { key: 'sortRecycling', emoji: '♻️', rewardCents: 100, recurrence: 'weekly' },
  { key: 'matchSocks', emoji: '🧦', rewardCents: 50, recurrence: 'weekly' },
  { key: 'wipeCounters', emoji: '🧽', rewardCents: 50, recurrence: 'daily' },
  { key: 'cleanBathroom', emoji: '🛁', rewardCents: 400, recurrence: 'weekly' },
  { key: 'helpCook', emoji: '🍳', rewardCents: 200, recurrence: 'weekly' },
  { key: 'unpackGroceries', emoji: '🛒', rewardCents: 100, recurrence: 'weekly' },
  { key: 'mowLawn', emoji: '🌿', rewardCents: 800, recurrence: 'biweekly' },
  { key: 'washCar', emoji: '🚗', rewardCents: 500, recurrence: 'monthly' },
  { key: 'rakeLeaves', emoji: '🍂', rewardCents: 400, recurrence: 'none' },
  { key: 'shovelSnow', emoji: '❄️', rewardCents: 500, recurrence: 'none' },
] as const;
