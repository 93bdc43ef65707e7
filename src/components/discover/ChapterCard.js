import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { journeyOn } from '../../../rules/development/index.js';
import { useToday } from '../../context/useClock.js';
import { chapters } from '../../data/chapters/index.js';
import { describeChapterAge } from '../../utils/describeDevelopment.js';
import { joinDetails } from '../../utils/format.js';
import Card from '../Card.js';
import CardHeading from './CardHeading.js';
import Compass from './Compass.js';
import { JOURNEY_TONE } from './look.js';

const ChapterCard = ({ child }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { current, progress } = journeyOn(child, useToday(), chapters);
  const place = t(progress < 1 ? 'discover.journey.here' : 'discover.journey.latest');

  return (
    <Card onPress={() => navigation.navigate('Chapter', { chapterId: current.id })}>
      <CardHeading
        opens
        leading={<Compass size={56} />}
        tone={JOURNEY_TONE}
        label={joinDetails(place, describeChapterAge(current, { t }))}
        title={current.title}
        detail={current.summary}
      />
    </Card>
  );
};

export default ChapterCard;
