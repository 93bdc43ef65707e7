import { useTranslation } from 'react-i18next';

import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import RowGroup from '../RowGroup.js';
import Screen from '../Screen.js';
import SwitchRow from '../SwitchRow.js';
import ChildMatches from './ChildMatches.js';
import FileCard from './FileCard.js';
import PlanCard from './PlanCard.js';
import SkippedRows from './SkippedRows.js';
import { useImportDraft } from './useImportDraft.js';

const ImportPreview = ({ picked, onImport, onBack }) => {
  const { t } = useTranslation();
  const draft = useImportDraft(picked);
  const { plan, wishes, isSettled, sourceChildren } = draft;
  const count = plan.additions.length;
  const hasReadableFile = wishes.readings.some(({ app }) => app);
  const hasLocalTimes = wishes.readings.some(({ app }) => app && app !== 'lullwren');

  const footer =
    isSettled && count === 0 ? (
      <AppButton label={t('transfer.chooseOthers')} onPress={onBack} />
    ) : (
      <AppButton
        label={isSettled ? t('transfer.importCount', { count }) : t('transfer.answerFirst')}
        disabled={!isSettled}
        onPress={() => onImport(wishes)}
      />
    );

  return (
    <Screen title={t('transfer.preview')} onBack={onBack} footer={footer}>
      {draft.files.map((file) => (
        <FileCard key={file.key} file={file} onAnswer={draft.answer} />
      ))}
      {sourceChildren.length > 0 && (
        <ChildMatches sourceChildren={sourceChildren} onMatch={draft.matchChild} />
      )}
      {draft.asksAboutPrivate && (
        <RowGroup>
          <SwitchRow
            title={t('transfer.private.title')}
            detail={t('transfer.private.detail')}
            value={wishes.takesPrivate}
            onChange={draft.setTakesPrivate}
          />
        </RowGroup>
      )}
      {isSettled && hasReadableFile && <PlanCard plan={plan} />}
      <SkippedRows readings={wishes.readings} />
      {hasLocalTimes && (
        <AppText variant="caption" tone="muted" centred>
          {t('transfer.timeZone', { timeZone: picked.clock.timeZone.replaceAll('_', ' ') })}
        </AppText>
      )}
    </Screen>
  );
};

export default ImportPreview;
