import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { after, it } from 'node:test';

import * as fc from 'fast-check';

import { recordKinds } from '../../rules/records/index.js';
import { MOST_CHANGES_PER_SYNC } from '../../rules/sync/limits.js';
import { BODY_BYTES, SYNC_BODY_BYTES } from '../../server/http/limits.js';
import { startApiServer } from '../support/apiServer.js';
import { startOpenIdProvider } from '../support/openIdProvider.js';
import { bottleRecord, childRecord, documentRecord, moodRecord } from '../support/syncRecords.js';
import { assertRefused, times, uploadForm } from './helpers.js';
import { callRoute, ROUTES } from './routeTable.js';
import { setScene } from './scene.js';

const RUNS = { seed: 20260302, numRuns: Number(process.env.BAD_INPUT_RUNS ?? 40) };
const JSON_TYPE = { 'content-type': 'application/json' };

const AWKWARD = [
  null,
  '',
  'a\0b',
  '\ud83d',
  'x'.repeat(3000),
  "'; --",
  -1,
  0.5,
  1e300,
  true,
  [],
  [[]],
  {},
];
const anyValue = fc.oneof(
  fc.constantFrom(...AWKWARD),
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
);

const openId = await startOpenIdProvider();
const api = await startApiServer({ env: openId.env });
const { callers, targets } = await setScene(api);
const { owner } = callers;
after(() => Promise.all([api.close(), openId.close()]));

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
const isForm = (part) => part instanceof FormData || part instanceof URLSearchParams;

/** Every place in a request where a value goes, as `[part, field]`. */
const placesIn = (request) =>
  Object.entries(request).flatMap(([part, fields]) =>
    (isForm(fields) ? [...fields.keys()] : Object.keys(fields)).map((field) => [part, field]),
  );

const withValue = (request, [part, field], value) => {
  if (isForm(request[part])) {
    request[part].set(field, asText(value));
    return request;
  }
  const written = {
    body: value,
    query: asText(value),
    params: encodeURIComponent(asText(value).toWellFormed()),
  };
  return { ...request, [part]: { ...request[part], [field]: written[part] } };
};

const assertHandled = ({ status, body }) => {
  assert.ok(status < 500, `answered ${status}`);
  if (status >= 400) assert.deepEqual(Object.keys(body), ['code', 'message']);
};

const nested = (depth) => `${'['.repeat(depth)}${']'.repeat(depth)}`;

const UNREADABLE_BODIES = [
  { headers: JSON_TYPE, body: '{"unfinished":' },
  { headers: JSON_TYPE, body: '{"__proto__":{"role":"owner"}}' },
  { headers: JSON_TYPE, body: Buffer.from([0xff, 0xfe, 0x00]) },
  { headers: { 'content-type': 'application/xml' }, body: '<a/>' },
  { headers: { 'content-type': 'multipart/form-data' }, body: 'no boundary' },
  {
    headers: { 'content-type': 'multipart/form-data; boundary=b' },
    body: '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
  },
];

const WRONG_SHAPES = ['null', '7', '"text"', nested(20_000)].map((body) => ({
  headers: JSON_TYPE,
  body,
}));

for (const [route, { request, statuses }] of Object.entries(ROUTES)) {
  const sound = () => request?.(targets) ?? {};
  const caller = statuses.at(-1) === 409 ? callers.removed : owner;

  if (request) {
    it(`${route} handles any value in any field`, async () => {
      const places = placesIn(sound());
      const examples = places.flatMap((place) => AWKWARD.map((value) => [place, value]));
      const isHandled = fc.asyncProperty(
        fc.constantFrom(...places),
        anyValue,
        async (place, value) =>
          assertHandled(await callRoute(caller, route, withValue(sound(), place, value))),
      );
      await fc.assert(isHandled, { ...RUNS, examples, numRuns: RUNS.numRuns + examples.length });
    });
  }

  if (!route.startsWith('GET')) {
    it(`${route} refuses a body that it cannot read`, async () => {
      for (const broken of [...UNREADABLE_BODIES, ...(sound().body ? WRONG_SHAPES : [])]) {
        const response = await callRoute(caller, route, { ...sound(), ...broken });

        assertHandled(response);
        assert.ok(response.status >= 400);
      }
    });
  }
}

it('takes or rejects a record of any kind, with any value in any field', async () => {
  const samples = [bottleRecord(), childRecord(), documentRecord(), moodRecord()];
  const withEachField = (value) =>
    [...recordKinds.values()].flatMap(({ name, recordSchema }) => {
      const sample = samples.find(({ kind }) => kind === name) ?? bottleRecord({ kind: name });
      return Object.keys(recordSchema.shape).map((field) => ({
        ...sample,
        id: field,
        [field]: value,
      }));
    });

  const isHandled = fc.asyncProperty(anyValue, async (value) => {
    assert.equal((await owner.sync({ changes: [value, ...withEachField(value)] })).status, 200);
  });
  await fc.assert(isHandled, { ...RUNS, examples: AWKWARD.map((value) => [value]) });
});

it('rejects a record that is deeply nested or holds a huge list', async () => {
  const changes = [
    bottleRecord({ note: 'NESTED' }),
    bottleRecord({ foods: times(500_000, () => 0) }),
  ];
  const body = JSON.stringify({ epoch: null, cursor: 0, changes }).replace(
    '"NESTED"',
    nested(100_000),
  );

  const { rejected } = (await owner.send('POST', '/sync', body, JSON_TYPE)).body;

  assert.deepEqual(
    rejected.map(({ field }) => field),
    ['note', 'foods'],
  );
});

it('handles a file that begins like a known type and then breaks off', async () => {
  const beginning = fc.constantFrom(
    '89504e470d0a1a0a',
    '504b0304',
    '1f8b08',
    '49492a00',
    '1a45dfa3',
    '494433',
    '4f676753',
  );
  const isHandled = fc.asyncProperty(beginning, fc.uint8Array(), async (hex, rest) => {
    const bytes = Buffer.concat([Buffer.from(hex, 'hex'), rest]);
    assertHandled(await owner.post('/documents', uploadForm(documentRecord(), bytes)));
  });
  await fc.assert(isHandled, RUNS);
});

it('refuses what is over a stated limit', async () => {
  const changes = times(MOST_CHANGES_PER_SYNC + 1, () => bottleRecord());

  assertRefused(await owner.sync({ changes }), 400, 'invalidInput');
  assertRefused(await owner.sync({ changes: ['x'.repeat(SYNC_BODY_BYTES)] }), 413, 'bodyTooLarge');
  assertRefused(
    await owner.patch('/account', { displayName: 'x'.repeat(BODY_BYTES) }),
    413,
    'bodyTooLarge',
  );
});

it('answers an unknown or undecodable address in the usual shape', async () => {
  assertRefused(await owner.get('/nowhere'), 404, 'notFound');
  assertRefused(await owner.get('/documents/%E0%A4%A'), 400, 'invalidInput');
});
