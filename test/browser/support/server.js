import pg from 'pg';

import { readSignInCode } from '../../../dev/server/seeding.js';

/** The servers that the global set-up started. All tests of a run share them. */
export const connectToServer = () => {
  const addresses = JSON.parse(process.env.TEST_STACK);
  const readMail = async () => (await fetch(`${addresses.webUrl}/tools/mail`)).json();

  const query = async (statement, values) => {
    const client = new pg.Client(addresses.databaseUrl);
    await client.connect();
    const { rows } = await client.query(statement, values).finally(() => client.end());
    return rows;
  };

  return {
    ...addresses,
    readMail,
    query,
    signInCode: (email) => readSignInCode({ readMail }, email),
  };
};
