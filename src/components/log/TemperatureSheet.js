import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ageDaysOn } from '../../../rules/children/index.js';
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
  const { units } = useFormat();

  const pointToHelp = ({ temperatureC, startAt }) => {
    const ageDays = ageDaysOn(entry.child, dateAt(startAt, timeZone));
    const warning = judgeTemperature({ temperatureC, ageDays });
    if (warning) navigation.navigate('Help', { ...warning, text: t('log.temperatureWarning') });
  };

  const form = useEntryForm({ ...entry, defaults: { temperatureC: null }, onSaved: pointToHelp });

  return (
    <EntrySheet form={form}>
      <AmountField
        control={form.control}
        name="temperatureC"
        label={t('log.types.temperature')}
        hint={t('log.temperatureHint')}
        unit={units.temperature}
      />
    </EntrySheet>
  );
};

export default TemperatureSheet;
