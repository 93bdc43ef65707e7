import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { roundToStep } from '../../../rules/forecast/display.js';
import { FEWEST_INTERVALS } from '../../../rules/forecast/index.js';
import AppText from '../../components/AppText.js';
import TrackRecord from '../../components/insights/TrackRecord.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import OrientationNote from '../../components/OrientationNote.js';
import Sheet from '../../components/Sheet.js';
import { useFormat } from '../../context/FormatContext.js';
import { useNow } from '../../context/useClock.js';
import { useRecord } from '../../context/useRecords.js';
import { describeForecast } from '../../utils/describeForecast.js';

/** Why a window is where it is. */
const ForecastScreen = ({ route }) => {
  const { forecast, childId } = route.params;
  const { kind, tone, confidence, basedOnCount, countedFrom } = forecast;
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const child = useRecord('child', childId);
  const { window } = describeForecast(forecast, { t, format, now });
  const after = (instant) => format.duration(roundToStep(instant - countedFrom));
  const basis = basedOnCount < FEWEST_INTERVALS ? 'byAge' : 'learned';

  return (
    <Sheet title={t(`forecast.kinds.${kind}`)}>
      <AppText variant="display" tone={tone} centred>
        {window}
      </AppText>
      <View>
        <ListRow
          icon="schedule"
          tone={tone}
          title={t(`forecast.why.countedFrom.${kind}`, { time: format.time(countedFrom) })}
          detail={t(`forecast.why.${basis}`, {
            from: after(forecast.windowStart),
            to: after(forecast.windowEnd),
          })}
        />
        <ListRow
          icon="insights"
          tone={tone}
          title={t(`forecast.why.confidence.${confidence}`)}
          detail={t(`forecast.why.${basis}Count`, {
            count: basedOnCount,
            needed: FEWEST_INTERVALS,
          })}
        />
        {child && <TrackRecord child={child} kind={kind} tone={tone} />}
      </View>
      <Notice
        icon="favorite-border"
        tone={tone}
        title={t('forecast.why.cuesTitle')}
        text={t(`forecast.why.cues.${kind}`)}
      />
      <OrientationNote />
    </Sheet>
  );
};

export default ForecastScreen;
