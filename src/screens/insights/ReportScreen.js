import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isBorn, notBeforeBirth } from '../../../rules/children/index.js';
import { addDays } from '../../../rules/time/index.js';
import AppButton from '../../components/AppButton.js';
import Card from '../../components/Card.js';
import CalendarPicker from '../../components/forms/CalendarPicker.js';
import PeriodSegments, { PERIODS } from '../../components/insights/PeriodSegments.js';
import Intro from '../../components/Intro.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import RowGroup from '../../components/RowGroup.js';
import { usePlan } from '../../components/schedules/usePlan.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import { useChild } from '../../context/ChildContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../context/useAction.js';
import { useToday } from '../../context/useClock.js';
import { useStore } from '../../context/useRecords.js';
import { readReportRecords, renderReport } from '../../services/report/index.js';

const CONTENTS = {
  growth: { icon: 'show-chart', tone: 'primary' },
  days: { icon: 'view-week', tone: 'sleep' },
  temperatures: { icon: 'thermostat', tone: 'coral' },
  medicines: { icon: 'medication', tone: 'amber' },
  vaccinations: { icon: 'vaccines', tone: 'teal' },
};

const ReportMaker = ({ child }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const timeZone = useTimeZone();
  const { printing, sharing } = useServices();
  const vaccinations = usePlan('vaccination', child);
  const [dayCount, setDayCount] = useState(PERIODS[1]);
  const [lastDate, setLastDate] = useState(useToday());
  const [isPicking, setIsPicking] = useState(false);

  const from = notBeforeBirth(child, addDays(lastDate, 1 - dayCount));
  const to = notBeforeBirth(child, lastDate);

  const [handleCreate, isCreating] = useAction(async () => {
    const period = { child, from, to, now: Date.now(), timeZone };
    const records = await readReportRecords(store, period);
    const html = renderReport({ ...period, ...records, vaccinations }, { t, format });
    await sharing.shareFile(await printing.toPdf(html, `lullwren-report-${to}.pdf`));
  });

  return (
    <Screen
      title={t('report.title')}
      showsChild
      footer={
        <AppButton
          icon="picture-as-pdf"
          label={t('report.create')}
          isBusy={isCreating}
          onPress={handleCreate}
        />
      }
    >
      <Card>
        <PeriodSegments value={dayCount} onChange={setDayCount} />
        <ListRow
          icon="calendar-month"
          title={t('report.period', { from: format.date(from), to: format.date(to) })}
          detail={t('report.changeEnd')}
          onPress={() => setIsPicking(true)}
        />
      </Card>
      <Section title={t('report.contents')}>
        <RowGroup>
          {Object.entries(CONTENTS).map(([part, look]) => (
            <ListRow key={part} {...look} title={t(`report.${part}`)} />
          ))}
        </RowGroup>
      </Section>
      <Notice icon="lock-outline" text={t('report.privateStaysOut')} />
      {isPicking && (
        <CalendarPicker
          label={t('report.lastDay')}
          date={to}
          onPick={setLastDate}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
};

const ReportScreen = () => {
  const { t } = useTranslation();
  const child = useChild();

  if (child && isBorn(child)) return <ReportMaker child={child} />;

  return (
    <Screen title={t('report.title')} showsChild>
      <Intro
        icon="description"
        tone="teal"
        title={t('report.emptyTitle')}
        text={t('report.emptyText')}
      />
    </Screen>
  );
};

export default ReportScreen;
