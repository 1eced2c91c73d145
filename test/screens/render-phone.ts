import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { type ApiClient, createApiClient } from '@/api/client';
import type { SosEvent } from '@/api/types';
import type { PermissionStatus } from '@/platform/permissions';
import type { Platform } from '@/platform/platform';
import { createAppServices } from '@/services/app-services';
import { mergeEvents } from '@/stores/sos/transitions';

import { createFakePlatform, type PhoneOs } from '../../dev/fakes/platform';
import { createVirtualTime } from '../harness/virtual-time';
import { getPastTimestamp, OWN_POSITION, OWN_SESSION_ID } from './fixtures';
import { renderApp } from './render-app';
import { StubMap } from './stub-map';

// Screen tests have no server: the socket never opens, and a request stays pending by default.
jest.mock('@/api/client');
jest.mock('@/api/socket', () => ({ openSocket: () => () => undefined }));
jest.mock('expo-localization', () => ({ useCalendars: () => [{ uses24hourClock: true }] }));

interface PhoneOptions {
  /** Events whose alarm has been acknowledged. */
  events?: SosEvent[];
  /** Events that are sounding before the first render. */
  alarmEvents?: SosEvent[];
  fontScale?: number;
  isKeyboardVisible?: boolean;
  isSignedIn?: boolean;
  MapView?: Platform['MapView'];
  os?: PhoneOs;
  /** Handlers by method and path, such as "POST /sessions". */
  responses?: Record<string, () => Promise<unknown>>;
  url?: string;
}

const mockApiClient = (responses: PhoneOptions['responses']) => {
  const sendRequest = ({ method, path }: { method: string; path: string }) =>
    responses?.[`${method} ${path}`]?.() ?? new Promise(() => undefined);
  jest.mocked(createApiClient).mockReturnValue({
    requestJson: sendRequest,
    requestNoContent: sendRequest,
    onSessionEnded: () => () => undefined,
  } as ApiClient);
};

// The services use virtual time, since `renderRouter` discards Jest's pending timers.
let virtualTime = createVirtualTime();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

export const advanceTime = (durationMs: number) =>
  act(async () => {
    await virtualTime.advance(durationMs, flushPromises);
    jest.advanceTimersByTime(durationMs);
  });

/** Runs `update`, then the promises and renders that it causes. */
export const applyUpdate = async (update: () => void) => {
  act(update);
  await advanceTime(0);
};

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

export const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });

export const pressButton = async (name: string | RegExp) => {
  fireEvent.press(getButton(name));
  await advanceTime(0);
};

/** Renders the app on the real services and the fake platform: by default signed in and online. */
export const renderPhone = async ({
  events = [],
  alarmEvents = [],
  fontScale = 1,
  isKeyboardVisible = false,
  isSignedIn = true,
  MapView = StubMap,
  os = 'android',
  responses,
  url,
}: PhoneOptions = {}) => {
  jest.useFakeTimers();
  virtualTime = createVirtualTime();
  mockApiClient(responses);
  const keyboardState = {
    ...KeyboardController.state(),
    isVisible: isKeyboardVisible,
    height: 336,
  };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(keyboardState));
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

  const platform = createFakePlatform({ os, MapView, ...virtualTime });
  const services = createAppServices(platform, { apiUrl: 'http://localhost', appVersion: '1.2.3' });
  const { stores } = services;
  await flushPromises();

  if (isSignedIn) {
    stores.preferences.setState({ deviceLabel: 'Gate 2' });
    stores.session.setState({
      isSignedIn,
      sessionId: OWN_SESSION_ID,
      communityName: 'Acacia Ridge Estate',
    });
    stores.credentials.setState({ token: 'token' });
    services.serverClock.recordSync(getPastTimestamp(0));
    stores.connection.setState({ status: 'online', onDutyCount: 4 });
    stores.alarmHistory.setState({ acknowledgedSosIds: events.map(({ id }) => id) });
    stores.sos.setState((state) => mergeEvents(state, [...events, ...alarmEvents]));
    await flushPromises();
    platform.locationProvider.emitFix(OWN_POSITION);
  }

  const app = renderApp(services, url);
  await advanceTime(0);

  return {
    getPathname: () => app.getPathname(),
    platform,
    services,
    stores,
    receiveEvents: (...newEvents: SosEvent[]) =>
      applyUpdate(() => stores.sos.setState((state) => mergeEvents(state, newEvents))),
    goOffline: () => applyUpdate(() => stores.connection.setState({ status: 'offline' })),
    lockScreen: () =>
      applyUpdate(() => {
        platform.display.isLockScreenActive = true;
        platform.appLifecycle.setForeground(true);
      }),
    /** Changes permissions in the system settings, and returns to the app. */
    setPermissions: (...statuses: PermissionStatus[]) =>
      applyUpdate(() => {
        platform.appLifecycle.setForeground(false);
        statuses.forEach(platform.permissions.setStatus);
        platform.appLifecycle.setForeground(true);
      }),
  };
};

export const renderDetail = (event: SosEvent, options?: PhoneOptions) =>
  renderPhone({ events: [event], url: `/sos/${event.id}`, ...options });
