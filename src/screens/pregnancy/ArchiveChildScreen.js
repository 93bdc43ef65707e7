import { useTranslation } from 'react-i18next';

import AppButton from '../../components/AppButton.js';
import Notice from '../../components/Notice.js';
import PregnancyRecordsLink from '../../components/pregnancy/PregnancyRecordsLink.js';
import TopicCard from '../../components/TopicCard.js';
import Screen from '../../components/Screen.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useHandler } from '../../context/useAction.js';
import { useStore } from '../../context/useRecords.js';
import { withChild } from './withChild.js';

// This may follow a loss: no reason is asked, no age is shown, and nothing buzzes or cheers.
const ArchiveChildScreen = ({ navigation, child }) => {
  const { t } = useTranslation();
  const store = useStore();
  const { toast, confirm } = useFeedback();
  const step = child.archived ? 'restore' : 'archive';

  const leaveWith = (text) => {
    navigation.popTo('Main', { screen: 'Family' });
    toast(text, { onUndo: () => store.restore(child) });
  };

  const handleToggle = useHandler(async () => {
    await store.save('child', { id: child.id, archived: !child.archived });
    leaveWith(t(`archive.${step}.done`));
  });

  const handleDelete = useHandler(async () => {
    const isSure = await confirm({
      title: t('archive.delete.question'),
      message: t('archive.delete.warning'),
      confirmLabel: t('archive.delete.confirm'),
      isDestructive: true,
    });
    if (!isSure) return;

    await store.remove(child);
    leaveWith(t('common.deleted'));
  });

  return (
    <Screen title={child.name || t('archive.unnamed')}>
      <TopicCard
        icon="inventory-2"
        tone="neutral"
        title={t(`archive.${step}.title`)}
        text={t(`archive.${step}.text`)}
      >
        <AppButton variant="soft" label={t(`archive.${step}.action`)} onPress={handleToggle} />
      </TopicCard>
      {child.archived && <PregnancyRecordsLink child={child} />}
      <TopicCard
        icon="delete-outline"
        tone="neutral"
        title={t('archive.delete.title')}
        text={t('archive.delete.text')}
      >
        <AppButton
          variant="soft"
          tone="neutral"
          label={t('common.delete')}
          onPress={handleDelete}
        />
      </TopicCard>
      <Notice icon="spa" tone="neutral" text={t('archive.forYouStays')} />
    </Screen>
  );
};

export default withChild(ArchiveChildScreen);
