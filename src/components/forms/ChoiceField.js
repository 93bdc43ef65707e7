import { useController } from 'react-hook-form';

import Choices from '../Choices.js';
import FieldFrame from './FieldFrame.js';

const ChoiceField = ({ control, name, label, hint, ...choicesProps }) => {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Choices label={label} value={field.value} onChange={field.onChange} {...choicesProps} />
    </FieldFrame>
  );
};

export default ChoiceField;
