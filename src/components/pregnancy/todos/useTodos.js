import { useMemo } from 'react';

import { listTodos } from '../../../../rules/pregnancy/index.js';
import { useRecords } from '../../../context/useRecords.js';
import { pregnancyWeeks } from '../../../data/pregnancyWeeks/index.js';

export const useTodos = ({ id: childId }) => {
  const records = useRecords('pregnancyTodo', { childId });

  return useMemo(() => listTodos({ childId, weeks: pregnancyWeeks, records }), [childId, records]);
};
