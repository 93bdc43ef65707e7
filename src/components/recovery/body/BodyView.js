import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../context/FormatContext.js';
import { useRecords } from '../../../context/useRecords.js';
import { lossTopic, recoverySources, recoveryTopics } from '../../../data/recovery/index.js';
import { newestFirst } from '../../../utils/newestFirst.js';
import AppText from '../../AppText.js';
import Card from '../../Card.js';
import ListRow from '../../ListRow.js';
import PagedRows from '../../PagedRows.js';
import SourcesNote from '../../SourcesNote.js';
import RowGroup from '../../RowGroup.js';
import Section from '../../Section.js';
import UploadBadge from '../../UploadBadge.js';
import { useRecovery } from '../useRecovery.js';
import TopicRow from './TopicRow.js';

const BodyView = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { isPregnant } = useRecovery();
  const notes = newestFirst(useRecords('bodyNote'), 'notedAt');
  const topics = isPregnant ? recoveryTopics : [...recoveryTopics, lossTopic];

  const renderNote = (record) => (
    <ListRow
      key={record.id}
      title={<AppText>{record.note}</AppText>}
      detail={format.dayAndTime(record.notedAt)}
      onPress={() => navigation.navigate('BodyNote', { id: record.id })}
    >
      <UploadBadge record={record} />
    </ListRow>
  );

  return (
    <>
      <RowGroup>
        <ListRow
          icon="health-and-safety"
          tone="danger"
          title={t('recovery.signs.title')}
          detail={t('recovery.signs.detail')}
          onPress={() => navigation.navigate('HelpSigns')}
        />
      </RowGroup>
      <Section title={t('body.notes')}>
        {notes.length > 0 ? (
          <PagedRows items={notes} pageSize={3} renderItem={renderNote} />
        ) : (
          <Card>
            <AppText tone="muted">{t('body.empty')}</AppText>
          </Card>
        )}
      </Section>
      <Section title={t(isPregnant ? 'body.topicsAhead' : 'body.topics')}>
        <RowGroup>
          {topics.map((topic) => (
            <TopicRow key={topic.id} topic={topic} />
          ))}
        </RowGroup>
      </Section>
      <SourcesNote sources={recoverySources} />
    </>
  );
};

export default BodyView;
