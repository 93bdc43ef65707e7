import { useTranslation } from 'react-i18next';

import CheckList from '../../components/pregnancy/checks/CheckList.js';
import { usePrenatalChecks } from '../../components/pregnancy/checks/usePrenatalChecks.js';
import TodoList from '../../components/pregnancy/todos/TodoList.js';
import { useTodos } from '../../components/pregnancy/todos/useTodos.js';
import ToolTiles from '../../components/pregnancy/ToolTiles.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import { withChild } from './withChild.js';

/** What was recorded in a pregnancy, once its tab has gone. */
const PregnancyRecordsScreen = ({ child }) => {
  const { t } = useTranslation();
  const todos = useTodos(child).filter((todo) => todo.updatedAt);
  const checks = usePrenatalChecks(child).checks.filter((check) => check.updatedAt);

  return (
    <Screen title={t('pregnancy.past.title')}>
      <ToolTiles child={child} />
      {todos.length > 0 && (
        <Section title={t('pregnancy.views.todos')}>
          <TodoList todos={todos} detailOf={({ week }) => t('pregnancy.weeks.number', { week })} />
        </Section>
      )}
      <CheckList title={t('pregnancy.views.checks')} checks={checks} />
    </Screen>
  );
};

export default withChild(PregnancyRecordsScreen);
