import type { ServerContext } from '../context.js';
import type { Queryable } from '../db/database.js';
import { ApiError } from '../errors.js';
import { findActivePin, lockUsablePin, type UsablePin } from '../pins/queries.js';
import { assignPushDevice } from '../push/queries.js';
import { insertSession } from '../sessions/queries.js';
import type { SessionCreated, SignInRequest } from '../sessions/schemas.js';
import { generateToken, hashToken } from '../sessions/tokens.js';
import { assertBelowFailureLimits, lockAddress, recordFailure } from './failure-limits.js';

async function createSession(
  transaction: Queryable,
  pin: UsablePin,
  { deviceLabel = null, pushDeviceId }: SignInRequest
): Promise<SessionCreated> {
  const token = generateToken();
  const sessionId = await insertSession(transaction, {
    communityId: pin.communityId,
    pinId: pin.id,
    tokenHash: hashToken(token),
    deviceLabel,
  });
  if (pushDeviceId) {
    await assignPushDevice(transaction, sessionId, pushDeviceId);
  }
  return { sessionId, token, communityName: pin.communityName };
}

export async function signInGuard(
  { databases, pinHasher }: ServerContext,
  addressKey: string,
  request: SignInRequest
): Promise<SessionCreated> {
  const database = databases.signIn;
  // This first check only skips the scrypt for an address that is already limited.
  await assertBelowFailureLimits(database, addressKey);
  const candidate = await findActivePin(database, pinHasher.computeLookupKey(request.pin));
  const isMatch = await pinHasher.verifyPin(request.pin, candidate);

  const session = await database.runTransaction(async (transaction) => {
    // The lock serializes parallel attempts, so that together they cannot exceed a limit.
    await lockAddress(transaction, addressKey);
    await assertBelowFailureLimits(transaction, addressKey);

    const pin = candidate && isMatch ? await lockUsablePin(transaction, candidate.id) : undefined;
    if (!pin) {
      // Throwing here would roll back the counters.
      await recordFailure(transaction, addressKey);
      return undefined;
    }
    return createSession(transaction, pin, request);
  });

  if (!session) {
    throw new ApiError('invalid_pin', 'PIN not recognised or revoked');
  }
  return session;
}
