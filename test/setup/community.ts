import { createCommunity, type TestCommunity } from '../harness/community';
import { parseServerInfo } from '../harness/server';
import { createVirtualTime } from '../harness/virtual-time';

/** The current test's own community on the shared server, in virtual time. */
export let community: TestCommunity;

beforeEach(async () => {
  const server = parseServerInfo(String(process.env.TEST_SERVER_INFO));
  community = await createCommunity(server, createVirtualTime());
});

afterEach(() => community.close());
