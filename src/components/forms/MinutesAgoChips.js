import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MINUTE } from '../../../rules/time/index.js';
import { SPACE } from '../../constants/theme.js';
import Chip from '../Chip.js';
import Row from '../Row.js';

const MINUTES_AGO = [5, 15, 30];

const MinutesAgoChips = ({ onPick }) => {
  const { t } = useTranslation();

  return (
    <Row gap="sm">
      {MINUTES_AGO.map((minutes) => (
        <Chip
          key={minutes}
          label={t('time.ago', { duration: t('time.minutes', { minutes }) })}
          style={styles.chip}
          onPress={() => onPick(Date.now() - minutes * MINUTE)}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  chip: { flex: 1, alignSelf: 'stretch', paddingHorizontal: SPACE.xs },
});

export default memo(MinutesAgoChips);
