import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ProblemError } from '@/api/errors';
import type { Problem } from '@/api/types';

import {
  advanceTime,
  applyUpdate,
  getButton,
  pressButton,
  queryButton,
  renderPhone,
} from './render-phone';

const INVALID_PIN_MESSAGE = 'PIN not recognised or revoked';
const SESSION = { sessionId: 'session-1', token: 'token', communityName: 'Acacia Ridge Estate' };

const createRejection =
  (code: Problem['code'], retryAfterMs: number | null = null) =>
  () =>
    Promise.reject(new ProblemError({ code, status: 400, title: '', detail: '' }, retryAfterMs));

const renderSignIn = (handleSignIn: () => Promise<unknown> = () => new Promise(() => undefined)) =>
  renderPhone({ isSignedIn: false, responses: { 'POST /sessions': handleSignIn } });

const enterPin = async (digits: string) => {
  for (const digit of digits) await pressButton(digit);
};

const submitPin = async () => {
  await enterPin('048291');
  await pressButton('Sign in');
};

const renderLockedOut = async () => {
  const phone = await renderSignIn(createRejection('invalid_pin'));
  for (let attempt = 0; attempt < 5; attempt += 1) await submitPin();
  return phone;
};

const getPinBoxes = (enteredCount: number) =>
  screen.getByLabelText(`PIN, ${enteredCount} of 6 digits entered`);

describe('entering a PIN', () => {
  it.each(['', '48291'])('disables Sign in for "%s"', async (digits) => {
    await renderSignIn();
    await enterPin(digits);
    expect(getButton('Sign in')).toBeDisabled();
  });

  it('enables Sign in for six digits', async () => {
    await renderSignIn();
    await enterPin('482915');
    expect(getButton('Sign in')).toBeEnabled();
  });

  it('ignores a seventh digit', async () => {
    await renderSignIn();
    await enterPin('4829157');
    expect(getPinBoxes(6)).toHaveTextContent('482915');
  });

  it('deletes the last digit', async () => {
    await renderSignIn();
    await enterPin('482');
    await pressButton('Delete');
    expect(getPinBoxes(2)).toHaveTextContent('48');
  });

  it('plays a haptic for each key', async () => {
    const phone = await renderSignIn();
    await enterPin('48');
    expect(phone.platform.haptics.patternLog).toEqual(['keyPress', 'keyPress']);
  });
});

describe('the label field', () => {
  it('says who sees the label', async () => {
    await renderSignIn();
    expect(screen.getByText(/Other guards and the person you respond to see it/)).toBeVisible();
  });

  it('hides the keypad but not Sign in while the keyboard is open', async () => {
    await renderPhone({ isSignedIn: false, isKeyboardVisible: true });
    expect(queryButton('1')).toBeNull();
    expect(getButton('Sign in')).toBeVisible();
  });
});

describe('submitting', () => {
  it('is busy while the request is pending', async () => {
    await renderSignIn();
    await submitPin();
    expect(getButton('Signing in')).toBeBusy();
    expect(getButton('1')).toBeDisabled();
  });

  it('opens Duty home with the label', async () => {
    await renderSignIn(async () => SESSION);
    fireEvent.changeText(screen.getByLabelText('Guard label'), ' Gate 2 ');
    await submitPin();
    expect(screen.getByRole('heading', { name: 'Acacia Ridge Estate' })).toBeVisible();
    expect(screen.getByText('Gate 2')).toBeVisible();
  });

  it('opens the permission gate when a permission is missing', async () => {
    const phone = await renderSignIn(async () => SESSION);
    await phone.setPermissions({ id: 'battery', state: 'denied' });
    await submitPin();
    expect(phone.getPathname()).toBe('/permissions');
  });

  it('reports a wrong PIN and clears the boxes', async () => {
    await renderSignIn(createRejection('invalid_pin'));
    await submitPin();
    expect(screen.getByRole('alert')).toHaveTextContent(INVALID_PIN_MESSAGE);
    expect(getPinBoxes(0)).toBeVisible();
  });

  it('announces a wrong PIN', async () => {
    await renderSignIn(createRejection('invalid_pin'));
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await submitPin();
    expect(announce).toHaveBeenCalledWith(INVALID_PIN_MESSAGE);
  });

  it('reports a server error and keeps the digits', async () => {
    await renderSignIn(createRejection('unavailable'));
    await submitPin();
    expect(screen.getByText("Couldn't sign you in")).toBeVisible();
    expect(getPinBoxes(6)).toHaveTextContent('048291');
  });

  it('shows the wait of a rate limit and suggests another network', async () => {
    await renderSignIn(createRejection('rate_limited', 540_000));
    await submitPin();
    expect(
      screen.getByText('Try again in 9:00, or switch between Wi-Fi and mobile data.')
    ).toBeVisible();
  });

  it('keeps a message once the rate limit has no wait left', async () => {
    await renderSignIn(createRejection('rate_limited'));
    await submitPin();
    expect(screen.getByText('You can try again now.')).toBeVisible();
  });
});

describe('lockout', () => {
  it('disables the keypad and counts down', async () => {
    await renderLockedOut();
    await advanceTime(13_000);
    expect(screen.getByText('Try again in 0:47')).toBeVisible();
    expect(getButton('1')).toBeDisabled();
  });

  it('ends after 60 s', async () => {
    await renderLockedOut();
    await advanceTime(60_000);
    expect(getButton('1')).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('has priority over a lost connection', async () => {
    const phone = await renderLockedOut();
    await applyUpdate(() => phone.stores.signIn.setState({ isServerReachable: false }));
    expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts/);
  });
});

describe('other messages', () => {
  it('disables Sign in without a connection', async () => {
    const phone = await renderSignIn();
    await enterPin('482915');
    await applyUpdate(() => phone.stores.signIn.setState({ isServerReachable: false }));
    expect(screen.getByText('No connection')).toBeVisible();
    expect(getButton('Sign in')).toBeDisabled();
  });

  it.each([
    ['revoked', 'Your PIN was revoked by the admin.'],
    ['expired', 'You were signed out'],
  ] as const)('explains a session that ended as %s', async (endReason, expectedMessage) => {
    const phone = await renderSignIn();
    await applyUpdate(() => phone.stores.session.setState({ endReason }));
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});
