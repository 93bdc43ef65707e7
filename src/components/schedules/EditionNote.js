import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { useHousehold } from '../../context/SessionContext.js';
import { joinDetails } from '../../utils/format.js';
import AppText from '../AppText.js';

/** Which schedule this is, and what it leaves out. */
const EditionNote = ({ schedule }) => {
  const { t } = useTranslation();
  const { country } = useHousehold();

  return (
    <View style={styles.note}>
      <AppText variant="detail">{joinDetails(t(`countries.${country}`), schedule.edition)}</AppText>
      {schedule.hint && (
        <AppText variant="caption" tone="muted">
          {schedule.hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  note: { gap: SPACE.xs },
});

export default EditionNote;
