import { useEffect, useState } from 'react';

import { useIsOnline } from '../../context/PhoneContext.js';
import { useSyncState } from '../../context/SessionContext.js';
import { whileCurrent } from '../../utils/whileCurrent.js';

/**
 * Loads a document's file or thumbnail with `load`. After a failure it tries again when the
 * connection returns, and when the record changes, as it does once the other phone has uploaded.
 *
 * @returns {{file?: LocalFile, error?: Error, retry: Function}} Neither while it is loading.
 */
export const useDocumentFile = (record, load) => {
  const isOnline = useIsOnline();
  const isServerFailing = useSyncState('isFailing');
  const [{ file, error }, setResult] = useState({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (file) return undefined;

    const loading = load(record).then(
      (loaded) => ({ file: loaded }),
      (failure) => ({ error: failure }),
    );
    return whileCurrent(loading, setResult);
  }, [file, record, load, attempt, isOnline, isServerFailing]);

  const retry = () => {
    setResult({});
    setAttempt(attempt + 1);
  };

  return { file, error, retry };
};
