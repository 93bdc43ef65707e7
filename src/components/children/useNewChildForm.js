import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { validateNewChild } from '../../../rules/children/validateChild.js';
import { birthMeasurementId } from '../../../rules/records/kinds/growth.js';
import { useChildren } from '../../context/ChildContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useStore } from '../../context/useRecords.js';
import { toFormResult } from '../../utils/formResult.js';

const BLANK = {
  mode: null,
  name: '',
  sex: 'unknown',
  birthDate: null,
  dueDate: null,
  weightG: null,
  lengthMm: null,
};

export const useNewChildForm = ({ onCreated }) => {
  const store = useStore();
  const timeZone = useTimeZone();
  const { selectChild } = useChildren();
  const [id] = useState(store.createId);

  const form = useForm({
    defaultValues: BLANK,
    resolver: (values) =>
      toFormResult(validateNewChild({ ...values, id }, { now: Date.now(), timeZone })),
  });

  const create = async ({ child, measurement }) => {
    if (measurement) {
      await store.save('measurement', { ...measurement, id: birthMeasurementId(id) });
    }
    await store.save('child', { ...child, id });
    selectChild(id);
    onCreated();
  };

  return {
    ...form,
    create,
    chooseMode: (mode) => {
      if (mode !== form.getValues('mode')) form.reset({ ...BLANK, mode });
    },
  };
};
