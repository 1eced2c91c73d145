import { upsertCommunity } from '../src/communities/queries.js';
import { createQueryable } from '../src/db/database.js';
import { createPinHasher } from '../src/pins/pin-hasher.js';
import { insertPin } from '../src/pins/queries.js';
import { runWithClient } from './database.js';
import { DEVELOPMENT_SECRETS } from './secrets.js';

export const DEVELOPMENT_PIN = '246810';

export const DEVELOPMENT_COMMUNITY = {
  id: 'acacia-ridge',
  name: 'Acacia Ridge Estate',
  subscriptionActive: true,
};

/** Idempotent: the PIN is inserted only if it is not active already. */
export function seedDatabase(databaseUrl: string): Promise<void> {
  const pinHasher = createPinHasher(DEVELOPMENT_SECRETS.PIN_PEPPER);
  return runWithClient(databaseUrl, async (client) => {
    const database = createQueryable(client);
    await upsertCommunity(database, DEVELOPMENT_COMMUNITY);
    await insertPin(database, {
      communityId: DEVELOPMENT_COMMUNITY.id,
      label: 'Development',
      lookupKey: pinHasher.computeLookupKey(DEVELOPMENT_PIN),
      ...(await pinHasher.hashPin(DEVELOPMENT_PIN)),
    });
  });
}
