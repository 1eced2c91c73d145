import { expect, test } from 'vitest';

import { createPinHasher } from '../src/pins/pin-hasher.js';

const hasher = createPinHasher('first-pepper');

test('a hash matches only its own digits', async () => {
  const hashedPin = await hasher.hashPin('012345');

  expect(await hasher.verifyPin('012345', hashedPin)).toBe(true);
  expect(await hasher.verifyPin('012346', hashedPin)).toBe(false);
});

test('equal digits get different hashes', async () => {
  expect((await hasher.hashPin('012345')).hash).not.toEqual((await hasher.hashPin('012345')).hash);
});

test('a hash does not match under another pepper', async () => {
  const hashedPin = await hasher.hashPin('012345');

  expect(await createPinHasher('second-pepper').verifyPin('012345', hashedPin)).toBe(false);
});

// The expected values come from Python's hmac and hashlib.scrypt.
test('the stored format stays readable', async () => {
  const storedPin = {
    salt: Buffer.from('0123456789abcdef'),
    hash: Buffer.from('a2b8352cff4096c3452e86cbe9ceb2c192aaccfe32b31afcf94028367e1bb189', 'hex'),
  };

  expect(hasher.computeLookupKey('012345')).toBe(42092);
  expect(await hasher.verifyPin('012345', storedPin)).toBe(true);
});
