import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import ListRow from '../ListRow.js';

const FIRST_ROWS = 5;
const FURTHER_ROWS = 50;

/** The rows that were skipped for one reason. */
const SkippedGroup = ({ title, rows }) => {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(0);
  const isOpen = shownCount > 0;

  return (
    <View>
      <ListRow
        title={title}
        detail={t('transfer.skipped.rows', { count: rows.length })}
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'expand-less' : 'expand-more'} tone="muted" />}
        onPress={() => setShownCount(isOpen ? 0 : FIRST_ROWS)}
      />
      {rows.slice(0, shownCount).map(({ fileName, row, text }, index) => (
        <View key={index} accessible style={styles.row}>
          <AppText variant="caption" tone="muted">
            {t('transfer.skipped.place', { fileName, row })}
          </AppText>
          <AppText variant="detail">{text}</AppText>
        </View>
      ))}
      {isOpen && rows.length > shownCount && (
        <AppButton
          compact
          variant="text"
          label={t('transfer.skipped.more')}
          onPress={() => setShownCount(shownCount + FURTHER_ROWS)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE.md },
});

export default SkippedGroup;
