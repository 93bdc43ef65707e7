import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DAYTIME, summarise } from '../../../rules/summaries/index.js';
import { compareWeeks, dayColumns, longestSleep } from '../../../rules/summaries/patterns.js';
import { addDays } from '../../../rules/time/index.js';
import { CARE_LOOK, FIGURE_TONES } from '../../constants/careTypes.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useNow, useToday } from '../../context/useClock.js';
import { useRecentRecords } from '../../context/useRecords.js';
import { describeFigure, describeTotals } from '../../utils/describeEntry.js';
import { formatClock } from '../../utils/format.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import Intro from '../Intro.js';
import ListRow from '../ListRow.js';
import Row from '../Row.js';
import RowGroup from '../RowGroup.js';
import Section from '../Section.js';
import Stat from '../Stat.js';
import DayChart from './DayChart.js';
import PeriodSegments, { PERIODS } from './PeriodSegments.js';

const LEGEND = {
  sleep: 'square-rounded',
  breast: 'minus-thick',
  bottle: 'minus-thick',
  nappy: 'circle-medium',
};
const ARROWS = { more: 'trending-up', less: 'trending-down', same: 'trending-flat' };

const SleepFigures = ({ averages: { sleepMs, daySleepMs }, longest }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [from, to] = DAYTIME.map(formatClock);

  return (
    <Section title={t('history.figures.sleepMs')}>
      <Card>
        <Row gap="xs">
          <Stat
            tone="sleep"
            value={format.duration(longest.endAt - longest.startAt)}
            label={t('patterns.longest')}
          />
          <Stat value={format.duration(sleepMs - daySleepMs)} label={t('patterns.byNight')} />
          <Stat value={format.duration(daySleepMs)} label={t('patterns.byDay')} />
        </Row>
        <AppText variant="detail" tone="muted" centred>
          {t('patterns.sleepNote', { when: format.dayAndTime(longest.startAt), from, to })}
        </AppText>
      </Card>
    </Section>
  );
};

const WeekAgainstWeek = ({ changes }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Section title={t('patterns.weeks')}>
      <RowGroup>
        {changes.length === 0 && (
          <ListRow icon="date-range" tone="neutral" title={t('patterns.noWeeks')} />
        )}
        {changes.map(({ figure, direction, thisWeek, lastWeek }) => (
          <ListRow
            key={figure}
            icon={ARROWS[direction]}
            tone={FIGURE_TONES[figure]}
            title={t(`patterns.changes.${figure}.${direction}`)}
            detail={t('patterns.against', {
              thisWeek: describeFigure(figure, thisWeek, format),
              lastWeek: describeFigure(figure, lastWeek, format),
            })}
          />
        ))}
      </RowGroup>
    </Section>
  );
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
