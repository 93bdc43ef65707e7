import { useTranslation } from 'react-i18next';

import Section from '../../Section.js';
import TodoList from './TodoList.js';
import { useTodos } from './useTodos.js';

const TodosView = ({ child, currentWeek }) => {
  const { t } = useTranslation();
  const todos = useTodos(child);
  const others = {
    ahead: todos.filter(({ week }) => week > currentWeek),
    earlier: todos.filter(({ week }) => week < currentWeek).reverse(),
  };

  const detailOf = ({ week }) => t('pregnancy.weeks.number', { week });

  return (
    <>
      <Section title={t('pregnancy.todos.thisWeek')}>
        <TodoList
          todos={todos.filter(({ week }) => week === currentWeek)}
          addTo={{ childId: child.id, week: currentWeek }}
        />
      </Section>
      {Object.entries(others)
        .filter(([, list]) => list.length > 0)
        .map(([when, list]) => (
          <Section key={when} title={t(`pregnancy.${when}`)}>
            <TodoList todos={list} detailOf={detailOf} />
          </Section>
        ))}
    </>
  );
};

export default TodosView;
