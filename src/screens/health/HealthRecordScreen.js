import { useTranslation } from 'react-i18next';

import { isBorn } from '../../../rules/children/index.js';
import NoChild from '../../components/children/NoChild.js';
import HealthTabBar from '../../components/health/HealthTabBar.js';
import { HEALTH_TABS } from '../../components/health/healthTabs.js';
import Screen from '../../components/Screen.js';
import { useChild } from '../../context/ChildContext.js';

const HealthRecordScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const child = useChild();

  if (!child) {
    return (
      <Screen title={t('health.title')}>
        <NoChild />
      </Screen>
    );
  }

  const tab = HEALTH_TABS.find(({ name }) => name === route.params?.tab) ?? HEALTH_TABS[0];
  const { Cards, Action, kind } = tab;
  const hasAction = isBorn(child) || !tab.startsAtBirth;

  return (
    <Screen
      title={t('health.title')}
      showsChild
      contentKey={`${child.id}/${tab.name}`}
      bar={
        <HealthTabBar
          tabs={HEALTH_TABS}
          value={tab.name}
          onChange={(name) => navigation.setParams({ tab: name })}
        />
      }
      footer={hasAction && <Action child={child} kind={kind} />}
    >
      <Cards child={child} kind={kind} />
    </Screen>
  );
};

export default HealthRecordScreen;
