import { hasProblemCode } from '@/api/errors';
import { deleteSession } from '@/api/sessions';
import { credentialsSchema, type CredentialsState } from '@/stores/credentials';
import { onFieldChange } from '@/stores/on-field-change';
import { decodeStoredValue, encodeStoredValue } from '@/stores/persistence/stored-value';

import type { ServiceContext } from '../context';
import { createRequestTask } from '../tasks/request-task';
import { createRetryingTask } from '../tasks/retrying-task';
import { endSession, showOffDutyNotice } from './session-lifecycle';

const CREDENTIALS_KEY = 'credentials';

/** Keeps the tokens in secure storage, and ends signed-out sessions on the server. */
export const startCredentialSync = (context: ServiceContext): void => {
  const { platform, stores } = context;
  let isLoaded = false;

  /** The guard may have signed out or in while secure storage was unreadable. */
  const mergeStoredCredentials = (stored: CredentialsState): void => {
    const current = stores.credentials.getState();
    const token = stores.session.getState().isSignedIn ? (current.token ?? stored.token) : null;
    // A stored token without a session, as after a reinstall, is signed out too.
    const otherTokens = [stored.token, ...stored.signedOutTokens, ...current.signedOutTokens]
      .filter((candidate) => candidate !== null)
      .filter((candidate) => candidate !== token);
    stores.credentials.setState({ token, signedOutTokens: [...new Set(otherTokens)] });
  };

  const hasToken = (): boolean => stores.credentials.getState().token !== null;

  const readStoredCredentials = async (): Promise<CredentialsState | undefined> => {
    try {
      const storedText = await platform.secureStorage.getItem(CREDENTIALS_KEY);
      return decodeStoredValue(storedText ?? '', credentialsSchema);
    } catch (error) {
      if (stores.session.getState().isSignedIn && !hasToken()) {
        stores.connection.setState({ status: 'offline' });
      }
      throw error;
    }
  };

  const readTask = createRetryingTask(platform, 'readCredentials', async () => {
    const stored = await readStoredCredentials();
    isLoaded = true;
    if (stored) mergeStoredCredentials(stored);
    if (hasToken()) return;

    if (stores.session.getState().isSignedIn) {
      endSession(context, 'expired');
    } else if (stored?.token && !stores.device.getState().isForeground) {
      // The stored session was lost on duty, and PIN entry is not visible in the background.
      showOffDutyNotice(context, 'expired');
    }
  });

  const writeTask = createRetryingTask(platform, 'writeCredentials', async () => {
    // An unread token is still needed to end its session. Only a new token may replace it.
    if (!isLoaded && !hasToken()) return;
    const text = encodeStoredValue(stores.credentials.getState());
    await platform.secureStorage.setItem(CREDENTIALS_KEY, text);
  });

  const signOutTask = createRequestTask(context, 'deleteSignedOutSessions', async (client) => {
    for (const token of stores.credentials.getState().signedOutTokens) {
      try {
        await deleteSession(client, token);
      } catch (error) {
        if (!hasProblemCode(error, 'invalid_token', 'pin_revoked')) throw error;
      }
      stores.credentials.setState(({ signedOutTokens }) => ({
        signedOutTokens: signedOutTokens.filter((candidate) => candidate !== token),
      }));
    }
  });

  stores.credentials.subscribe(writeTask.run);
  onFieldChange(stores.credentials, 'signedOutTokens', signOutTask.run);
  readTask.run();
};
