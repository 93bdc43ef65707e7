import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { useAnnouncement } from '../../context/useAnnouncement.js';
import { useProblemText } from '../../context/useProblemText.js';
import AppText from '../AppText.js';

/** A field's label above it, and its error or hint below. */
const FieldFrame = ({ label, hint, error, style, children }) => {
  const problemText = useProblemText();
  const errorText = error && problemText(error.message);

  useAnnouncement(errorText);

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <AppText variant="label" style={styles.text}>
          {label}
        </AppText>
      )}
      {children}
      {error && (
        <AppText role="alert" variant="detail" tone="danger" style={styles.text}>
          {errorText}
        </AppText>
      )}
      {Boolean(hint) && !error && (
        <AppText variant="detail" tone="muted" style={styles.text}>
          {hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  text: { paddingHorizontal: SPACE.xs },
});

export default FieldFrame;
