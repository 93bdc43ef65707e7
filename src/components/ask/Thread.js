import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardChatScrollView, KeyboardController } from 'react-native-keyboard-controller';

import { SCROLL_FADE, SPACE } from '../../constants/theme.js';
import AppButton from '../AppButton.js';
import AskWelcome from './AskWelcome.js';
import ClearThread from './ClearThread.js';
import Exchange from './Exchange.js';
import Suggestions from './Suggestions.js';

const PAGE = 10;

const withWaiting = (exchanges, waiting) =>
  waiting && !exchanges.some(({ id }) => id === waiting.id)
    ? [...exchanges, waiting].sort((a, b) => a.askedAt - b.askedAt)
    : exchanges;

const Thread = ({ thread, waiting, onAsk }) => {
  const { t } = useTranslation();
  const tabBarHeight = useBottomTabBarHeight();
  const scroller = useRef(null);
  const scrolledTo = useRef(null);
  const [shownCount, setShownCount] = useState(PAGE);

  const exchanges = withWaiting(thread.exchanges, waiting);
  const shown = exchanges.slice(-shownCount);
  const latest = shown.at(-1);
  // It is measured afresh when earlier months arrive from storage and push it down.
  const latestKey = `${latest?.id} ${exchanges.length}`;

  // An answer is read from its start, so the thread stops at the latest question, not at its end.
  const handleLatestLayout = ({ nativeEvent }) => {
    const step = `${latestKey} ${latest === waiting}`;
    if (scrolledTo.current === step) return;
    scrolledTo.current = step;

    const place = { y: nativeEvent.layout.y - SPACE.sm, animated: false };
    // Android can scroll to new content only once it has drawn it.
    const showLatest = () => requestAnimationFrame(() => scroller.current?.scrollTo(place));
    showLatest();
    // A closing keyboard pulls the thread back to where it was, away from the Help card.
    if (!latest.answer) KeyboardController.dismiss().then(showLatest);
  };

  return (
    <KeyboardChatScrollView
      ref={scroller}
      offset={tabBarHeight}
      keyboardLiftBehavior="whenAtEnd"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {!exchanges.some(({ answer }) => answer) && <AskWelcome />}
      {exchanges.length > shown.length && (
        <AppButton
          compact
          variant="raised"
          label={t('ask.earlier')}
          onPress={() => setShownCount(shownCount + PAGE)}
        />
      )}
      {shown.map((exchange) => (
        <View
          key={exchange === latest ? latestKey : exchange.id}
          onLayout={exchange === latest ? handleLatestLayout : undefined}
        >
          <Exchange exchange={exchange} onRemove={() => thread.removeHelp(exchange.id)} />
        </View>
      ))}
      {(!latest || latest.answer) && <Suggestions exchanges={shown} onAsk={onAsk} />}
      {latest?.answer && <ClearThread onClear={thread.clear} />}
    </KeyboardChatScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg, paddingTop: SCROLL_FADE.top },
});

export default Thread;
