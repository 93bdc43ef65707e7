import { useEffect } from 'react';

import { ChildProvider } from './ChildContext.js';
import { OwnNumbersProvider } from './EmergencyContext.js';
import { useIsForeground, useIsOnline } from './PhoneContext.js';
import { WorkspaceContext } from './SessionContext.js';

/** Gives screens a household's records, and syncs them while the app is in front and online. */
export const WorkspaceProvider = ({ workspace, children }) => {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isOnline && isForeground) workspace.sync.start();
    return () => {
      workspace.sync.stop();
    };
  }, [workspace, isOnline, isForeground]);

  return (
    <WorkspaceContext value={workspace}>
      <ChildProvider>
        <OwnNumbersProvider>{children}</OwnNumbersProvider>
      </ChildProvider>
    </WorkspaceContext>
  );
};
