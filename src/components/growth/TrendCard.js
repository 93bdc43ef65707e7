import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../context/FormatContext.js';
import { describeCourse, describeLastStep } from '../../utils/describeGrowth.js';
import { joinSentences } from '../../utils/format.js';
import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Heading from '../Heading.js';

const TrendCard = ({ child, trend }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { percentile, noPercentile, isCorrected } = trend.latest;
  const text = joinSentences(
    describeCourse(trend, child, { t }),
    describeLastStep(trend, { t, format }),
  );

  return (
    <Card>
      <Heading>{t('growth.trend')}</Heading>
      <AppText>{text}</AppText>
      {isCorrected && (
        <AppText variant="detail" tone="muted">
          {t('growth.correctedNote', { name: child.name })}
        </AppText>
      )}
      {percentile !== null && (
        <AppText variant="detail" tone="muted">
          {t('growth.percentileNote')}
        </AppText>
      )}
      {noPercentile === 'unknownSex' && (
        <AppButton
          variant="soft"
          label={t('growth.editChild', { name: child.name })}
          onPress={() => navigation.navigate('EditChild', { childId: child.id })}
        />
      )}
    </Card>
  );
};

export default TrendCard;
