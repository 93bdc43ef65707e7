import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { SCROLL_FADE, SPACE } from '../../constants/theme.js';
import { useFormat } from '../../context/FormatContext.js';
import { useNow } from '../../context/useClock.js';
import AppButton from '../AppButton.js';
import Intro from '../Intro.js';
import ListRow from '../ListRow.js';
import Notice from '../Notice.js';
import RowGroup from '../RowGroup.js';
import SyncNotices from '../SyncNotices.js';
import DayHeading from './DayHeading.js';
import EntryRow from './EntryRow.js';
import { SCREENFUL, useHistoryItems } from './useHistoryItems.js';
import WeekCard from './WeekCard.js';

const Overview = ({ child }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <WeekCard child={child} />
      <RowGroup>
        <ListRow
          icon="view-week"
          tone="sleep"
          title={t('history.patterns')}
          detail={t('history.patternsDetail')}
          onPress={() => navigation.navigate('Patterns')}
        />
      </RowGroup>
    </>
  );
};

/** The days up to `until`, or up to today under the week's summary. */
const HistoryList = ({ child, until, onBackToToday }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { items, isLoaded, hasEarlier, showEarlier } = useHistoryItems(child, until);
  const isEmpty = isLoaded && items.length === 0;
  const emptyWords = until ? 'history.gap' : 'history.empty';

  const renderItem = ({ item }) =>
    item.day ? (
      <DayHeading day={item.day} />
    ) : (
      <EntryRow event={item.event} date={item.date} now={now} />
    );

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={SCREENFUL}
      windowSize={7}
      onEndReached={showEarlier}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncNotices />
          {until && (
            <Notice
              icon="event"
              text={t('history.showingUntil', { date: format.fullDate(until) })}
              onPress={onBackToToday}
            />
          )}
          {!until && !isEmpty && <Overview child={child} />}
        </View>
      }
      ListEmptyComponent={
        isEmpty ? (
          <Intro icon="bar-chart" title={t(`${emptyWords}.title`)} text={t(`${emptyWords}.text`)} />
        ) : null
      }
      ListFooterComponent={
        hasEarlier || !isLoaded ? (
          <AppButton
            variant="raised"
            label={t('history.earlier')}
            isBusy={!isLoaded}
            style={styles.earlier}
            onPress={showEarlier}
          />
        ) : null
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACE.lg,
    paddingTop: SCROLL_FADE.top,
    paddingBottom: SPACE.xl,
  },
  header: { gap: SPACE.md },
  earlier: { marginTop: SPACE.md },
});

export default HistoryList;
