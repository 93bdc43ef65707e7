import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACE } from '../../constants/theme.js';
import { phoneLinesIn } from '../../data/phoneNumbers/index.js';
import AppText from '../AppText.js';
import CallRow from './CallRow.js';

/** A country's lines for one purpose or, where it has none, what to call instead. */
const PublicLines = ({ country, purpose }) => {
  const { t } = useTranslation();
  const lines = phoneLinesIn(country);

  if (lines[purpose].length === 0) {
    return (
      <AppText variant="detail" style={styles.otherwise}>
        {t(`emergency.noLine.${purpose}`, { number: lines.ambulance[0].number })}
      </AppText>
    );
  }

  return (
    <View>
      {lines[purpose].map(({ name, number, note }, index) => (
        <Fragment key={number}>
          {index > 0 && <Divider />}
          <CallRow
            label={name ?? t(`emergency.line.${purpose}`)}
            number={number}
            note={note && t(`emergency.notes.${note}`)}
          />
        </Fragment>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  otherwise: { paddingVertical: SPACE.md },
});

export default PublicLines;
