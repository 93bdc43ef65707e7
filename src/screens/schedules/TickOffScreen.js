import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  doneFields,
  firstOfEachSeries,
  isForEveryChild,
  validateDoneDate,
  withStatus,
} from '../../../rules/schedules/index.js';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import CheckRow from '../../components/CheckRow.js';
import DateField from '../../components/forms/DateField.js';
import { usePlan } from '../../components/schedules/usePlan.js';
import Sheet from '../../components/Sheet.js';
import { useHandler } from '../../context/useAction.js';
import { useToday } from '../../context/useClock.js';
import { useCloseScreen } from '../../context/useCloseScreen.js';
import { useRecordAsOpened } from '../../context/useRecords.js';
import { useUndoableEdits } from '../../context/useUndoableEdits.js';
import { describeAppointment, describeUsualAge } from '../../utils/describeAppointment.js';
import { toFormResult } from '../../utils/formResult.js';

const STATUSES = { due: ['due'], earlier: ['earlier', 'closed'] };

/** Marks several done at once: the `due` ones of one visit, or the `earlier` ones without a date. */
const TickOffScreen = ({ route }) => {
  const { kind, childId, which } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const edits = useUndoableEdits();
  const closeScreen = useCloseScreen();
  const isOneVisit = which === 'due';

  const child = useRecordAsOpened('child', childId);
  const offered = withStatus(usePlan(kind, child), ...STATUSES[which]);
  const likely = (isOneVisit ? firstOfEachSeries(offered) : offered).filter(isForEveryChild);
  const [ticks, setTicks] = useState(() => Object.fromEntries(likely.map(({ id }) => [id, true])));
  const chosen = offered.filter(({ id }) => ticks[id]);

  const { control, handleSubmit } = useForm({
    defaultValues: { date: isOneVisit ? today : null },
    resolver: ({ date }) => toFormResult(validateDoneDate(date, { child, today })),
  });

  const saveChosen = async ({ date }) => {
    const done = chosen.map((appointment) => doneFields(appointment, date));
    await edits.saveMany(kind, done, t('schedules.tickOff.saved', { count: done.length }));
    closeScreen();
  };
  const handleSave = useHandler(() => handleSubmit(saveChosen)());

  return (
    <Sheet
      title={t(`schedules.tickOff.${which}`)}
      footer={
        <AppButton
          label={t('schedules.tickOff.save', { count: chosen.length })}
          disabled={chosen.length === 0}
          onPress={handleSave}
        />
      }
    >
      {!isOneVisit && (
        <AppText tone="muted">{t('schedules.tickOff.earlierText', { name: child.name })}</AppText>
      )}
      <View>
        {offered.map((appointment) => (
          <CheckRow
            key={appointment.id}
            tone="nappy"
            title={describeAppointment(appointment, { t })}
            detail={describeUsualAge(appointment)}
            checked={Boolean(ticks[appointment.id])}
            onChange={(isTicked) => setTicks({ ...ticks, [appointment.id]: isTicked })}
          />
        ))}
      </View>
      {isOneVisit && (
        <DateField control={control} name="date" label={t('schedules.dateFields.done.label')} />
      )}
    </Sheet>
  );
};

export default TickOffScreen;
