import { useMemo, useState } from 'react';

import { useChildren } from '../../context/ChildContext.js';
import { useRecords, useStore } from '../../context/useRecords.js';

// A deleted record keeps its fields, so they are emptied too.
const ERASED = {
  deleted: true,
  text: '',
  whenToAsk: '',
  sourceGuideIds: [],
  helpComesFirst: false,
};

/**
 * The user's conversation as exchanges, oldest first: `{id, askedAt, question, answer | warning}`.
 * One that ended in a Help card is held in memory alone.
 */
export const useThread = () => {
  const store = useStore();
  const messages = useRecords('askMessage');
  const { children } = useChildren();
  const [helped, setHelped] = useState([]);

  const exchanges = useMemo(() => {
    const answers = new Map(messages.map((message) => [message.questionId, message]));
    // Questions about an archived child stay out of sight: it may have been a loss.
    const isShown = ({ childId }) => !childId || children.some(({ id }) => id === childId);
    const answered = messages
      .filter((message) => answers.has(message.id) && isShown(message))
      .map(({ id, createdAt, text }) => ({
        id,
        askedAt: createdAt,
        question: text,
        answer: answers.get(id),
      }));
    return [...answered, ...helped].sort((a, b) => a.askedAt - b.askedAt);
  }, [messages, children, helped]);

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
      const erased = messages.map((message) => ({ ...message, ...ERASED }));
      await store.saveMany('askMessage', erased);
    },
  };
};
