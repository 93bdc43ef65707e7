import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isBorn } from '../../../rules/children/index.js';
import { growthTrend, INDICATOR_NAMES } from '../../../rules/growth/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { useRecords } from '../../context/useRecords.js';
import AppButton from '../AppButton.js';
import Intro from '../Intro.js';
import OrientationNote from '../OrientationNote.js';
import RowGroup from '../RowGroup.js';
import SourceList from '../SourceList.js';
import ChartCard from './ChartCard.js';
import HealthStoreRow from './HealthStoreRow.js';
import MeasurementList from './MeasurementList.js';
import TrendCard from './TrendCard.js';

const SOURCES = [
  {
    title: 'World Health Organization: WHO Child Growth Standards',
    url: 'https://www.who.int/tools/child-growth-standards',
  },
  {
    title: 'NICE NG75: Faltering growth',
    url: 'https://www.nice.org.uk/guidance/ng75/chapter/Recommendations',
  },
];

const BabyGrowth = ({ child }) => {
  const { healthStore } = useServices();
  const measurements = useRecords('measurement', { childId: child.id });
  const [shownIndicator, setShownIndicator] = useState('weight');

  const trends = useMemo(
    () => INDICATOR_NAMES.map((indicator) => growthTrend({ child, measurements, indicator })),
    [child, measurements],
  );
  const trend = trends.find(({ indicator }) => indicator === shownIndicator);

  return (
    <>
      <ChartCard child={child} trend={trend} onIndicatorChange={setShownIndicator} />
      {trend.latest && <TrendCard child={child} trend={trend} />}
      <OrientationNote />
      {measurements.length > 0 && (
        <MeasurementList child={child} measurements={measurements} trends={trends} />
      )}
      {healthStore && (
        <RowGroup>
          <HealthStoreRow />
        </RowGroup>
      )}
      <SourceList sources={SOURCES} />
    </>
  );
};

const GrowthTab = ({ child }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isBorn(child)) return <BabyGrowth child={child} />;

  return (
    <Intro icon="show-chart" title={t('growth.expected.title')} text={t('growth.expected.text')}>
      <AppButton
        variant="raised"
        label={t('growth.expected.action')}
        onPress={() => navigation.navigate('MaternityRecord', { childId: child.id })}
      />
    </Intro>
  );
};

export default GrowthTab;
