import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../context/FeedbackContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useAuthorName } from '../../context/SessionContext.js';
import { useAction } from '../../context/useAction.js';
import { useStore } from '../../context/useRecords.js';
import { undoImport } from '../../services/transfer/importing.js';
import { joinDetails } from '../../utils/format.js';
import AppButton from '../AppButton.js';
import ListRow from '../ListRow.js';
import ProgressBar from '../ProgressBar.js';

/** An earlier import, which either parent can undo at any time. */
const BatchRow = ({ batch, onUndone }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const authorName = useAuthorName();
  const { confirm, toast } = useFeedback();
  const [progress, setProgress] = useState(0);
  const apps = batch.apps.map((app) => t(`transfer.apps.${app}.name`, app)).join(', ');

  const [undo, isUndoing] = useAction(async () => {
    await undoImport(batch, { store, onProgress: setProgress });
    toast(t('transfer.undo.done'));
    onUndone?.();
  });

  const handleUndo = async () => {
    const isSure = await confirm({
      title: t('transfer.undo.title'),
      message: t('transfer.undo.message'),
      confirmLabel: t('transfer.undo.confirm'),
      isDestructive: true,
    });
    if (isSure) await undo();
  };

  return (
    <ListRow
      title={joinDetails(apps, batch.count > 0 && t('transfer.entries', { count: batch.count }))}
      detail={joinDetails(format.dayAndTime(batch.importedAt), authorName(batch.authorId))}
      trailing={
        <AppButton
          compact
          variant="soft"
          label={t('common.undo')}
          aria-label={t('transfer.undo.label', { apps })}
          isBusy={isUndoing}
          onPress={handleUndo}
        />
      }
    >
      {isUndoing && <ProgressBar progress={progress} label={t('transfer.undo.progress')} />}
    </ListRow>
  );
};

export default BatchRow;
