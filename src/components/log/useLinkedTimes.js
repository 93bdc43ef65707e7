import { useEffect } from 'react';

import { followFeedEdit } from '../../../rules/care/index.js';

/** Keeps the start, the end and the minutes in step while one of them is typed. */
export const useLinkedTimes = ({ subscribe, getValues, setValues }) =>
  useEffect(() => {
    let latest = { ...getValues() };
    let edit = {};

    const callback = ({ values, name, type }) => {
      if (type === 'change') {
        if (name !== edit.field) edit = { field: name, before: latest };
        setValues(followFeedEdit(values, { ...edit, now: Date.now() }));
      }
      latest = { ...getValues() };
    };
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe, getValues, setValues]);
