import { useEffect } from 'react';

import { MINUTE, SECOND } from '../../../rules/time/index.js';
import { useIsForeground, useIsOnline } from '../../context/PhoneContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSyncState } from '../../context/SessionContext.js';
import { useRecords } from '../../context/useRecords.js';
import { useDocumentLibrary, useRefusals } from './useDocumentLibrary.js';

const FIRST_PAUSE = 2 * SECOND;
const LONGEST_PAUSE = 2 * MINUTE;

/** Tries again after ever longer pauses, until all is up or the returned function is called. */
const keepUploading = (library) => {
  let isStopped = false;
  let timer;

  const attempt = async (pause) => {
    const { needsRetry } = await library.uploadPending();
    if (!needsRetry || isStopped) return;
    timer = setTimeout(() => attempt(Math.min(2 * pause, LONGEST_PAUSE)), pause);
  };

  attempt(FIRST_PAUSE);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
};

/** Uploads pending files and removes deleted ones, whichever screen is open. */
const DocumentKeeper = () => {
  const { crashReports } = useServices();
  const library = useDocumentLibrary();
  const documents = useRecords('document');
  const children = useRecords('child');
  const refusals = useRefusals();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isServerFailing = useSyncState('isFailing');
  const canUpload = isOnline && isForeground && !isServerFailing;

  useEffect(
    () => (canUpload ? keepUploading(library) : undefined),
    [library, canUpload, documents, refusals],
  );

  useEffect(() => {
    library.sweep().catch((error) => crashReports?.report(error));
  }, [library, documents, children, crashReports]);

  return null;
};

export default DocumentKeeper;
