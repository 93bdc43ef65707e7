import { greatest, groups, sort } from 'd3-array';

import { daysLogging, summarise } from '../../../rules/summaries/index.js';
import { dateAt } from '../../../rules/time/index.js';
import { describeAppointment } from '../../utils/describeAppointment.js';
import { describeFigure } from '../../utils/describeEntry.js';
import { joinDetails, joinSentences } from '../../utils/format.js';

const FIGURES = ['feeds', 'breastMs', 'bottleMl', 'wetNappies', 'dirtyNappies', 'sleepMs'];
const NOT_LOGGED = '–';

// What fits on two pages beside a month of days.
const MOST_TEMPERATURES = 24;

// Paper is read on another day, so nothing here says "today" or "yesterday".
const momentOf = (instant, { timeZone }, format) =>
  `${format.dayAndMonth(dateAt(instant, timeZone))}, ${format.time(instant)}`;

export const daysSection = (facts, { t, format }) => {
  const title = t('report.days');
  const { days, totals, averages, feedIntervalMs } = summarise(facts);
  const figures = FIGURES.filter((figure) => totals[figure] > 0);
  if (figures.length === 0) return { title, remark: t('report.none') };

  const toCell = (day, figure) =>
    daysLogging([day], figure).length > 0
      ? describeFigure(figure, day[figure], { format })
      : NOT_LOGGED;
  const interval =
    feedIntervalMs && t('report.interval', { duration: format.duration(feedIntervalMs) });

  return {
    title,
    table: {
      head: [t('common.date'), ...figures.map((figure) => t(`report.figures.${figure}`))],
      rows: days.map((day) => [
        `${format.weekday(day.date)} ${format.dayAndMonth(day.date)}`,
        ...figures.map((figure) => toCell(day, figure)),
      ]),
      foot: [
        t('history.week.average'),
        ...figures.map((figure) => describeFigure(figure, averages[figure], { format })),
      ],
    },
    remark: joinSentences(interval, t('report.daysNote')),
  };
};

export const temperatureSection = (facts, { t, format }) => {
  const title = t('report.temperatures');
  const readings = facts.events.filter(
    ({ type, startAt }) => type === 'temperature' && dateAt(startAt, facts.timeZone) >= facts.from,
  );
  if (readings.length === 0) return { title, remark: t('report.none') };

  const describe = ({ startAt, temperatureC }) =>
    joinDetails(momentOf(startAt, facts, format), format.temperature(temperatureC));
  const highest = describe(greatest(readings, ({ temperatureC }) => temperatureC));
  const isCut = readings.length > MOST_TEMPERATURES;

  return {
    title,
    items: readings.slice(-MOST_TEMPERATURES).map(describe),
    remark: isCut
      ? t('report.latestOf', { shown: MOST_TEMPERATURES, total: readings.length, highest })
      : '',
  };
};

export const medicineSection = (facts, { t, format }) => {
  const title = t('report.medicines');
  const nameOf = ({ medicationId }) =>
    facts.medications.find(({ id }) => id === medicationId)?.name;
  const given = groups(facts.doses.filter(nameOf), (dose) => joinDetails(nameOf(dose), dose.dose));
  if (given.length === 0) return { title, remark: t('report.none') };

  const toRow = ([medicine, doses]) => [
    medicine,
    doses.length,
    ...[doses[0], doses.at(-1)].map(({ takenAt }) => momentOf(takenAt, facts, format)),
  ];
  const head = ['medicine', 'doses', 'first', 'last'].map((column) =>
    t(`report.doseColumns.${column}`),
  );
  return { title, table: { head, rows: given.map(toRow) } };
};

export const vaccinationSection = ({ vaccinations }, { t, format }) => {
  const done = vaccinations.filter(({ status }) => status === 'done');
  const visits = sort(
    groups(done, ({ doneOn }) => doneOn ?? ''),
    ([date]) => date,
  );
  const nameOf = (vaccination) => describeAppointment(vaccination, { t });

  return {
    title: t('report.vaccinations'),
    items: visits.map(
      ([date, given]) =>
        `${date ? format.fullDate(date) : t('report.undated')}: ${given.map(nameOf).join('; ')}`,
    ),
    remark: done.length === 0 ? t('report.none') : '',
  };
};
