import { upsertCommunity } from '../src/communities/queries.js';
import type { Database } from '../src/db/database.js';
import { createPinHasher } from '../src/pins/pin-hasher.js';
import { findActivePin, insertPin } from '../src/pins/queries.js';
import { revokePin } from '../src/pins/service.js';
import { openDatabase } from './database.js';
import { DEVELOPMENT_SECRETS } from './secrets.js';

export const DEVELOPMENT_PIN = '246810';

export const DEVELOPMENT_COMMUNITY = {
  id: 'acacia-ridge',
  name: 'Acacia Ridge Estate',
  subscriptionActive: true,
};

async function seedPin(database: Database): Promise<void> {
  const pinHasher = createPinHasher(DEVELOPMENT_SECRETS.PIN_PEPPER);
  const lookupKey = pinHasher.computeLookupKey(DEVELOPMENT_PIN);
  const activePin = await findActivePin(database, lookupKey);
  if (await pinHasher.verifyPin(DEVELOPMENT_PIN, activePin)) {
    return;
  }
  if (activePin) {
    // Another PIN holds the lookup key that the development PIN needs.
    await revokePin(database, activePin.id);
  }
  await insertPin(database, {
    communityId: DEVELOPMENT_COMMUNITY.id,
    label: 'Development',
    lookupKey,
    ...(await pinHasher.hashPin(DEVELOPMENT_PIN)),
  });
}

/** Makes `DEVELOPMENT_PIN` sign in to `DEVELOPMENT_COMMUNITY`. Idempotent. */
export async function seedDatabase(databaseUrl: string): Promise<void> {
  const database = openDatabase(databaseUrl);
  try {
    await upsertCommunity(database, DEVELOPMENT_COMMUNITY);
    await seedPin(database);
  } finally {
    await database.close();
  }
}
