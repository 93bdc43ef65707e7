import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACE } from '../../../constants/theme.js';
import { useFormat } from '../../../context/FormatContext.js';
import { HEAD_TO_HEEL_FROM_WEEK } from '../../../data/pregnancyWeeks/index.js';
import AppText from '../../AppText.js';
import Card from '../../Card.js';
import Heading from '../../Heading.js';
import Row from '../../Row.js';
import Stat from '../../Stat.js';
import GrowingEgg from './GrowingEgg.js';

const WeekHero = ({ content }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { week, title, size, lengthMm, weightG } = content;
  const measured = week < HEAD_TO_HEEL_FROM_WEEK ? 'headToBottom' : 'headToHeel';

  // A fraction of a kilogram or a pound would say nothing about something this small.
  const weightText = () =>
    weightG < 1000 ? t('pregnancy.weeks.grams', { grams: weightG }) : format.weight(weightG);

  return (
    <Card>
      <Row>
        <View style={styles.text}>
          <AppText variant="label" tone="breast">
            {t('pregnancy.weeks.number', { week })}
          </AppText>
          <Heading variant="title">{title}</Heading>
          <AppText tone="muted">{t('pregnancy.weeks.size', { size })}</AppText>
        </View>
        <GrowingEgg week={week} />
      </Row>
      {Boolean(lengthMm) && (
        <>
          <Divider />
          <Row>
            <Stat value={format.length(lengthMm)} label={t(`pregnancy.weeks.${measured}`)} />
            {Boolean(weightG) && <Stat value={weightText()} label={t('pregnancy.weeks.weight')} />}
          </Row>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1, gap: SPACE.xs },
});

export default WeekHero;
