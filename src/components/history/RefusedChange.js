import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../context/FeedbackContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useHandler } from '../../context/useAction.js';
import { useProblemText } from '../../context/useProblemText.js';
import { useStore } from '../../context/useRecords.js';
import { joinDetails } from '../../utils/format.js';
import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Notice from '../Notice.js';
import Row from '../Row.js';

const RefusedChange = ({ record, problem }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const store = useStore();
  const problemText = useProblemText();
  const { confirm } = useFeedback();
  const isEntry = record.kind === 'careEvent' && !record.deleted;
  const name = isEntry ? t(`log.types.${record.type}`) : (record.name ?? record.title);
  const reason =
    problem.field === 'updatedAt'
      ? t('sync.refusedScreen.wrongClock')
      : problemText(problem.message);

  const handleRetry = useHandler(() => store.restore(record));

  const handleDiscard = useHandler(async () => {
    const isConfirmed = await confirm({
      title: t('sync.refusedScreen.discardTitle'),
      message: t('sync.refusedScreen.discardMessage'),
      confirmLabel: t('forms.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await store.discard(record);
  });

  const handleEdit = () => navigation.navigate('Log', { type: record.type, id: record.id });

  return (
    <Card>
      <AppText variant="strong">
        {joinDetails(
          name || t('sync.refusedScreen.change'),
          format.dayAndTime(record.startAt ?? record.updatedAt),
        )}
      </AppText>
      <Notice icon="error-outline" tone="danger" text={reason} />
      <Row gap="sm" wrap>
        {isEntry && <AppButton compact label={t('common.edit')} onPress={handleEdit} />}
        <AppButton compact variant="soft" label={t('common.tryAgain')} onPress={handleRetry} />
        <AppButton
          compact
          variant="text"
          tone="danger"
          label={t('forms.discard')}
          onPress={handleDiscard}
        />
      </Row>
    </Card>
  );
};

export default RefusedChange;
