// A deleted record keeps its fields, so they are emptied too.
const ERASED = {
  deleted: true,
  text: '',
  whenToAsk: '',
  sourceGuideIds: [],
  helpComesFirst: false,
};

export const asErased = (message) => ({ ...message, ...ERASED });

/**
 * Stored questions with their answers. Those about a child who is not among `children` stay out of
 * sight, since archiving may follow a loss.
 */
export const answeredExchanges = (messages, children) => {
  const answers = new Map(messages.map((message) => [message.questionId, message]));
  const isShown = ({ childId }) => !childId || children.some(({ id }) => id === childId);

  return messages
    .filter((message) => answers.has(message.id) && isShown(message))
    .map(({ id, createdAt, text }) => ({
      id,
      askedAt: createdAt,
      question: text,
      answer: answers.get(id),
    }));
};
