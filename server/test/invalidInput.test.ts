import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { MUTATIONS } from '@tezgah/domain';
import { v7 as createId } from 'uuid';
import { beforeAll, describe, expect, it } from 'vitest';
import { DEMO_BUSINESS } from '../dev/shop/demoCatalog.js';
import { recordChangesSchema } from '../src/records/record.dto.js';
import { createEmail } from './support/accounts.js';
import { generateCorruptions } from './support/corruptions.js';
import { IDLE_WORKERS } from './support/invoices.js';
import { createSampleInputs } from './support/sampleInputs.js';
import { createIntakeMutations, createMutation, createShop } from './support/shops.js';
import { setUpServer } from './support/testServer.js';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const CORRUPTIONS_PER_MUTATION = 100;
const CORRUPTIONS_PER_ROUTE = 30;

const server = setUpServer(IDLE_WORKERS);

function listIds(value) {
  return JSON.stringify(value).match(UUID_PATTERN) ?? [];
}

describe('a mutation', () => {
  /** Replaces the ids that `value` would create, so that no copy is refused as a repetition. */
  function renewIds(value, knownIds) {
    const json = JSON.stringify(value ?? null);
    return JSON.parse(json.replace(UUID_PATTERN, (id) => (knownIds.has(id) ? id : createId())));
  }

  it('has a valid sample to corrupt', () => {
    expect(Object.keys(createSampleInputs()).toSorted()).toEqual(Object.keys(MUTATIONS).toSorted());
  });

  it('gets a result of its own and stores only valid records, however it is corrupted', async () => {
    const { owner } = await createShop(server);
    const knownIds = new Set([owner.businessId, owner.memberId]);
    let { cursor } = await owner.pullPage();

    for (const [name, input] of Object.entries(createSampleInputs())) {
      const mutations = generateCorruptions(
        { input, occurredAt: new Date().toISOString() },
        { count: CORRUPTIONS_PER_MUTATION, knownIds },
      ).map((fields) => ({ ...renewIds(fields, knownIds), id: createId(), name }));
      mutations.push(createMutation(name, input));

      const { status } = await owner.http.post('/sync/push').send({ mutations });

      const page = await owner.pullPage(cursor);
      const { error } = recordChangesSchema.safeParse(page.changes);
      expect({ name, status, error }).toEqual({ name, status: 200 });
      cursor = page.cursor;
      for (const id of listIds(input)) knownIds.add(id);
    }
  });
});

describe('a route', () => {
  const { paths, components } = JSON.parse(
    readFileSync(new URL('../openapi.json', import.meta.url), 'utf8'),
  );
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({ method, path, operation })),
  );
  const JSON_TYPE = { 'Content-Type': 'application/json' };
  const MALFORMED_BODIES = [
    [JSON_TYPE, '{"id":'],
    [JSON_TYPE, ''],
    [{ 'Content-Type': 'application/json; charset=latin5' }, '{}'],
    [{ 'Content-Type': 'text/plain' }, 'metin'],
    [{ 'Content-Type': 'application/octet-stream' }, '\u0000'],
    [{ 'Content-Type': 'multipart/form-data' }, 'no boundary'],
    [{ 'Content-Type': 'multipart/form-data; boundary=b' }, '--b\r\nunfinished'],
    [{ ...JSON_TYPE, 'Content-Encoding': 'gzip' }, 'not gzip'],
    [{ ...JSON_TYPE, 'Content-Encoding': 'gzip' }, gzipSync(' '.repeat(3_000_000))],
  ];
  let owner;
  let knownIds;

  beforeAll(async () => {
    const inputs = createSampleInputs();
    ({ owner } = await createShop(server));
    await owner.pushMutations(
      Object.entries(inputs).map(([name, input]) => createMutation(name, input)),
    );
    knownIds = new Set(listIds(inputs));
  });

  /** Returns a request that is valid in as many fields as possible, so that one fault goes deep. */
  function createSampleRequest({ parameters = [], requestBody }) {
    const valuesByField = {
      ...DEMO_BUSINESS,
      id: createId(),
      email: createEmail(),
      code: '123456',
      language: 'tr',
      active: true,
      text: 'yarına teslim telefon ekranı kırık',
      recordedAt: new Date().toISOString(),
      cursor: '',
      since: '',
      mutations: createIntakeMutations().slice(0, 1),
    };
    const createFields = (names) =>
      Object.fromEntries(names.map((name) => [name, valuesByField[name] ?? 'sample-text']));
    const schema = requestBody?.content['application/json']?.schema ?? {};
    const { properties = {} } = components.schemas[schema.$ref?.split('/').at(-1)] ?? schema;
    return {
      ...createFields(parameters.map(({ name }) => name)),
      ...(requestBody && { body: createFields(Object.keys(properties)) }),
    };
  }

  /** A parameter that the route's path does not name goes into the query. */
  function formatUrl(path, parameters) {
    const query = new URLSearchParams();
    for (const [name, value] of Object.entries(parameters)) {
      query.set(name, typeof value === 'string' ? value : JSON.stringify(value));
    }
    const filledPath = path.replace(/\{(\w+)\}/g, (_match, name) => {
      const value = query.get(name);
      query.delete(name);
      return encodeURIComponent(value);
    });
    return `${filledPath}?${query.toString()}`;
  }

  async function getStatus(method, url, headers = {}, body?) {
    const response = await fetch(server.url + url, {
      method: method.toUpperCase(),
      headers: { ...headers, Authorization: `Bearer ${owner.session.accessToken}` },
      ...(method !== 'get' && { body }),
    });
    await response.arrayBuffer();
    return response.status;
  }

  it.each(routes)(
    'answers corrupted fields with no 5xx: $method $path',
    async ({ method, path, operation }) => {
      const requests = generateCorruptions(createSampleRequest(operation), {
        count: CORRUPTIONS_PER_ROUTE,
        knownIds,
      });

      const outcomes = await Promise.all(
        requests.map(async (request) => {
          const { body, ...parameters } =
            typeof request === 'object' ? { ...request } : { body: request };
          const url = formatUrl(path, parameters);
          return {
            url,
            body,
            status: await getStatus(method, url, JSON_TYPE, JSON.stringify(body)),
          };
        }),
      );

      expect(outcomes.filter(({ status }) => status >= 500)).toEqual([]);
    },
  );

  it.each(routes.filter(({ operation }) => operation.requestBody))(
    'refuses a malformed body: $method $path',
    async ({ method, path }) => {
      const url = path.replace(/\{\w+\}/g, createId());

      const outcomes = await Promise.all(
        MALFORMED_BODIES.map(async ([headers, body]) => ({
          headers,
          status: await getStatus(method, url, headers, body),
        })),
      );

      expect(outcomes.filter(({ status }) => status < 400 || status >= 500)).toEqual([]);
    },
  );

  it.each(routes.filter(({ path }) => path.includes('{')))(
    'refuses a broken percent-encoding: $method $path',
    async ({ method, path }) => {
      expect(await getStatus(method, path.replace(/\{\w+\}/g, '%E0%A4%A'))).toBe(400);
    },
  );
});
