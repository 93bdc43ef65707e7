import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FREE_QUESTIONS_A_DAY, QUESTION_LENGTH } from '../../../rules/ask/limits.js';
import { useIsOnline } from '../../context/PhoneContext.js';
import Badge from '../Badge.js';
import Notice from '../Notice.js';

/** The one line above the input: what is in the way, or else how many questions are left. */
const AskStatus = ({ problem, quota }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline || problem === 'errors.unreachable') {
    const text = t(isOnline ? 'ask.unreachable' : 'ask.offline');
    return <Notice icon="cloud-off" tone="amber" title={t('ask.needsConnection')} text={text} />;
  }
  if (problem) {
    const key = problem === 'validation.tooLong' ? 'ask.tooLong' : problem;
    const text = t([key, 'errors.unexpected'], { limit: QUESTION_LENGTH });
    return <Notice role="alert" icon="error-outline" tone="danger" text={text} />;
  }
  if (quota === undefined) return null;

  const label = quota
    ? t('ask.remaining', { count: quota.remaining, limit: FREE_QUESTIONS_A_DAY })
    : t('ask.unlimited');
  const tone = quota?.remaining === 0 ? 'amber' : 'neutral';
  return <Badge label={label} tone={tone} style={styles.counter} />;
};

const styles = StyleSheet.create({
  counter: { alignSelf: 'center' },
});

export default AskStatus;
