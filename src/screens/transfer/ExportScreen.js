import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppButton from '../../components/AppButton.js';
import { useDocumentLibrary } from '../../components/documents/useDocumentLibrary.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import ProgressBar from '../../components/ProgressBar.js';
import Sheet from '../../components/Sheet.js';
import IncompleteExport from '../../components/transfer/IncompleteExport.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAccount } from '../../context/SessionContext.js';
import { useAction } from '../../context/useAction.js';
import { useStore } from '../../context/useRecords.js';
import { createExport } from '../../services/transfer/exporting.js';

const PART_LOOK = {
  backup: { icon: 'settings-backup-restore', tone: 'primary' },
  spreadsheets: { icon: 'table-chart', tone: 'nappy' },
  documents: { icon: 'description', tone: 'amber' },
};

const ExportScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { files, sharing } = useServices();
  const parts = {
    files,
    store: useStore(),
    library: useDocumentLibrary(),
    account: useAccount(),
    timeZone: useTimeZone(),
  };
  const [progress, setProgress] = useState(0);
  const [incomplete, setIncomplete] = useState(null);

  const [handleExport, isExporting] = useAction(async () => {
    setIncomplete(null);
    setProgress(0);
    const archive = await createExport({ ...parts, onProgress: setProgress });
    if (archive.leftOut.length > 0) setIncomplete(archive);
    else if (navigation.isFocused()) await sharing.shareFile(archive.file);
  });

  if (incomplete) return <IncompleteExport {...incomplete} onRetry={handleExport} />;

  return (
    <Sheet
      title={t('export.title')}
      footer={
        <AppButton
          icon="ios-share"
          label={t('export.create')}
          isBusy={isExporting}
          onPress={handleExport}
        />
      }
    >
      <View>
        {Object.entries(PART_LOOK).map(([part, look]) => (
          <ListRow
            key={part}
            {...look}
            title={t(`export.${part}.title`)}
            detail={t(`export.${part}.detail`)}
          />
        ))}
      </View>
      <Notice icon="lock-outline" tone="sleep" text={t('export.private')} />
      {isExporting && <ProgressBar progress={progress} label={t('export.progress')} />}
    </Sheet>
  );
};

export default ExportScreen;
