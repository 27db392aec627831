import { screen, userEvent } from '@testing-library/react-native';
import type { Role } from 'react-native';
import { advanceTime } from './render-app';

/** Presses the control with that role and accessible name, and waits for the app to settle. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
