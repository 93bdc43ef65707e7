import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../constants/theme.js';
import { countries, ELSEWHERE, listedCountry } from '../data/phoneNumbers/index.js';
import CheckRow from './CheckRow.js';
import Icon from './Icon.js';
import ListRow from './ListRow.js';
import PickerDialog from './PickerDialog.js';

const CountryDialog = ({ label, country, onPick }) => {
  const { t } = useTranslation();
  const nameOf = (code) => t(`countries.${code}`);
  const sorted = [...countries].sort((a, b) => nameOf(a).localeCompare(nameOf(b)));

  return (
    <PickerDialog title={label} onClose={() => onPick(country)}>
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
    </PickerDialog>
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
        <CountryDialog label={t('common.chooseCountry')} country={listed} onPick={handlePick} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.lg },
  row: { minHeight: 0 },
});

export default CountryRow;
