const NUMBER = String.raw`(\d+|\b(one|two|three|four|five|six|eight|ten|twelve|few))`;

const givesFigureIn = (units) => {
  const figure = new RegExp(String.raw`${NUMBER} (${units})s?\b`, 'i');
  return ({ text }) => figure.test(text);
};

const isIn = (name) => (passage) => passage.part === name;

/**
 * Ways of asking, and the passages that answer in kind: "how much" is answered by an amount, not
 * by the word "much". The bonus is added to the score of such a passage if it is on the subject.
 */
const FORMS = [
  {
    asks: /\b(how much|what (amount|dose))\b/i,
    isAnsweredBy: givesFigureIn('ml|mg|microgram|IU|g|kg|hour|minute|portion'),
    bonus: 2,
  },
  {
    asks: /\b(how (hot|warm|cold)|what temp(erature)?)\b/i,
    isAnsweredBy: givesFigureIn('°C'),
    bonus: 2,
  },
  {
    asks: /\bhow (often|many times)\b/i,
    isAnsweredBy: ({ text }) => /\b(times|twice|once a|every \w+|a (day|week))\b/.test(text),
    bonus: 1,
  },
  {
    asks: /\b(how (long|soon|old)|what age|when (can|do|does|is|should|will))\b/i,
    isAnsweredBy: givesFigureIn('minute|hour|day|week|month|year'),
    bonus: 1,
  },
  { asks: /\bhow many\b/i, isAnsweredBy: givesFigureIn(String.raw`\w+`), bonus: 1 },
  {
    asks: /\b((how|what) (do|can|should) (i|we|you)|how to|what helps|tips?|tricks?)\b/i,
    isAnsweredBy: isIn('helps'),
    bonus: 0.8,
  },
  { asks: /\b(normal|why)\b/i, isAnsweredBy: isIn('normal'), bonus: 1 },
];

const PLAIN = { isAnsweredBy: () => false, bonus: 0 };

/** Splits a question into its way of asking and the rest, which is its subject. */
export const readForm = (question) => {
  const form = FORMS.find(({ asks }) => asks.test(question));
  return form
    ? { form, subject: question.replace(form.asks, ' ') }
    : { form: PLAIN, subject: question };
};
