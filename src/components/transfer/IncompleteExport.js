import { groups } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { MOST_DOCUMENT_MEGABYTES } from '../../../rules/imports/limits.js';
import { useServices } from '../../context/ServicesContext.js';
import { useHandler } from '../../context/useAction.js';
import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import Notice from '../Notice.js';
import Sheet from '../Sheet.js';

/** Says which documents an export lacks, and why, before it is shared. */
const IncompleteExport = ({ file, leftOut, onRetry }) => {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const handleShareAnyway = useHandler(() => sharing.shareFile(file));

  return (
    <Sheet
      title={t('export.title')}
      footer={
        <AppButton
          icon="ios-share"
          label={t('export.shareAnyway', { count: leftOut.length })}
          onPress={handleShareAnyway}
        />
      }
    >
      <AppText>{t('export.incomplete', { count: leftOut.length })}</AppText>
      {groups(leftOut, ({ reason }) => reason).map(([reason, documents]) => (
        <Notice
          key={reason}
          icon="cloud-off"
          tone="amber"
          title={t(`export.leftOut.${reason}`, { limit: MOST_DOCUMENT_MEGABYTES })}
          text={documents.map(({ title }) => title).join('\n')}
        />
      ))}
      <AppButton variant="soft" label={t('common.tryAgain')} onPress={onRetry} />
    </Sheet>
  );
};

export default IncompleteExport;
