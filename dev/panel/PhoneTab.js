import { Platform } from 'react-native';

import { setPermission } from '../services/permissions.js';
import { phoneState } from '../services/phoneState.js';
import { usePhoneState } from './hooks.js';
import { Action, Group, Line, Segments } from './parts.js';

const PERMISSIONS = { undetermined: 'Ask', granted: 'Allow', denied: 'Deny' };
const UNLOCK_RESULTS = { unlocked: 'Passes', refused: 'Fails', unavailable: 'None' };

// A real phone brings its own camera, storage and lock.
const IS_BROWSER = Platform.OS === 'web';

const Choice = ({ title, ...props }) => (
  <Line title={title}>
    <Segments name={title} {...props} />
  </Line>
);

const PhoneTab = ({ onRestart }) => {
  const state = usePhoneState();

  const fault = (name, options) => ({
    options,
    value: state[name] ? 'faulty' : 'fine',
    onChange: (value) => phoneState.set({ [name]: value === 'faulty' }),
  });

  const permission = (name) => ({
    options: PERMISSIONS,
    value: state.permissions[name],
    onChange: (value) => setPermission(name, value),
  });

  return (
    <>
      <Group title="Conditions">
        <Choice title="Connection" {...fault('isOffline', { fine: 'Online', faulty: 'Offline' })} />
        {IS_BROWSER && (
          <>
            <Choice
              title="Storage"
              {...fault('isStorageFull', { fine: 'Has room', faulty: 'Full' })}
            />
            <Choice
              title="Biometrics"
              options={UNLOCK_RESULTS}
              value={state.unlockResult}
              onChange={(unlockResult) => phoneState.set({ unlockResult })}
            />
          </>
        )}
        <Line title="App">
          <Action label="Restart" onPress={onRestart} />
        </Line>
      </Group>
      <Group title="Permissions">
        <Choice title="Notifications" {...permission('notifications')} />
        <Choice title="Health store" {...permission('health')} />
        {IS_BROWSER && <Choice title="Camera" {...permission('camera')} />}
      </Group>
    </>
  );
};

export default PhoneTab;
