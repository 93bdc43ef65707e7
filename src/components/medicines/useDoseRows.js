import { useTranslation } from 'react-i18next';

import {
  currentRounds,
  dosesInLastDay,
  inClockOrder,
  isAsNeeded,
  isInUseOn,
} from '../../../rules/medicines/index.js';
import { daysBetween } from '../../../rules/time/index.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useNow, useToday } from '../../context/useClock.js';
import { formatClock } from '../../utils/format.js';
import { useDoseWords } from './useDoseWords.js';

const OTHER_NIGHTS = { '-1': 'lastNight', 1: 'tonight' };

/** The props of a DoseRow for each of today's doses, then for each medicine given as needed. */
export const useDoseRows = (medicines, doses) => {
  const { t } = useTranslation();
  const words = useDoseWords();
  const now = useNow();
  const today = useToday();
  const timeZone = useTimeZone();

  const positionOf = ({ times }, { plannedTime }) =>
    times.length > 1 &&
    t('medicines.position', { count: inClockOrder(times).indexOf(plannedTime) + 1, ordinal: true });

  const expectedAt = (slot, date) =>
    t(slot.learnedFrom > 0 ? 'medicines.usually' : 'medicines.planned', {
      time: formatClock(slot.usualTime),
      context: OTHER_NIGHTS[daysBetween(today, date)],
    });

  const roundRow = (medicine, { slot, date, doses: given }) => {
    const isGiven = given.length > 0;

    return {
      medicine,
      plannedTime: slot.plannedTime,
      status: isGiven ? 'given' : 'open',
      position: positionOf(medicine, slot),
      lastDose: given.at(-1),
      lines: isGiven
        ? given.map((dose) => t('medicines.given', { byWhom: words.byWhom(dose) }))
        : [expectedAt(slot, date)],
    };
  };

  const asNeededRow = (medicine) => {
    const given = dosesInLastDay({ medicine, doses, now });
    const lastDose = given.at(-1);
    const lines = [
      lastDose && t('medicines.lastGiven', { byWhom: words.byWhom(lastDose) }),
      t('medicines.inLastDay', { count: given.length }),
    ].filter(Boolean);

    return { medicine, status: 'asNeeded', lastDose, lines };
  };

  const roundRows = medicines.flatMap((medicine) =>
    currentRounds({ medicine, doses, now, timeZone }).map((round) => roundRow(medicine, round)),
  );

  return [
    // By planned time, not usual time, so that no row moves under the thumb that ticked it.
    ...roundRows.sort((a, b) => a.plannedTime - b.plannedTime),
    ...medicines.filter((one) => isAsNeeded(one) && isInUseOn(one, today)).map(asNeededRow),
  ];
};
