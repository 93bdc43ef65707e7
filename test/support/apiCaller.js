import { Buffer } from 'node:buffer';

const readBody = async (response) =>
  response.headers.get('content-type')?.includes('json')
    ? response.json()
    : Buffer.from(await response.arrayBuffer());

const isForm = (body) => body instanceof FormData || body instanceof URLSearchParams;

/** Calls the API over HTTP as one phone. Every call resolves to `{status, headers, body}`. */
export const createCaller = (url, token) => {
  const send = async (method, path, body, headers) => {
    const isJson = body !== undefined && !isForm(body) && !headers?.['content-type'];
    const response = await fetch(`${url}${path}`, {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  };

  return {
    token,
    send,
    get: (path) => send('GET', path),
    post: (path, body) => send('POST', path, body),
    patch: (path, body) => send('PATCH', path, body),
    delete: (path) => send('DELETE', path),
    /** Takes a request's fields, or an earlier reply to carry on from. */
    sync: ({ epoch = null, cursor = 0, changes = [], householdId, wait } = {}) =>
      send('POST', '/sync', { epoch, cursor, changes, householdId, wait }),
  };
};
