import { useTranslation } from 'react-i18next';

import ChildRow from '../../components/children/ChildRow.js';
import ListRow from '../../components/ListRow.js';
import PastPregnancyLinks from '../../components/pregnancy/PastPregnancyLinks.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import Tile from '../../components/Tile.js';
import { useChildren } from '../../context/ChildContext.js';

const FamilyScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { children } = useChildren();

  const tileTo = (screen) => ({
    label: t(`family.${screen}.title`),
    detail: t(`family.${screen}.detail`),
    onPress: () => navigation.navigate(screen),
  });

  const rowTo = (screen) => {
    const { label, ...rest } = tileTo(screen);
    return { title: label, ...rest };
  };

  return (
    <Screen title={t('tabs.Family')}>
      <Row>
        <Tile icon="monitor-heart" tone="nappy" {...tileTo('Health')} />
        <Tile icon="spa" tone="breast" {...tileTo('ForYou')} />
      </Row>
      <Row>
        <Tile icon="people" tone="primary" {...tileTo('Household')} />
        <Tile icon="settings" tone="sleep" {...tileTo('Settings')} />
      </Row>

      <Section title={t('children.title')}>
        <RowGroup>
          {children.map((child) => (
            <ChildRow
              key={child.id}
              child={child}
              onPress={() => navigation.navigate('EditChild', { childId: child.id })}
            />
          ))}
          <ListRow
            icon="add"
            tone="neutral"
            title={t('children.add')}
            onPress={() => navigation.navigate('AddChild')}
          />
        </RowGroup>
        <PastPregnancyLinks />
      </Section>

      <Section title={t('family.tools')}>
        <RowGroup>
          <ListRow icon="description" tone="teal" {...rowTo('Report')} />
          <ListRow icon="move-to-inbox" tone="amber" {...rowTo('Import')} />
        </RowGroup>
      </Section>
    </Screen>
  );
};

export default FamilyScreen;
