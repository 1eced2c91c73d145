import { createIntegrationClient } from '../../dev/simulator/integration-client';
import { community } from '../setup/community';

describe("the simulator's integration client", () => {
  it.each(['/api', '/api/'])("keeps the path %s of the server's URL", async (basePath) => {
    const { network, proxy } = await community.addPhone();
    network.addFault({ type: 'respond', status: 204, headers: {}, body: '' });
    network.clearRequests();

    await createIntegrationClient(proxy.url + basePath, 'key').getSosEvent('sos-1');

    expect(network.getRequests()).toMatchObject([{ route: 'GET /api/integration/sos/sos-1' }]);
  });
});
