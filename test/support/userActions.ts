import { act, configure, fireEvent, screen } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// Queries, syncs and timers update the app between a test's steps, as they do on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Waits for the enabled control with this accessible `name`, and presses it. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

/** Waits for the input with this `label`, and replaces its text. */
export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function setSwitch(name, value) {
  // Testing Library finds no role on Android's native switch.
  const control = await screen.findByLabelText(name);
  await act(async () => fireEvent(control, 'valueChange', value));
}
