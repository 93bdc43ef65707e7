import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { fromStored, toStored } from '../../../rules/units/index.js';
import { useFormat } from '../../context/FormatContext.js';
import Chip from '../Chip.js';
import AmountField from '../forms/AmountField.js';
import Row from '../Row.js';

const STEPS = { ml: [-30, -10, 10, 30], oz: [-1, -0.5, 0.5, 1] };

/** An amount of milk that one thumb can change without the keyboard. */
const VolumeField = ({ form }) => {
  const { t } = useTranslation();
  const unit = useFormat().units.volume;

  const handleStep = (step) => {
    const amount = fromStored(form.getValues('amountMl') || 0, unit) + step;
    if (amount <= 0) return;
    form.setValue('amountMl', toStored(amount, unit), { shouldDirty: true, shouldValidate: true });
  };

  return (
    <AmountField control={form.control} name="amountMl" label={t('log.amount')} unit={unit}>
      <Row gap="sm">
        {STEPS[unit].map((step) => (
          <Chip
            key={step}
            label={t(step > 0 ? 'log.more' : 'log.less', { amount: Math.abs(step) })}
            style={styles.step}
            onPress={() => handleStep(step)}
          />
        ))}
      </Row>
    </AmountField>
  );
};

const styles = StyleSheet.create({
  step: { flex: 1 },
});

export default VolumeField;
