import { useNavigation } from '@react-navigation/native';
import { greatest } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { milestones } from '../../data/milestones/index.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import { MILESTONE_TONE } from './look.js';
import { useMilestoneDates } from './useMilestoneDates.js';

const MilestonesLink = ({ child }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useMilestoneDates(child);
  const latest = greatest(
    milestones.filter(({ id }) => dates.has(id)),
    ({ id }) => dates.get(id),
  );

  return (
    <RowGroup>
      <ListRow
        icon="star"
        tone={MILESTONE_TONE}
        title={t('discover.places.Milestones')}
        detail={
          latest
            ? t('discover.milestones.latest', { title: latest.title })
            : t('discover.milestones.none')
        }
        onPress={() => navigation.navigate('Milestones')}
      />
    </RowGroup>
  );
};

export default MilestonesLink;
