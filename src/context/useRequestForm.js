import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useAction } from './useAction.js';

/** A form of one field that is sent to the server. A refusal shows beside the field. */
export const useRequestForm = ({ name, schema, initial = '', send }) => {
  const form = useForm({
    defaultValues: { [name]: initial },
    resolver: zodResolver(z.object({ [name]: schema })),
  });

  const [submit, isSending] = useAction((choice) =>
    form.handleSubmit(async (values) => {
      try {
        await send(values[name], choice);
      } catch (error) {
        if (error.status !== 400 && error.code !== 'mailUnavailable') throw error;
        form.setError(name, { message: `errors.${error.code}` });
      }
    })(),
  );

  return { field: { control: form.control, name }, submit, isSending };
};
