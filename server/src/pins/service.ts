import { randomInt } from 'node:crypto';

import { assertCommunityExists } from '../communities/queries.js';
import type { Database } from '../db/database.js';
import { ApiError } from '../errors.js';
import { lockActiveSessionsOfPin } from '../sessions/queries.js';
import { endSessions } from '../sessions/service.js';
import type { PinHasher } from './pin-hasher.js';
import { countActivePins, insertPin, lockPinIssuing, markPinRevoked } from './queries.js';
import type { IssuedPin, Pin } from './schemas.js';

/** Bounds the probability that a guess matches some PIN at 1%. */
const MAX_ACTIVE_PINS = 10_000;

function generatePinDigits(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export async function issuePin(
  database: Database,
  pinHasher: PinHasher,
  { communityId, label }: { communityId: string; label: string | null }
): Promise<IssuedPin> {
  await assertCommunityExists(database, communityId);

  // At most 10,000 of the 65,536 lookup keys are in use, so 84% of attempts or more succeed.
  for (;;) {
    const digits = generatePinDigits();
    const lookupKey = pinHasher.computeLookupKey(digits);
    const hashedPin = await pinHasher.hashPin(digits);

    const storedPin = await database.runTransaction(async (transaction) => {
      await lockPinIssuing(transaction);
      if ((await countActivePins(transaction)) >= MAX_ACTIVE_PINS) {
        throw new ApiError(
          'pin_limit_reached',
          `The deployment has the maximum of ${MAX_ACTIVE_PINS} active PINs. Revoke one first.`
        );
      }
      return insertPin(transaction, { communityId, label, lookupKey, ...hashedPin });
    });
    if (storedPin) {
      return { ...storedPin, pin: digits };
    }
  }
}

/** Waits for the running writes of the PIN's sessions, so that none commits afterwards. */
export function revokePin(database: Database, pinId: string): Promise<Pin> {
  return database.runTransaction(async (transaction) => {
    const pin = await markPinRevoked(transaction, pinId);
    if (!pin) {
      throw new ApiError('not_found', 'pinId: no such PIN');
    }
    const sessions = await lockActiveSessionsOfPin(transaction, pinId);
    await endSessions(transaction, sessions, 'pin_revoked');
    return pin;
  });
}
