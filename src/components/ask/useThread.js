import { sort } from 'd3-array';
import { useMemo, useState } from 'react';

import { answeredExchanges, asErased } from '../../../rules/ask/thread.js';
import { useChildren } from '../../context/ChildContext.js';
import { useRecords, useStore } from '../../context/useRecords.js';

/**
 * The user's conversation as exchanges, oldest first: `{id, askedAt, question, answer | warning}`.
 * One that ended in a Help card is held in memory alone.
 */
export const useThread = () => {
  const store = useStore();
  const messages = useRecords('askMessage');
  const { children } = useChildren();
  const [helped, setHelped] = useState([]);

  const exchanges = useMemo(
    () => sort([...answeredExchanges(messages, children), ...helped], ({ askedAt }) => askedAt),
    [messages, children, helped],
  );

  // A new exchange comes last, even if the clock has been put back since the one before.
  const nextTime = () => Math.max(Date.now(), (exchanges.at(-1)?.askedAt ?? 0) + 1);

  return {
    exchanges,
    begin: (question) => ({ id: store.createId(), askedAt: nextTime(), question }),

    addAnswer: ({ id, askedAt: createdAt, question }, answer, childId) =>
      store.saveMany('askMessage', [
        { id, role: 'user', text: question, createdAt, childId },
        { ...answer, role: 'assistant', questionId: id, createdAt, childId },
      ]),

    addHelp: (exchange, warning) => setHelped((earlier) => [...earlier, { ...exchange, warning }]),
    removeHelp: (id) => setHelped((earlier) => earlier.filter((exchange) => exchange.id !== id)),

    clear: async () => {
      setHelped([]);
      await store.saveMany('askMessage', messages.map(asErased));
    },
  };
};
