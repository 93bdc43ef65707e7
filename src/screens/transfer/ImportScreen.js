import { useState } from 'react';

import { useDocumentLibrary } from '../../components/documents/useDocumentLibrary.js';
import ImportOutcome from '../../components/transfer/ImportOutcome.js';
import ImportPreview from '../../components/transfer/ImportPreview.js';
import ImportStart from '../../components/transfer/ImportStart.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../context/useAction.js';
import { useStore } from '../../context/useRecords.js';
import { runImport } from '../../services/transfer/importing.js';

const ImportScreen = () => {
  const { files } = useServices();
  const store = useStore();
  const library = useDocumentLibrary();
  const [picked, setPicked] = useState(null);
  const [progress, setProgress] = useState(0);
  const [addedCount, setAddedCount] = useState(null);

  const [handleImport, isImporting] = useAction(async (wishes) => {
    setPicked(null);
    setProgress(0);
    setAddedCount(await runImport(wishes, { store, files, library, onProgress: setProgress }));
  });

  if (isImporting || addedCount !== null) {
    return (
      <ImportOutcome progress={progress} count={addedCount} onRestart={() => setAddedCount(null)} />
    );
  }
  if (picked) {
    return <ImportPreview picked={picked} onImport={handleImport} onBack={() => setPicked(null)} />;
  }
  return <ImportStart onPicked={setPicked} />;
};

export default ImportScreen;
