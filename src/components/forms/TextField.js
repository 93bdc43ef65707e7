import { memo } from 'react';
import { useController } from 'react-hook-form';

import FieldFrame from './FieldFrame.js';
import PillInput from './PillInput.js';

const TextField = ({ control, name, label, hint, style, ...inputProps }) => {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error} style={style}>
      <PillInput
        ref={ref}
        label={label}
        value={value ?? ''}
        hasError={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
};

export default memo(TextField);
