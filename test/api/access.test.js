import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { startApiServer } from '../support/apiServer.js';
import { startOpenIdProvider } from '../support/openIdProvider.js';
import { collectRoutes } from './helpers.js';
import { CALLERS, callRoute, ROUTES } from './routeTable.js';
import { setScene } from './scene.js';

const registeredRoutes = collectRoutes();
const openId = await startOpenIdProvider();
const api = await startApiServer({ env: openId.env });
after(() => Promise.all([api.close(), openId.close()]));

it('lists every route that the server has', () => {
  assert.deepEqual(Object.keys(ROUTES).sort(), [...registeredRoutes].sort());
});

for (const [route, { statuses, request }] of Object.entries(ROUTES)) {
  it(`${route} admits the right callers, and a stranger changes nothing`, async () => {
    const { callers, targets } = await setScene(api);
    const before = (await callers.owner.sync()).body;

    for (const [index, name] of CALLERS.entries()) {
      const { status } = await callRoute(callers[name], route, request?.(targets));

      assert.equal(status, statuses[index], `${name} got ${status}`);
      if (name === 'stranger') assert.deepEqual((await callers.owner.sync()).body, before);
    }
  });
}
