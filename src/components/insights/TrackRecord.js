import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FEWEST_INTERVALS } from '../../../rules/forecast/index.js';
import { trackRecord } from '../../../rules/forecast/trackRecord.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useRecentRecords } from '../../context/useRecords.js';
import { joinSentences } from '../../utils/format.js';
import ListRow from '../ListRow.js';

// Twenty windows at one a day, and the two weeks that the first of them was learnt from.
const DAYS_REPLAYED = 35;

const TrackRecord = ({ child, kind, tone }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useTimeZone();
  const [now] = useState(Date.now);
  const events = useRecentRecords('careEvent', child.id, DAYS_REPLAYED);
  const { count, met, usualMiss } = trackRecord({ child, kind, events, now, timeZone });
  const isKnown = count >= FEWEST_INTERVALS;
  const rest =
    isKnown && usualMiss && t('trackRecord.rest', { duration: format.duration(usualMiss) });

  return (
    <ListRow
      icon="track-changes"
      tone={tone}
      title={t(isKnown ? 'trackRecord.met' : 'trackRecord.tooEarly', { met, total: count })}
      detail={joinSentences(rest, t('trackRecord.expected'))}
    />
  );
};

export default TrackRecord;
