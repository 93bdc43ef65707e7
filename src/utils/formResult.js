/** From a result of `validateFields` to what a react-hook-form resolver returns. */
export const toFormResult = ({ value, problems }) => {
  if (!problems) return { values: value, errors: {} };

  const errors = {};
  for (const { field, message } of problems) errors[field] ??= { type: 'validate', message };
  return { values: {}, errors };
};
