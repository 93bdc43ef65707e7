import { useState } from 'react';

/**
 * Input props for a value that is typed as text. What was typed stays as typed until the field is
 * left, and longer if it cannot be read: `read` gives NaN for that, so the schema names the cause.
 */
export const useTypedValue = ({ value, onChange, read, write }) => {
  const [draft, setDraft] = useState(null);
  const isUnreadable = Number.isNaN(value);
  const written = value == null || isUnreadable ? '' : write(value);

  return {
    value: draft && String(draft.value) === String(value) ? draft.text : written,
    onChangeText: (text) => {
      const typedValue = text.trim() === '' ? null : read(text);
      setDraft({ text, value: typedValue });
      onChange(typedValue);
    },
    onBlur: () => {
      if (!isUnreadable) setDraft(null);
    },
  };
};
