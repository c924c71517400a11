import type { TFunction } from 'i18next';

/** `Mia, Leo and Zoe`. Hermes lacks `Intl.ListFormat`. */
export function formatList(items: string[], conjunction: 'and' | 'or', t: TFunction): string {
  if (items.length < 2) {
    return items.join('');
  }
  return t(`common.list.${conjunction}`, { leading: items.slice(0, -1).join(', '), last: items.at(-1) });
}

/** `Chore · Today`. Absent and empty parts are omitted. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
