import { act, fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../../src/App';

/** Starts the real app on `platform`. Unmount the result and call again to relaunch. */
export async function launchApp(platform) {
  const app = render(<App platform={platform} />);
  await waitUntilRemoved('launch-screen');
  return app;
}

export async function waitUntilRemoved(testId) {
  await waitFor(() => expect(screen.queryAllByTestId(testId).length).toBe(0));
}

/** Waits for the control to appear and be enabled, then presses it. */
export async function pressTestId(testId) {
  await waitFor(() => expect(screen.getByTestId(testId)).toBeEnabled());
  await fireEventAsync.press(screen.getByTestId(testId));
}

export async function pressText(text) {
  await fireEventAsync.press(await screen.findByText(text));
}

/** Replaces a field's text, as a paste or the system keyboard does. */
export async function enterText(testId, text) {
  await fireEventAsync.changeText(await screen.findByTestId(testId), text);
}

/** Focuses a number field and presses the app's keypad once for each character. */
export async function typeOnKeypad(fieldId, characters) {
  await fireEventAsync(await screen.findByTestId(fieldId), 'pressIn');
  await fireEventAsync(screen.getByTestId(fieldId), 'focus');
  for (const character of characters) {
    await pressTestId(`key-${character}`);
  }
}

export async function selectPickerOption(testId, label) {
  await pressTestId(testId);
  const wheel = await screen.findByTestId('picker-wheel');
  const newIndex = wheel.props.items.findIndex(item => item.label === label);
  const newValue = wheel.props.items[newIndex].value;
  await fireEventAsync(wheel, 'change', { nativeEvent: { newIndex, newValue } });
  await pressTestId('picker-done');
}

/** Sends `appState`, such as 'background' or 'active', to the listeners that are not removed. */
export async function setAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const subscribedCalls = calls.filter(
    (_, callIndex) => results[callIndex].value.remove.mock.calls.length === 0,
  );
  await act(async () => subscribedCalls.forEach(([, listener]) => listener(appState)));
}
