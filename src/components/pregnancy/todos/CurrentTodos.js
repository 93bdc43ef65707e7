import { useTranslation } from 'react-i18next';

import { isTodoCurrent } from '../../../../rules/pregnancy/index.js';
import { startOfDate } from '../../../../rules/time/index.js';
import { useTimeZone } from '../../../context/PhoneContext.js';
import { useToday } from '../../../context/useClock.js';
import Section from '../../Section.js';
import TodoList from './TodoList.js';
import { useTodos } from './useTodos.js';

const CurrentTodos = ({ child, week }) => {
  const { t } = useTranslation();
  const since = startOfDate(useToday(), useTimeZone());
  const todos = useTodos(child).filter((todo) => isTodoCurrent(todo, { week, since }));

  const detailOf = (todo) => todo.week < week && t('pregnancy.todos.fromWeek', { week: todo.week });

  return (
    <Section title={t('pregnancy.todos.current')}>
      <TodoList
        todos={todos.sort((a, b) => b.week - a.week)}
        detailOf={detailOf}
        addTo={{ childId: child.id, week }}
      />
    </Section>
  );
};

export default CurrentTodos;
