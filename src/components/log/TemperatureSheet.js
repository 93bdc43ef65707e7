import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ageDaysOn } from '../../../rules/children/index.js';
import { TEMPERATURE_C } from '../../../rules/records/kinds/care.js';
import { dateAt } from '../../../rules/time/index.js';
import { judgeTemperature } from '../../../rules/warnings/index.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import AmountField from '../forms/AmountField.js';
import EntrySheet from './EntrySheet.js';
import { useEntryForm } from './useEntryForm.js';

const TemperatureSheet = (entry) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const format = useFormat();

  const pointToHelp = ({ temperatureC, startAt }) => {
    const ageDays = ageDaysOn(entry.child, dateAt(startAt, timeZone));
    const warning = judgeTemperature({ temperatureC, ageDays });
    if (warning) navigation.navigate('Help', { ...warning, text: t('log.temperatureWarning') });
  };

  const form = useEntryForm({ ...entry, defaults: { temperatureC: null }, onSaved: pointToHelp });

  const temperatureC = useWatch({ control: form.control, name: 'temperatureC' });
  const reading =
    temperatureC >= TEMPERATURE_C.min
      ? t('log.temperatureRead', { temperature: format.temperature(temperatureC) })
      : t('log.temperatureUnits');

  return (
    <EntrySheet form={form}>
      <AmountField
        control={form.control}
        name="temperatureC"
        label={t('log.types.temperature')}
        hint={t('log.temperatureHint', { reading })}
        unit={format.units.temperature}
      />
    </EntrySheet>
  );
};

export default TemperatureSheet;
