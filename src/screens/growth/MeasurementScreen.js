import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ageDaysOn, beforeBirthProblems } from '../../../rules/children/index.js';
import { findJumps, FIRST_STANDING_DAY, INDICATORS } from '../../../rules/growth/index.js';
import AmountField from '../../components/forms/AmountField.js';
import DateField from '../../components/forms/DateField.js';
import FormActions from '../../components/forms/FormActions.js';
import Sheet from '../../components/Sheet.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useToday } from '../../context/useClock.js';
import { useRecordForm } from '../../context/useRecordForm.js';
import { useRecord, useRecordAsOpened, useRecords } from '../../context/useRecords.js';
import { describeAmount } from '../../utils/describeGrowth.js';

const MeasurementScreen = ({ route }) => {
  const { childId, id } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { confirm } = useFeedback();
  const child = useRecordAsOpened('child', childId);
  const record = useRecord('measurement', id);
  const measurements = useRecords('measurement', { childId });

  const describeJump = ({ indicator, value, previous }) =>
    t('growth.jump.text', {
      title: t(`growth.fields.${indicator}`),
      value: describeAmount(indicator, value, { format }),
      previous: describeAmount(indicator, previous.value, { format }),
      date: format.date(previous.date),
    });

  const confirmJumps = (jumps) =>
    jumps.length === 0 ||
    confirm({
      title: t('growth.jump.title'),
      message: [...jumps.map(describeJump), t('growth.jump.why')].join('\n'),
      confirmLabel: t('growth.jump.confirm'),
      cancelLabel: t('growth.jump.cancel'),
    });

  const form = useRecordForm({
    kind: 'measurement',
    record,
    defaults: { childId, date: useToday(), weightG: null, lengthMm: null, headMm: null },
    findProblems: ({ date }) => beforeBirthProblems(child, { date }),
    beforeSave: (fields) => confirmJumps(findJumps({ fields, original: record, measurements })),
  });

  const date = useWatch({ control: form.control, name: 'date' });
  const posture = ageDaysOn(child, date) >= FIRST_STANDING_DAY ? 'standing' : 'lying';
  const hints = { length: t(`growth.posture.${posture}`) };

  return (
    <Sheet
      title={t(form.isEditing ? 'growth.edit' : 'growth.add')}
      footer={<FormActions form={form} />}
    >
      {Object.entries(INDICATORS).map(([indicator, { field, quantity }]) => (
        <AmountField
          key={field}
          control={form.control}
          name={field}
          label={t(`growth.fields.${indicator}`)}
          hint={hints[indicator]}
          unit={format.units[quantity]}
        />
      ))}
      <DateField control={form.control} name="date" label={t('common.date')} />
    </Sheet>
  );
};

export default MeasurementScreen;
