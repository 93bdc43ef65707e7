import { memo } from 'react';
import { useController } from 'react-hook-form';

import { fromStored, parseAmount } from '../../../rules/units/index.js';
import FieldFrame from './FieldFrame.js';
import PillInput from './PillInput.js';
import { useTypedValue } from './useTypedValue.js';

/** Typed in `unit`, held in the form as ml, g, mm, °C or milliseconds. */
const AmountField = ({ control, name, label, hint, unit, style, children, ...inputProps }) => {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const typed = useTypedValue({
    value,
    onChange,
    read: (text) => parseAmount(text, unit),
    write: (stored) => String(fromStored(stored, unit)),
  });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error} style={style}>
      <PillInput
        ref={ref}
        label={`${label} (${unit})`}
        unit={unit}
        inputMode="decimal"
        selectTextOnFocus
        hasError={fieldState.invalid}
        {...typed}
        {...inputProps}
      />
      {children}
    </FieldFrame>
  );
};

export default memo(AmountField);
