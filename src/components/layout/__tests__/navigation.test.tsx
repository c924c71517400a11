import { createNavigationContainerRef, NavigationContainer, StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TextField } from '@/components/ui/TextField';
import { i18n } from '@/i18n';
import { getControl, waitUntilIdle } from '@test/appDriver';

import { BottomSheet } from '../BottomSheet';
import { Header } from '../Header';
import { SheetHeader } from '../SheetHeader';

const Stack = createNativeStackNavigator();

/** Renders `element` as the last of three routes. */
function renderRoute(element: ReactElement) {
  const navigationRef = createNavigationContainerRef();
  const routes = [{ name: 'First' }, { name: 'Second' }];

  render(
    <I18nextProvider i18n={i18n}>
      <NavigationContainer ref={navigationRef} initialState={{ routes }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="First">{() => null}</Stack.Screen>
          <Stack.Screen name="Second">{() => null}</Stack.Screen>
          <Stack.Screen name="Third">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </I18nextProvider>,
  );
  act(() => navigationRef.dispatch(StackActions.push('Third')));
  return navigationRef;
}

/** Both presses arrive before the next render. */
async function pressButtonTwice(name: string) {
  const button = getControl('button', name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitUntilIdle();
}

/** Returns a function that calls the newest subscription, as Android's back button does. */
function mockAndroidBackButton() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  return () => {
    const handlers = addEventListener.mock.calls.map(([, handler]) => handler as () => boolean);
    act(() => void handlers.at(-1)?.());
  };
}

describe('a double tap', () => {
  it('on Back removes one route', async () => {
    const navigationRef = renderRoute(<Header />);

    await pressButtonTwice('Back');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Second');
  });

  it("on a sheet's Close removes one route", async () => {
    const navigationRef = renderRoute(<BottomSheet header={<SheetHeader title="Deposit" />}>{null}</BottomSheet>);

    await pressButtonTwice('Close');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Second');
  });
});

it('dismisses the keyboard when a route covers a text field', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  const navigationRef = renderRoute(<TextField label="Name" />);

  act(() => navigationRef.dispatch(StackActions.push('First')));

  expect(dismissKeyboard).toHaveBeenCalled();
});

describe("Android's back button", () => {
  afterEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('cancels an open dialog', () => {
    const pressBackButton = mockAndroidBackButton();
    const onCancel = jest.fn();
    renderRoute(
      <ConfirmDialog
        icon="trash"
        title="Remove?"
        message="This is final."
        confirmLabel="Remove"
        onConfirm={jest.fn()}
        onCancel={onCancel}
      />,
    );

    pressBackButton();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
