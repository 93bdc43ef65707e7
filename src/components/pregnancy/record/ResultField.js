import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Choices from '../../Choices.js';
import FieldFrame from '../../forms/FieldFrame.js';

/** A choice that may be left open: tapping the chosen answer again clears it. */
const ResultField = ({ control, name, choices }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const label = t(`maternity.fields.${name}`);

  return (
    <FieldFrame label={label}>
      <Choices
        label={label}
        tone="teal"
        value={field.value}
        options={choices.map((value) => ({ value, label: t(`maternity.choices.${value}`) }))}
        onChange={(value) => field.onChange(value === field.value ? null : value)}
      />
    </FieldFrame>
  );
};

export default ResultField;
