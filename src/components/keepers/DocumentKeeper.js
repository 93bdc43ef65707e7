import { useEffect } from 'react';

import { useIsForeground, useIsOnline } from '../../context/PhoneContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSyncState } from '../../context/SessionContext.js';
import { useRecords } from '../../context/useRecords.js';
import { keepUploading } from '../../services/documents/keepUploading.js';
import { useDocumentLibrary, useRefusals } from '../documents/useDocumentLibrary.js';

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
