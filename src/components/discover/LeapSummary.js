import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { leapWindowOn } from '../../../rules/development/index.js';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { useFormat } from '../../context/FormatContext.js';
import { useToday } from '../../context/useClock.js';
import { useTone } from '../../context/usePalette.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import Stat from '../Stat.js';
import CardHeading from './CardHeading.js';
import EvidenceNote from './EvidenceNote.js';
import { LEAP_TONE } from './look.js';

const LeapSummary = ({ child, leap }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { soft } = useTone(LEAP_TONE);
  const { status, startDate, easeDate } = leapWindowOn(child, useToday(), leap);

  return (
    <Card>
      <CardHeading
        variant="title"
        tone={LEAP_TONE}
        label={t(`discover.leaps.${status}`, { number: leap.number })}
        title={leap.title}
      />
      <AppText>{leap.summary}</AppText>
      <Row style={[styles.dates, { backgroundColor: soft }]}>
        <Stat tone={LEAP_TONE} value={format.date(startDate)} label={t('discover.leaps.from')} />
        <Icon name="east" tone={LEAP_TONE} />
        <Stat
          tone={LEAP_TONE}
          value={format.date(easeDate)}
          label={t(status === 'past' ? 'discover.leaps.until' : 'discover.leaps.easesLabel')}
        />
      </Row>
      <EvidenceNote />
    </Card>
  );
};

const styles = StyleSheet.create({
  dates: { padding: SPACE.md, borderRadius: RADIUS.row },
});

export default LeapSummary;
