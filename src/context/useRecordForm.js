import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { validateFields } from '../../rules/records/index.js';
import { toFormResult } from '../utils/formResult.js';
import { useTimeZone } from './PhoneContext.js';
import { useHandler } from './useAction.js';
import { useCloseScreen } from './useCloseScreen.js';
import { useLeaveGuard } from './useLeaveGuard.js';
import { useUndoableEdits } from './useUndoableEdits.js';

const changedFields = (fields, record) =>
  Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => (value ?? null) !== (record[name] ?? null)),
  );

/**
 * One form for adding and editing a record: checked by its kind's schema, saved with undo, and
 * guarded against losing input. Saving or deleting closes the screen.
 *
 * @param {object} form
 * @param {string} form.kind
 * @param {object} [form.record] The record to edit.
 * @param {object} form.defaults A new record's values, with its `id` if that is derived.
 * @param {object} [form.proposed] Changes to the record that the form opens with.
 * @param {(values: object) => object} [form.toFields] From the form's values to the record's fields.
 * @param {(fields: object, context: object) => object[]} [form.findProblems] Those beyond the schema.
 * @param {(fields: object) => Promise<boolean>} [form.beforeSave] False keeps the form open.
 * @param {(record: object) => void} [form.onSaved]
 * @param {string | ((fields: object) => string)} [form.savedText]
 */
export const useRecordForm = ({
  kind,
  record,
  defaults,
  proposed,
  toFields = (values) => values,
  findProblems = () => [],
  beforeSave,
  onSaved,
  savedText,
}) => {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const edits = useUndoableEdits();
  const closeScreen = useCloseScreen();
  const [original] = useState(record);
  // Chosen once, so that tapping Save again cannot make a second record.
  const [id] = useState(() => record?.id ?? defaults.id ?? edits.createId());
  const valuesOfButton = useRef(null);

  const validate = (values) => {
    const context = { now: Date.now(), timeZone, previous: original };
    const fields = toFields({ ...values, ...valuesOfButton.current });
    const result = validateFields(kind, fields, context);
    const problems = result.problems ?? findProblems(result.value, context);
    return problems.length > 0 ? { problems } : result;
  };

  const form = useForm({
    defaultValues: { ...defaults, ...original, ...proposed },
    resolver: (values) => toFormResult(validate(values)),
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  const close = () => {
    allowLeaving();
    closeScreen();
  };

  const saveFields = async (fields) => {
    if (beforeSave && !(await beforeSave(fields))) return;
    // Only what was changed here, so that what the other parent changed meanwhile stays.
    const changes = original ? changedFields(fields, original) : fields;
    const text = typeof savedText === 'function' ? savedText(fields) : savedText;
    const saved = await edits.save(kind, { ...changes, id }, text ?? t('common.saved'));
    close();
    await onSaved?.(saved);
  };

  /** For a button that chooses and saves. Setting its values would redraw a form about to close. */
  const saveWith = useHandler(async (values) => {
    valuesOfButton.current = values;
    try {
      await form.handleSubmit(saveFields)();
    } finally {
      valuesOfButton.current = null;
    }
  });

  const save = () => saveWith(null);

  const remove = useHandler(async () => {
    close();
    await edits.remove(original, t('common.deleted'));
  });

  return { ...form, isEditing: Boolean(original), save, saveWith, remove, close };
};
