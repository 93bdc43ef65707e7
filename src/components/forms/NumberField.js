import { useController } from 'react-hook-form';

import { parseDecimal } from '../../../rules/units/index.js';
import FieldFrame from './FieldFrame.js';
import PillInput from './PillInput.js';
import { useTypedValue } from './useTypedValue.js';

/** A number that is stored as typed. `deps` names the fields to check again when it changes. */
const NumberField = ({ control, name, deps, label, unit, error, style }) => {
  const { field, fieldState } = useController({ control, name, rules: { deps } });
  const { ref, value, onChange } = field;
  const typed = useTypedValue({ value, onChange, read: parseDecimal, write: String });
  const shownError = error ?? fieldState.error;

  return (
    <FieldFrame label={label} error={shownError} style={style}>
      <PillInput
        ref={ref}
        label={`${label} (${unit})`}
        unit={unit}
        inputMode="numeric"
        selectTextOnFocus
        hasError={Boolean(shownError)}
        {...typed}
      />
    </FieldFrame>
  );
};

export default NumberField;
