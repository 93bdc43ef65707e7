import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import NoChild from '../../components/children/NoChild.js';
import CalendarPicker from '../../components/forms/CalendarPicker.js';
import HistoryList from '../../components/history/HistoryList.js';
import RoundButton from '../../components/RoundButton.js';
import Screen from '../../components/Screen.js';
import { useChild } from '../../context/ChildContext.js';
import { useToday } from '../../context/useClock.js';

const HistoryScreen = () => {
  const { t } = useTranslation();
  const child = useChild();
  const today = useToday();
  const [until, setUntil] = useState(null);
  const [isPicking, setIsPicking] = useState(false);

  if (!child) {
    return (
      <Screen title={t('tabs.History')}>
        <NoChild />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('tabs.History')}
      scroll={false}
      action={
        <RoundButton
          icon="calendar-month"
          label={t('history.goToDay')}
          onPress={() => setIsPicking(true)}
        />
      }
    >
      <HistoryList
        key={`${child.id}/${until}`}
        child={child}
        until={until}
        onBackToToday={() => setUntil(null)}
      />
      {isPicking && (
        <CalendarPicker
          label={t('history.goToDay')}
          date={until ?? today}
          onPick={(date) => setUntil(date === today ? null : date)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
};

export default HistoryScreen;
