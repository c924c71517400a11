import { i18n } from '..';
import { formatList, joinDetails } from '../formatList';

describe('formatList', () => {
  it.each([
    [[], ''],
    [['Mia'], 'Mia'],
    [['Mia', 'Leo'], 'Mia and Leo'],
    [['Mia', 'Leo', 'Zoe'], 'Mia, Leo and Zoe'],
  ])('formats %j as %j', (items, expected) => {
    expect(formatList(items, 'and', i18n.t)).toBe(expected);
  });
});

describe('joinDetails', () => {
  it('omits absent and empty parts', () => {
    expect(joinDetails(null, 'Chore', '', false, 'Today')).toBe('Chore · Today');
  });
});
