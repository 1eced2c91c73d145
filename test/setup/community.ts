import { globalAgent } from 'node:http';

import { createCommunity, type TestCommunity } from '../harness/community';
import { parseServerInfo } from '../harness/server';

/** The current test's own community on the shared server, in virtual time. */
export let community: TestCommunity;

const openCommunity = async (): Promise<void> => {
  const server = parseServerInfo(String(process.env.TEST_SERVER_INFO));
  community = await createCommunity(server);
};

export const resetCommunity = async (): Promise<void> => {
  await community.close();
  await openCommunity();
};

beforeEach(openCommunity);
afterEach(() => community.close());
// The server can close an idle connection while Jest, loading the next file, blocks the event loop.
afterAll(() => globalAgent.destroy());
