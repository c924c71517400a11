import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from '../useAnnouncement';

const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => {
  announceMessage.mockClear();
});

it('announces each new message once', () => {
  const { rerender } = renderHook(useAnnouncement, { initialProps: 'Enter a name' });

  rerender('Enter a name');
  rerender('Enter an amount');

  expect(announceMessage.mock.calls).toEqual([['Enter a name'], ['Enter an amount']]);
});

it('announces nothing without a message', () => {
  renderHook(() => useAnnouncement(undefined));

  expect(announceMessage).not.toHaveBeenCalled();
});
