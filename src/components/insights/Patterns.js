import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { summarise } from '../../../rules/summaries/index.js';
import { compareWeeks, dayColumns, longestSleep } from '../../../rules/summaries/patterns.js';
import { addDays } from '../../../rules/time/index.js';
import { CARE_LOOK } from '../../constants/careTypes.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useNow, useToday } from '../../context/useClock.js';
import { useRecentRecords } from '../../context/useRecords.js';
import { describeTotals } from '../../utils/describeEntry.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import Intro from '../Intro.js';
import Row from '../Row.js';
import DayChart from './DayChart.js';
import PeriodSegments, { PERIODS } from './PeriodSegments.js';
import SleepFigures from './SleepFigures.js';
import WeekAgainstWeek from './WeekAgainstWeek.js';

const LEGEND = {
  sleep: 'square-rounded',
  breast: 'minus-thick',
  bottle: 'minus-thick',
  nappy: 'circle-medium',
};

const Patterns = ({ child }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [dayCount, setDayCount] = useState(PERIODS[0]);
  const events = useRecentRecords('careEvent', child.id, PERIODS.at(-1));
  const history = { child, events, now: useNow(), timeZone: useTimeZone() };
  const period = { ...history, from: addDays(today, 1 - dayCount), to: today };
  const { totals, averages } = summarise(period);
  const longest = longestSleep(period);

  if (events.length === 0) {
    return (
      <Intro
        icon="view-week"
        tone="sleep"
        title={t('patterns.emptyTitle')}
        text={t('patterns.emptyText')}
      />
    );
  }

  return (
    <>
      <Card>
        <PeriodSegments value={dayCount} onChange={setDayCount} />
        <DayChart
          columns={dayColumns(period)}
          summary={t('patterns.summary', {
            days: dayCount,
            totals: describeTotals(totals, { t, format }),
          })}
        />
        <Row gap="xs" wrap style={styles.legend}>
          {Object.entries(LEGEND).map(([type, icon]) => (
            <Badge
              key={type}
              icon={icon}
              tone={CARE_LOOK[type].tone}
              label={t(`today.tiles.${type}`)}
            />
          ))}
        </Row>
      </Card>
      {longest && <SleepFigures averages={averages} longest={longest} />}
      <WeekAgainstWeek changes={compareWeeks(history)} />
    </>
  );
};

const styles = StyleSheet.create({
  legend: { justifyContent: 'center' },
});

export default Patterns;
