import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { PhoneOptions, TestPhone } from '../harness/phone';
import { renderApp } from '../screens/render-app';
import { StubMap } from '../screens/stub-map';
import { community } from '../setup/community';

export const PHONE_OPTIONS: PhoneOptions = {
  os: Platform.OS === 'ios' ? 'ios' : 'android',
  MapView: StubMap,
};

/** Runs `step`, then the traffic and the renders that it causes. */
export const runStep = async <T>(step: () => T | Promise<T>): Promise<T> => {
  const result = await act(async () => {
    const stepResult = await step();
    await community.waitUntilIdle();
    return stepResult;
  });
  // An effect of that render can start a request.
  await act(community.waitUntilIdle);
  return result;
};

export const showPhone = async (phone: TestPhone) => {
  renderApp(phone.services);
  await act(community.waitUntilIdle);
};

/** The router is a singleton, so only one phone at a time has screens. The others keep running. */
export const switchToPhone = async (phone: TestPhone) => {
  screen.unmount();
  await showPhone(phone);
};

export const tapButton = (name: string | RegExp) =>
  runStep(() => fireEvent.press(screen.getByRole('button', { name })));

export const toggleSwitch = (name: string) =>
  runStep(() => fireEvent.press(screen.getByRole('switch', { name })));

export const submitPin = async (pin: string) => {
  for (const digit of pin) await tapButton(digit);
  await tapButton('Sign in');
};
