// The browser tests serve the app from the tools server itself, on whichever port is free.
const toolsUrl = __DEV__ ? process.env.EXPO_PUBLIC_TOOLS_URL : globalThis.location.origin;

const request = async (path, options) => {
  const response = await fetch(`${toolsUrl}/tools${path}`, options);
  if (!response.ok) throw new Error((await response.json()).message);
  return response;
};

const post = (path, body) =>
  request(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });

export const fetchSetup = async () => (await request('/setup')).json();

export const fetchMail = async () => (await request('/mail')).json();

export const startTestLogin = async (email) => (await post('/logins', { email })).json();

export const printToPdf = async (html) => (await post('/pdf', { html })).blob();
