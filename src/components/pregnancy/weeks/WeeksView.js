import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EARLIEST_BIRTH_WEEK } from '../../../../rules/pregnancy/index.js';
import { pregnancyWeeks, pregnancyWeekSources } from '../../../data/pregnancyWeeks/index.js';
import { findGuide } from '../../guides/library.js';
import ListRow from '../../ListRow.js';
import RowGroup from '../../RowGroup.js';
import Section from '../../Section.js';
import BirthRow from '../BirthRow.js';
import SourcesNote from '../../SourcesNote.js';
import TodoList from '../todos/TodoList.js';
import { useTodos } from '../todos/useTodos.js';
import TopicCard from '../../TopicCard.js';
import WeekHero from './WeekHero.js';
import WeekStrip from './WeekStrip.js';

const WeeksView = ({ child, week, currentWeek, onChangeWeek }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const content = pregnancyWeeks.find((entry) => entry.week === week);
  const guide = findGuide(content.guideId);
  const todos = useTodos(child).filter((todo) => todo.week === week);

  return (
    <>
      <WeekStrip value={week} currentWeek={currentWeek} onChange={onChangeWeek} />
      <WeekHero content={content} />
      <TopicCard
        icon="favorite"
        tone="breast"
        title={t('pregnancy.weeks.baby')}
        text={content.baby}
      />
      <TopicCard
        icon="pregnant-woman"
        tone="sleep"
        title={t('pregnancy.weeks.body')}
        text={content.body}
      />
      <TopicCard
        icon="lightbulb"
        tone="amber"
        title={t('pregnancy.weeks.tip')}
        text={content.tip}
      />
      <Section title={t('pregnancy.todos.ofWeek', { week })}>
        <TodoList todos={todos} addTo={{ childId: child.id, week }} />
      </Section>
      <RowGroup>
        <ListRow
          icon="menu-book"
          tone="teal"
          title={guide.title}
          onPress={() => navigation.navigate('Guide', { guideId: guide.id })}
        />
        <ListRow
          icon="health-and-safety"
          tone="danger"
          title={t('recovery.signs.title')}
          onPress={() => navigation.navigate('HelpSigns')}
        />
        {currentWeek >= EARLIEST_BIRTH_WEEK && <BirthRow child={child} />}
        <ListRow
          icon="edit-calendar"
          tone="neutral"
          title={t('pregnancy.change')}
          onPress={() => navigation.navigate('EditChild', { childId: child.id })}
        />
      </RowGroup>
      <SourcesNote sources={pregnancyWeekSources} />
    </>
  );
};

export default WeeksView;
