import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';

/** An HTTP client with `get`, `post`, `patch`, `put` and `delete`, each giving `{status, body}`. */
function clientFor(server, token) {
  // Only ever a header: each client looks like its own visitor behind the reverse proxy.
  const visitor = `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`;
  const send = (method) => async (path, body, headers) => {
    const response = await fetch(server.url + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        'x-forwarded-for': visitor,
        ...(body && {'content-type': 'application/json'}),
        ...(token && {authorization: `Bearer ${token}`}),
        ...headers,
      },
    });
    const text = await response.text();
    return {status: response.status, body: text ? JSON.parse(text) : undefined};
  };
  return {
    get: send('GET'),
    post: send('POST'),
    patch: send('PATCH'),
    put: send('PUT'),
    delete: send('DELETE'),
  };
}

/** The body of a request that must succeed. */
async function bodyOf(request) {
  const {status, body} = await request;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

async function assertRefused(request, status, code, field) {
  const reply = await request;
  const {error} = reply.body ?? {};
  assert.deepEqual(
    {status: reply.status, code: error?.code, field: field && error?.field},
    {status, code, field},
  );
}

async function signUp(server, fields) {
  const credentials = {
    email: `${randomUUID()}@example.com`,
    password: 'correct horse battery',
    ...fields,
  };
  const session = await bodyOf(
    clientFor(server).post('/auth/signup', credentials),
  );
  return {...credentials, ...session, ...clientFor(server, session.token)};
}

async function buyPlan(account, planInterval = 'month') {
  const {receiptToken} = await bodyOf(
    account.post('/local-store/purchases', {planInterval}),
  );
  return receiptToken;
}

async function reserveAnyNumber(account, {id, country, areaCode}) {
  const {items} = await bodyOf(
    account.get(`/numbers?country=${country}&areaCode=${areaCode}`),
  );
  const request = await account.post(`/units/${id}/number`, items[0]);
  return request.body.error?.code === 'number_taken'
    ? reserveAnyNumber(account, {id, country, areaCode})
    : bodyOf(request);
}

/** A unit in Toronto with a plan and a number, unless told otherwise. */
async function addUnit(
  account,
  {phones = [], plan = true, number = plan, ...fields} = {},
) {
  const unit = await bodyOf(
    account.post('/units', {
      label: 'Unit 504',
      country: 'CA',
      region: 'ON',
      areaCode: '416',
      ...fields,
    }),
  );
  const path = `/units/${unit.id}`;
  if (plan) {
    await bodyOf(
      account.post(`${path}/plan`, {receiptToken: await buyPlan(account)}),
    );
  }
  if (number) {
    await reserveAnyNumber(account, unit);
  }
  for (const phone of phones) {
    await bodyOf(account.post(`${path}/phones`, phone));
  }
  return bodyOf(account.patch(path, fields));
}

export {addUnit, assertRefused, bodyOf, buyPlan, clientFor, signUp};
