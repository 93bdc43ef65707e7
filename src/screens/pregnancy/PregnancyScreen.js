import { useTranslation } from 'react-i18next';

import { isBorn } from '../../../rules/children/index.js';
import { progressOn } from '../../../rules/pregnancy/index.js';
import ChecksView from '../../components/pregnancy/checks/ChecksView.js';
import TodosView from '../../components/pregnancy/todos/TodosView.js';
import ToolTiles from '../../components/pregnancy/ToolTiles.js';
import WeeksView from '../../components/pregnancy/weeks/WeeksView.js';
import Screen from '../../components/Screen.js';
import Segments from '../../components/Segments.js';
import { useChild } from '../../context/ChildContext.js';
import { useToday } from '../../context/useClock.js';

const VIEWS = { weeks: WeeksView, todos: TodosView, checks: ChecksView };

const PregnancyScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const child = useChild();
  const today = useToday();

  // The tab outlasts its pregnancy by a frame.
  if (!child || isBorn(child)) return null;

  const { readingWeek } = progressOn(child, today);
  const { view = 'weeks', week } = route.params ?? {};
  const CurrentView = VIEWS[view];

  return (
    <Screen title={t('tabs.Pregnancy')} footer={<ToolTiles child={child} />}>
      <Segments
        raised
        label={t('tabs.Pregnancy')}
        value={view}
        options={Object.keys(VIEWS).map((value) => ({
          value,
          label: t(`pregnancy.views.${value}`),
        }))}
        onChange={(chosen) => navigation.setParams({ view: chosen })}
      />
      <CurrentView
        child={child}
        week={week ?? readingWeek}
        currentWeek={readingWeek}
        onChangeWeek={(chosen) => navigation.setParams({ week: chosen })}
      />
    </Screen>
  );
};

export default PregnancyScreen;
