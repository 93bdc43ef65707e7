import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { SPACE } from '../constants/theme.js';
import { countries, ELSEWHERE, listedCountry } from '../data/phoneNumbers/index.js';
import AppText from './AppText.js';
import CheckRow from './CheckRow.js';
import Icon from './Icon.js';
import ListRow from './ListRow.js';

const CountryDialog = ({ label, country, onPick }) => {
  const { t } = useTranslation();
  const nameOf = (code) => t(`countries.${code}`);
  const sorted = [...countries].sort((a, b) => nameOf(a).localeCompare(nameOf(b)));

  return (
    <Dialog visible onDismiss={() => onPick(country)} style={styles.dialog}>
      <AppText role="heading" variant="title" style={styles.title}>
        {label}
      </AppText>
      <ScrollView role="radiogroup" aria-label={label} contentContainerStyle={styles.list}>
        {[...sorted, ELSEWHERE].map((code) => (
          <CheckRow
            key={code}
            role="radio"
            title={nameOf(code)}
            checked={code === country}
            style={styles.row}
            onChange={() => onPick(code)}
          />
        ))}
      </ScrollView>
    </Dialog>
  );
};

/** A row that names a country and lets another be chosen. */
const CountryRow = ({ label, country, onChange }) => {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const listed = listedCountry(country);

  const handlePick = (picked) => {
    setIsChoosing(false);
    if (picked !== listed) onChange(picked);
  };

  return (
    <>
      <ListRow
        icon="public"
        title={t(`countries.${listed}`)}
        detail={label}
        trailing={<Icon name="expand-more" tone="muted" />}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Portal>
          <CountryDialog label={t('common.chooseCountry')} country={listed} onPick={handlePick} />
        </Portal>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  dialog: { maxHeight: '80%', overflow: 'hidden' },
  title: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.sm },
  list: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.lg },
  row: { minHeight: 0 },
});

export default CountryRow;
