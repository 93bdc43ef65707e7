import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { lastFeed } from '../../../rules/care/index.js';
import { forecastRhythm } from '../../../rules/forecast/index.js';
import { CARE_LOOK, FORECAST_LOOK } from '../../constants/careTypes.js';
import { SPACE } from '../../constants/theme.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useDeferredEntries } from '../../context/useRecords.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Heading from '../Heading.js';
import OrientationNote from '../OrientationNote.js';
import ForecastRow from './ForecastRow.js';
import RhythmStrip from './RhythmStrip.js';

const ForecastCard = ({ child, now }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const events = useDeferredEntries(child.id);
  const looks = { ...FORECAST_LOOK, feed: CARE_LOOK[lastFeed(events)?.type] };
  const forecasts = forecastRhythm({ child, events, now, timeZone }).map((forecast) => ({
    ...forecast,
    ...looks[forecast.kind],
  }));

  if (forecasts.length === 0) return null;

  return (
    <Card style={styles.card}>
      <Heading>{t('forecast.title')}</Heading>
      <RhythmStrip forecasts={forecasts} now={now} />
      <View>
        {forecasts.map((forecast) => (
          <ForecastRow
            key={forecast.kind}
            forecast={forecast}
            now={now}
            onPress={() => navigation.navigate('Forecast', { forecast, childId: child.id })}
          />
        ))}
      </View>
      <View>
        <AppText variant="detail" centred>
          {t('forecast.cues', { name: child.name })}
        </AppText>
        <OrientationNote />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
});

export default memo(ForecastCard);
