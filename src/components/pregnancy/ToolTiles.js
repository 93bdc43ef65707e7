import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Row from '../Row.js';
import Tile from '../Tile.js';

const TOOLS = [
  { screen: 'Kicks', icon: 'foot-print', tone: 'sleep' },
  { screen: 'Contractions', icon: 'timer', tone: 'breast' },
  { screen: 'MaternityRecord', icon: 'assignment', tone: 'teal' },
];

const ToolTiles = ({ child }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row gap="sm" role="toolbar" aria-label={t('pregnancy.tools.label')}>
      {TOOLS.map(({ screen, ...look }) => (
        <Tile
          key={screen}
          compact
          {...look}
          label={t(`pregnancy.tools.${screen}`)}
          onPress={() => navigation.navigate(screen, { childId: child.id })}
        />
      ))}
    </Row>
  );
};

export default ToolTiles;
