import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { beforeBirthProblems } from '../../../rules/children/index.js';
import { DATE_FIELDS, OUTCOMES } from '../../../rules/records/kinds/schedules.js';
import { identityOf, likelyDoneDate } from '../../../rules/schedules/index.js';
import ChoiceField from '../../components/forms/ChoiceField.js';
import DateField from '../../components/forms/DateField.js';
import FormActions from '../../components/forms/FormActions.js';
import TextField from '../../components/forms/TextField.js';
import ItemFacts from '../../components/schedules/ItemFacts.js';
import { usePlan } from '../../components/schedules/usePlan.js';
import Sheet from '../../components/Sheet.js';
import { useToday } from '../../context/useClock.js';
import { useRecordForm } from '../../context/useRecordForm.js';
import { useRecordAsOpened } from '../../context/useRecords.js';
import { describeAppointment } from '../../utils/describeAppointment.js';

const DOSE_OPTIONS = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

/** Ticks off or books a check-up or a dose, or adds one of the parent's own. */
const AppointmentScreen = ({ route }) => {
  const { kind, childId, id } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const child = useRecordAsOpened('child', childId);
  const plan = usePlan(kind, child);
  const [appointment] = useState(() => plan.find((one) => one.id === id));
  const { planned, done } = DATE_FIELDS[kind];

  const form = useRecordForm({
    kind,
    record: appointment?.record,
    defaults: {
      childId,
      name: '',
      note: null,
      [planned]: null,
      outcome: appointment && appointment.status !== 'upcoming' ? 'done' : 'planned',
      ...(appointment && identityOf(appointment)),
    },
    proposed: appointment?.status === 'done' ? {} : { [done]: likelyDoneDate(appointment, today) },
    // The date that is not on screen is not kept, so nothing hidden can be wrong.
    toFields: (values) => ({
      ...values,
      [planned]: values.outcome === 'planned' ? values[planned] : null,
      [done]: values.outcome === 'done' ? values[done] : null,
    }),
    findProblems: (fields) =>
      beforeBirthProblems(child, { [planned]: fields[planned], [done]: fields[done] }),
  });
  const { control } = form;
  const outcome = useWatch({ control, name: 'outcome' });
  const dateField = DATE_FIELDS[kind][outcome];

  return (
    <Sheet
      title={appointment ? describeAppointment(appointment, { t }) : t(`schedules.${kind}.add`)}
      footer={<FormActions form={form} />}
    >
      {appointment?.item ? (
        <ItemFacts appointment={appointment} />
      ) : (
        <TextField control={control} name="name" label={t(`schedules.${kind}.name`)} />
      )}
      {!appointment?.item && kind === 'vaccination' && (
        <ChoiceField
          control={control}
          name="doseNo"
          label={t('schedules.dose')}
          options={DOSE_OPTIONS}
        />
      )}
      <ChoiceField
        control={control}
        name="outcome"
        label={t('schedules.outcome')}
        options={OUTCOMES.map((value) => ({ value, label: t(`schedules.outcomes.${value}`) }))}
      />
      {dateField && (
        <DateField
          key={dateField}
          control={control}
          name={dateField}
          label={t(`schedules.dateFields.${outcome}.label`)}
          hint={t(`schedules.dateFields.${outcome}.hint`)}
          allowsFuture={outcome === 'planned'}
        />
      )}
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={t('common.optional')}
        multiline
      />
    </Sheet>
  );
};

export default AppointmentScreen;
