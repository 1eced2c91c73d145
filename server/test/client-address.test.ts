import { expect, test } from 'vitest';

import { getAddressKey } from '../src/sign-in/client-address.js';

test.for([
  ['192.0.2.1', '192.0.2.1'],
  ['192.0.2.1:5000', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['[2001:DB8:1:2::9]:5000', '2001:db8:1:2::/64'],
  ['not-an-address', 'unknown'],
])('failures from %s are counted under %s', ([address, expectedKey]) => {
  expect(getAddressKey(address)).toBe(expectedKey);
});
