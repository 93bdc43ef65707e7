import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { SPACE, TAB_BAR_HEIGHT } from '../../constants/theme.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useObservable } from '../../context/useObservable.js';
import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import Toast from './Toast.js';

const MOST_OF_WINDOW = 0.8;

const Question = ({ title, message, confirmLabel, cancelLabel, isDestructive, answer }) => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  // It would cover the answers.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Dialog visible onDismiss={() => answer(false)}>
      <View role="alertdialog" aria-label={title}>
        <ScrollView
          alwaysBounceVertical={false}
          style={{ maxHeight: height * MOST_OF_WINDOW }}
          contentContainerStyle={styles.question}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText tone="muted">{message}</AppText>
          <AppButton
            label={confirmLabel}
            tone={isDestructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <AppButton
            label={cancelLabel ?? t('common.cancel')}
            variant="soft"
            tone="neutral"
            onPress={() => answer(false)}
          />
        </ScrollView>
      </View>
    </Dialog>
  );
};

const FeedbackHost = () => {
  const { state, dismissToast } = useFeedback();
  const { toast, question, footer } = useObservable(state);

  return (
    <>
      {toast && (
        <Toast
          key={toast.key}
          toast={toast}
          bottom={footer?.top ?? TAB_BAR_HEIGHT}
          onDismiss={dismissToast}
        />
      )}
      {question && <Question {...question} />}
    </>
  );
};

const styles = StyleSheet.create({
  question: { gap: SPACE.md, padding: SPACE.xl, paddingTop: 0 },
});

export default FeedbackHost;
