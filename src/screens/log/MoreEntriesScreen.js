import { useTranslation } from 'react-i18next';

import ListRow from '../../components/ListRow.js';
import Row from '../../components/Row.js';
import Sheet from '../../components/Sheet.js';
import Tile from '../../components/Tile.js';
import { CARE_LOOK } from '../../constants/careTypes.js';

const TILE_ROWS = [
  ['pump', 'solids'],
  ['temperature', 'note'],
];

const MoreEntriesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const handleChoose = (type) => navigation.replace('Log', { type });

  return (
    <Sheet title={t('log.moreTitle')}>
      <ListRow
        {...CARE_LOOK.sleep}
        title={t('log.earlierSleep')}
        detail={t('log.earlierSleepDetail')}
        onPress={() => handleChoose('sleep')}
      />
      {TILE_ROWS.map((types) => (
        <Row key={types[0]} gap="lg">
          {types.map((type) => (
            <Tile
              key={type}
              soft
              {...CARE_LOOK[type]}
              label={t(`log.types.${type}`)}
              onPress={() => handleChoose(type)}
            />
          ))}
        </Row>
      ))}
    </Sheet>
  );
};

export default MoreEntriesScreen;
