import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { useFormat } from '../../context/FormatContext.js';
import { describeAmount, describeStanding } from '../../utils/describeGrowth.js';
import { joinDetails } from '../../utils/format.js';
import { newestFirst } from '../../utils/newestFirst.js';
import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import ListRow from '../ListRow.js';
import Row from '../Row.js';
import RowGroup from '../RowGroup.js';
import Section from '../Section.js';
import UploadBadge from '../UploadBadge.js';

const SHOWN_AT_FIRST = 4;
const SHOWN_PER_TAP = 20;

const Reading = ({ indicator, point }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View style={styles.reading}>
      {point && (
        <>
          <AppText>{describeAmount(indicator, point.value, { format })}</AppText>
          <AppText variant="caption" tone="muted">
            {joinDetails(t(`growth.indicators.${indicator}`), describeStanding(point, { t }))}
          </AppText>
        </>
      )}
    </View>
  );
};

const MeasurementList = ({ child, measurements, trends }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
  const shown = newestFirst(measurements, 'date').slice(0, shownCount);
  const ageOn = (date) =>
    date === child.birthDate ? t('growth.atBirth') : format.age(child, date);

  return (
    <Section title={t('growth.measurements')}>
      <RowGroup>
        {shown.map((measurement) => (
          <ListRow
            key={measurement.id}
            title={joinDetails(format.date(measurement.date), ageOn(measurement.date))}
            onPress={() =>
              navigation.navigate('Measurement', { childId: child.id, id: measurement.id })
            }
          >
            <Row gap="sm" style={styles.readings}>
              {trends.map(({ indicator, points }) => (
                <Reading
                  key={indicator}
                  indicator={indicator}
                  point={points.find(({ id }) => id === measurement.id)}
                />
              ))}
            </Row>
            <Row>
              <UploadBadge record={measurement} />
            </Row>
          </ListRow>
        ))}
        {shownCount < measurements.length && (
          <AppButton
            variant="text"
            label={t('common.showEarlier')}
            onPress={() => setShownCount(shownCount + SHOWN_PER_TAP)}
          />
        )}
      </RowGroup>
    </Section>
  );
};

const styles = StyleSheet.create({
  readings: { alignItems: 'flex-start', paddingVertical: SPACE.xs },
  reading: { flex: 1 },
});

export default MeasurementList;
