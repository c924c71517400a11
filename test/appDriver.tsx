import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, DeviceEventEmitter, Platform as NativePlatform } from 'react-native';

import { App } from '@/App';
import type { Platform } from '@/platform/types';

import { TEST_PIN } from './builders';
import { createNamePattern } from './createNamePattern';
import type { TestPlatform } from './fakes/platform';

/** Longer than any transition, count-up or double-tap guard in the app. */
const SETTLE_DURATION_MS = 600;
const SETTLE_STEP_COUNT = 6;

/** Advances Jest's fake timers. The platform's clock moves only through `platform.clock`. */
export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** React flushes effects at the end of each `act`, so a chain of timers and effects needs several steps. */
export async function waitUntilIdle() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await advanceTimers(SETTLE_DURATION_MS / SETTLE_STEP_COUNT);
  }
}

/** Moves the platform's clock, and waits for the app's next check of it. */
export async function advanceClock({ clock }: TestPlatform, durationMs: number) {
  clock.advanceMs(durationMs);
  await advanceTimers(1000);
  await waitUntilIdle();
}

/** Renders the whole app on `platform`, and waits for its launch tasks. */
export async function launchApp(platform: Platform) {
  render(<App platform={platform} />);
  await waitUntilIdle();
}

export async function restartApp(platform: Platform) {
  screen.unmount();
  await launchApp(platform);
}

export async function changeAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  act(() => activeCalls.forEach(([, listener]) => listener(state)));
  await waitUntilIdle();
}

export async function leaveAndReopenApp() {
  await changeAppState('background');
  await changeAppState('active');
}

/** Returns the last match, because a sheet follows the screen beneath it in the tree. */
export function getControl(role: string, name: string | RegExp) {
  return screen.getAllByRole(role, { name: createNamePattern(name) }).at(-1)!;
}

export function queryControl(role: string, name: string | RegExp) {
  return screen.queryByRole(role, { name: createNamePattern(name) });
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(getControl(role, name));
  await waitUntilIdle();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Uses the system back button on Android, and the header's on iOS. */
export async function navigateBack() {
  if (NativePlatform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await waitUntilIdle();
  } else {
    await pressButton('Back');
  }
}

export function selectTab(name: string) {
  return pressControl('tab', name);
}

export function selectOption(name: string | RegExp) {
  return pressControl('radio', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
}

export async function enterPin(pin = TEST_PIN) {
  for (const digit of pin) {
    await pressButton(digit);
  }
}

export async function createPin(pin = TEST_PIN) {
  await enterPin(pin);
  await pressButton('Continue');
  await enterPin(pin);
}

/** Launches the app and opens Mia's profile, on the Chores tab unless `tabName` is given. */
export async function launchChildHome(platform: Platform, tabName?: string) {
  await launchApp(platform);
  await pressButton('Mia');
  if (tabName) {
    await selectTab(tabName);
  }
}

/** Starts from Profile Picker. */
export async function openParentDashboard() {
  await pressButton('Parent');
  await enterPin();
}

export async function launchChoreCalendar(platform: Platform) {
  await launchApp(platform);
  await openParentDashboard();
  await pressButton('Chores');
}

/** Starts from Profile Picker. */
export async function openSettings() {
  await openParentDashboard();
  await pressButton('Settings');
}

/** Starts from a PIN prompt. */
export async function enterWrongPins(attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await enterPin('0000');
  }
}
