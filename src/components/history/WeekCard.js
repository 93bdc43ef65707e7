import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HOUR } from '../../../rules/time/index.js';
import { fromStored } from '../../../rules/units/index.js';
import { FIGURE_TONES } from '../../constants/careTypes.js';
import { useFormat } from '../../context/FormatContext.js';
import { useWeekSummary } from './useWeekSummary.js';
import { describeFigure } from '../../utils/describeEntry.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import BarChart from '../charts/BarChart.js';
import Heading from '../Heading.js';
import Row from '../Row.js';
import Segments from '../Segments.js';
import Stat from '../Stat.js';

const ALWAYS_OFFERED = ['feeds', 'sleepMs', 'nappies'];
const OFFERED_IF_USED = ['bottleMl', 'breastMs', 'pumpedMl'];

/** The bare number over a bar. The card's caption names its unit. */
const barText = (figure, value, units) => {
  if (figure === 'sleepMs') return (value / HOUR).toFixed(1);
  if (figure === 'breastMs') return fromStored(value, 'min');
  return figure.endsWith('Ml') ? fromStored(value, units.volume) : value;
};

const WeekCard = ({ child }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [figure, setFigure] = useState('feeds');
  const { days, totals, averages, feedIntervalMs } = useWeekSummary(child);

  const figures = [...ALWAYS_OFFERED, ...OFFERED_IF_USED.filter((name) => totals[name] > 0)];
  const describe = (name, value) =>
    value === null ? '–' : describeFigure(name, value, { format });
  const caption = t(`history.week.captions.${figure}`, { unit: format.units.volume });
  const spokenDays = days.map((day) => `${format.day(day.date)} ${describe(figure, day[figure])}`);

  return (
    <Card>
      <Row spread wrap gap="xs">
        <Heading>{t('history.week.title')}</Heading>
        <AppText variant="detail" tone="muted">
          {caption}
        </AppText>
      </Row>
      <Segments
        label={t('history.week.title')}
        options={figures.map((name) => ({
          value: name,
          tone: FIGURE_TONES[name],
          label: t(`history.figures.${name}`),
        }))}
        value={figure}
        onChange={setFigure}
      />
      <BarChart
        tone={FIGURE_TONES[figure]}
        summary={`${caption}: ${spokenDays.join(', ')}`}
        bars={days.map((day) => ({
          key: day.date,
          label: format.weekday(day.date),
          value: day[figure],
          text: barText(figure, day[figure], format.units),
          isPartial: day === days.at(-1),
        }))}
      />
      <Row gap="xs">
        <Stat value={describe(figure, averages[figure])} label={t('history.week.average')} />
        <Stat value={describe(figure, totals[figure])} label={t('history.week.total')} />
        {figure === 'feeds' && (
          <Stat
            value={describe('feedIntervalMs', feedIntervalMs)}
            label={t('history.week.interval')}
          />
        )}
      </Row>
    </Card>
  );
};

export default WeekCard;
