import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { suggestionsFor } from '../../../rules/ask/suggestions.js';
import { stageOn } from '../../../rules/children/index.js';
import { SPACE } from '../../constants/theme.js';
import { useChild } from '../../context/ChildContext.js';
import { useToday } from '../../context/useClock.js';
import AppText from '../AppText.js';
import Chip from '../Chip.js';

const SHOWN = 3;

/** Questions for the selected child's age, leaving out those in `exchanges`. */
const Suggestions = ({ exchanges, onAsk }) => {
  const { t } = useTranslation();
  const child = useChild();
  const today = useToday();

  const questions = (child ? suggestionsFor(stageOn(child, today)) : [])
    .map((id) => t(`ask.suggestions.${id}`))
    .filter((suggestion) => !exchanges.some(({ question }) => question === suggestion))
    .slice(0, SHOWN);
  if (questions.length === 0) return null;

  return (
    <View role="group" aria-label={t('ask.suggested')} style={styles.suggestions}>
      <AppText variant="label" tone="muted" style={styles.heading}>
        {t('ask.suggested')}
      </AppText>
      {questions.map((question) => (
        <Chip key={question} label={question} style={styles.chip} onPress={() => onAsk(question)} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  suggestions: { alignItems: 'flex-end', gap: SPACE.sm, marginTop: 'auto' },
  heading: { paddingRight: SPACE.sm },
  chip: { paddingHorizontal: SPACE.lg },
});

export default Suggestions;
