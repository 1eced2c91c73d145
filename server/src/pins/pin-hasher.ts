import { createHmac, randomBytes, scrypt, type ScryptOptions, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import pLimit from 'p-limit';

const SALT_BYTES = 16;
const HASH_BYTES = 32;
/**
 * The work of Node's defaults in 4 MiB instead of 16 MiB, which the allocator retains per thread.
 * Changing these invalidates every stored PIN.
 */
const SCRYPT_OPTIONS: ScryptOptions = { N: 4096, r: 8, p: 4 };
/** Leaves one of libuv's four threads for the DNS and SCRAM work of new database connections. */
const MAX_CONCURRENT_HASHES = 3;

const deriveKey = promisify<Buffer, Buffer, number, ScryptOptions, Buffer>(scrypt);

export interface HashedPin {
  salt: Buffer;
  hash: Buffer;
}

export interface PinHasher {
  /** Returns 16 bits: enough to select one row, too few to identify the digits. */
  computeLookupKey: (digits: string) => number;
  hashPin: (digits: string) => Promise<HashedPin>;
  /** Computes one scrypt even without a `candidate`, so that timing reveals no lookup key. */
  verifyPin: (digits: string, candidate: HashedPin | undefined) => Promise<boolean>;
}

export function createPinHasher(pepper: string): PinHasher {
  const limitConcurrency = pLimit(MAX_CONCURRENT_HASHES);
  const unmatchablePin = { salt: randomBytes(SALT_BYTES), hash: randomBytes(HASH_BYTES) };

  function computeHmac(purpose: 'lookup' | 'hash', digits: string): Buffer {
    return createHmac('sha256', pepper).update(`${purpose}:${digits}`).digest();
  }

  function computeHash(digits: string, salt: Buffer): Promise<Buffer> {
    return limitConcurrency(() =>
      deriveKey(computeHmac('hash', digits), salt, HASH_BYTES, SCRYPT_OPTIONS)
    );
  }

  return {
    computeLookupKey: (digits) => computeHmac('lookup', digits).readUInt16BE(),
    hashPin: async (digits) => {
      const salt = randomBytes(SALT_BYTES);
      return { salt, hash: await computeHash(digits, salt) };
    },
    verifyPin: async (digits, candidate) => {
      const { salt, hash } = candidate ?? unmatchablePin;
      return timingSafeEqual(await computeHash(digits, salt), hash);
    },
  };
}
