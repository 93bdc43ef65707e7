import { useState } from 'react';

import { ACCOUNT_KEY, TOKEN_KEY } from '../../src/services/session/index.js';
import { DEMO_FAMILIES } from '../demo/families.js';
import { startTestLogin } from '../toolsClient.js';
import { Action, Group, Label, Line } from './parts.js';

const LoginsTab = ({ services, onRestart }) => {
  const [failure, setFailure] = useState(null);

  const handleSignIn = async (email) => {
    try {
      const { token } = await startTestLogin(email);
      await services.storage.removeItem(ACCOUNT_KEY);
      await services.secrets.set(TOKEN_KEY, token);
      onRestart();
    } catch (error) {
      setFailure(error);
    }
  };

  return (
    <>
      {failure && <Label role="alert">Could not sign in: {failure.message}</Label>}
      {DEMO_FAMILIES.map(({ title, parents }) => (
        <Group key={title} title={title}>
          {parents.map(({ name, email }) => (
            <Line key={email} title={name} detail={email}>
              <Action
                label="Sign in"
                aria-label={`Sign in as ${name}`}
                onPress={() => handleSignIn(email)}
              />
            </Line>
          ))}
        </Group>
      ))}
      <Label type="detail" muted>
        For the second parent, open the app in a private window. To start from nothing, sign in with
        any address and take the code from Mail.
      </Label>
    </>
  );
};

export default LoginsTab;
