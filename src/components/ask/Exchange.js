import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTone } from '../../context/usePalette.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import { useNameAmongSiblings } from '../children/useNameAmongSiblings.js';
import HelpCard from '../emergency/HelpCard.js';
import RoundButton from '../RoundButton.js';
import Row from '../Row.js';
import Answer from './Answer.js';

// A long message must not push the Help card off the screen.
const LINES_ABOVE_HELP = 3;

/** A question and what came of it: an answer, the Help card, or nothing yet. */
const Exchange = ({ exchange: { askedAt, question, answer, warning }, onRemove }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const withName = useNameAmongSiblings();
  const { ink, fill, onFill } = useTone('primary');

  return (
    <View style={styles.exchange}>
      <AppText variant="caption" tone="muted" centred>
        {withName(answer?.childId, format.dayAndTime(askedAt))}
      </AppText>
      <View style={[styles.question, { backgroundColor: fill }]}>
        <AppText
          selectable={!warning}
          numberOfLines={warning && LINES_ABOVE_HELP}
          style={{ color: onFill }}
        >
          {question}
        </AppText>
      </View>

      {answer && <Answer answer={answer} />}
      {warning && (
        <>
          <HelpCard help={warning.help} subject={warning.subject} />
          <Row style={styles.helpFoot}>
            <AppText variant="detail" tone="muted" style={styles.fill}>
              {t('ask.helpNotKept')}
            </AppText>
            <RoundButton icon="delete-outline" label={t('ask.removeHelp')} onPress={onRemove} />
          </Row>
        </>
      )}
      {!answer && !warning && (
        <Card aria-live="polite" style={styles.waiting}>
          <ActivityIndicator aria-hidden color={ink} />
          <AppText tone="muted">{t('ask.thinking')}</AppText>
        </Card>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  exchange: { gap: SPACE.sm },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: SPACE.xs,
  },
  waiting: { flexDirection: 'row', alignSelf: 'flex-start' },
  helpFoot: { paddingLeft: SPACE.xs },
  fill: { flex: 1 },
});

export default Exchange;
