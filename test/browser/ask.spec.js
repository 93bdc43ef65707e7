import { FIXED_ANSWER, standInForAsk, WARNING_PHRASE } from '../standIns/fixedAsk.js';
import { askRequest } from '../support/questions.js';
import { answers, ask, openAsk, questionField } from './support/asking.js';
import { expect, test } from './support/fixtures.js';
import { button, heading, openTab } from './support/steps.js';

const QUESTION = 'How much tummy time should we do?';

const helpCard = (phone) => phone.getByTestId('help-card');

const useUpQuestions = (parent, count = 5) =>
  Promise.all(Array.from({ length: count }, () => parent.call('POST', '/ask', askRequest())));

const recordRequests = (phone) => {
  const requests = [];
  phone.on('request', (request) => {
    if (request.method() !== 'POST') return;
    requests.push({ path: new URL(request.url()).pathname, body: request.postData() });
  });
  return (wanted) => requests.filter(({ path }) => path === wanted).map(({ body }) => body);
};

test('acceptance check 5: a warning sign shows the Help card, and nothing leaves the phone', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily();
  const phone = await openAsk(openPhone(family.owner));
  const sentTo = recordRequests(phone);

  await ask(phone, 'baby not breathing properly');

  await expect(helpCard(phone).getByRole('button', { name: /112/ })).toBeInViewport();
  await expect(answers(phone)).toHaveCount(0);
  await expect(phone.getByText('5 of 5 free questions left today')).toBeVisible();

  await ask(phone, QUESTION);
  await expect.poll(() => family.storedRecords('askMessage')).toHaveLength(2);
  expect(sentTo('/ask')).toHaveLength(1);
  const stored = await Promise.all((await phone.storageKeys()).map(phone.readStorage));
  expect([...sentTo('/ask'), ...sentTo('/sync'), ...stored].join()).not.toContain('not breathing');
});

test('acceptance check 6: the sixth question of the day opens the paywall', async ({
  seedFamily,
  openPhone,
}) => {
  const { owner } = await seedFamily();
  await useUpQuestions(owner, 4);
  const phone = await openAsk(openPhone(owner));
  await ask(phone, 'What helps with teething?');
  await expect(phone.getByText('No free questions left today')).toBeVisible();

  await ask(phone, QUESTION);
  await expect(phone.getByText('That’s today’s 5 free questions')).toBeVisible();

  await button(phone, 'Get Plus for €4.99 a month').click();
  await button(phone, 'Done').click();
  await expect(questionField(phone)).toHaveValue(QUESTION);
  await button(phone, 'Send').click();
  await expect(answers(phone)).toHaveCount(2);
  await expect(phone.getByText('Unlimited questions with Plus')).toBeVisible();
});

test('the Help card works offline and over the limit, and can be removed', async ({
  seedFamily,
  openPhone,
}) => {
  const { owner } = await seedFamily({ country: 'GB' });
  await useUpQuestions(owner);
  const phone = await openAsk(openPhone(owner));
  await phone.goOffline();

  await ask(phone, 'her lips have gone blue');
  await expect(helpCard(phone).getByRole('button', { name: /999/ })).toBeInViewport();

  await button(phone, 'Remove this message').click();
  await expect(phone.getByText('her lips have gone blue')).toBeHidden();
});

test('the Help card neither waits for a slow reply nor gives way to the paywall', async ({
  seedFamily,
  openPhone,
}) => {
  const { owner } = await seedFamily();
  await useUpQuestions(owner);
  const phone = await openAsk(openPhone(owner));
  const held = [];
  await phone.route('**/ask', (route) => held.push(route));
  await ask(phone, QUESTION);
  await expect(phone.getByText('Finding an answer…')).toBeVisible();

  await ask(phone, 'baby not breathing properly');
  await expect(helpCard(phone)).toBeInViewport();

  await held[0].continue();
  await expect(questionField(phone)).toHaveValue(QUESTION);
  await expect(phone.getByText('Cancel at any time')).toBeHidden();
});

test('an answer has the figures of History, and is asked for without names', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openAsk(openPhone((await seedFamily({ demo: true })).owner));
  const sentTo = recordRequests(phone);
  await expect(phone.getByText('What is sent when you ask')).toBeVisible();

  await ask(phone, 'Ben wonders: how much did Mila sleep this week?');

  await expect(answers(phone)).toContainText(/14 to 17 hours.*When to ask.*not a medical device/);
  await expect(phone.getByText('What is sent when you ask')).toBeHidden();
  expect(sentTo('/ask')[0]).not.toMatch(/Mila|Ben/);

  const [, average] = /shows (.+?) of sleep a day/.exec(await answers(phone).innerText());
  await openTab(phone, 'History');
  await openTab(phone, 'Sleep');
  await expect(phone.getByText('Daily average', { exact: true }).locator('..')).toContainText(
    average,
  );
});

test('the thread follows its author alone, until it is cleared', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily();
  const phone = await openAsk(openPhone(family.owner));
  await button(phone, QUESTION).click();
  await expect(answers(phone)).toHaveCount(1);

  const secondPhone = await openAsk(openPhone(family.owner));
  await expect(answers(secondPhone)).toHaveCount(1);
  expect(await family.storedRecords('askMessage', family.partner)).toEqual([]);

  await button(secondPhone, 'Clear the conversation').click();
  await button(secondPhone, 'Clear').click();
  await expect(answers(secondPhone)).toHaveCount(0);
  const everything = async () =>
    JSON.stringify(
      await family.owner.call('POST', '/sync', { epoch: null, cursor: 0, changes: [] }),
    );
  await expect.poll(everything).not.toMatch(/tummy.time/);
});

test('each new answer is shown from its start', async ({ seedFamily, openPhone }) => {
  const phone = await openAsk(openPhone((await seedFamily()).owner));

  for (const [index, question] of ['how much vitamin d', 'she has a runny nose'].entries()) {
    await ask(phone, question);
    await expect(answers(phone)).toHaveCount(index + 1);
    await expect(phone.getByText(question, { exact: true })).toBeInViewport();
  }
  await expect(phone.getByText('First, when to get help')).toBeInViewport();

  await phone.restart();
  await openTab(phone, 'Ask');
  await expect(phone.getByText('she has a runny nose')).toBeInViewport();
});

test('offline, a question needs connection, keeps its text and is not queued', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openAsk(openPhone((await seedFamily()).owner));
  await phone.goOffline();

  await ask(phone, QUESTION);
  await expect(phone.getByText('Needs connection')).toBeVisible();

  await phone.goOnline();
  await expect(phone.getByText('5 of 5 free questions left today')).toBeVisible();
  await expect(questionField(phone)).toHaveValue(QUESTION);
  await expect(answers(phone)).toHaveCount(0);
});

test('any other 429 keeps the question and opens no paywall', async ({ seedFamily, openPhone }) => {
  const phone = await openAsk(openPhone((await seedFamily()).owner));
  await standInForAsk(phone, { refusal: { status: 429, code: 'rateLimited' } });

  await ask(phone, QUESTION);
  await expect(phone.getByRole('alert')).toContainText('That was a lot at once');

  await standInForAsk(phone);
  await button(phone, 'Send').click();
  await expect(answers(phone)).toContainText(FIXED_ANSWER);
});

test('an answer is plain text, and a warning phrase in it gives only the Help card', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openAsk(openPhone((await seedFamily()).owner));
  const text = '[Tap](https://example.org) <b>here</b>';
  await standInForAsk(phone, { text });
  await ask(phone, QUESTION);
  await expect(phone.getByText(text)).toBeVisible();

  await standInForAsk(phone, { text: WARNING_PHRASE });
  await ask(phone, QUESTION);

  await expect(helpCard(phone)).toBeInViewport();
  await expect(answers(phone)).toHaveCount(1);
});

test('a question out of scope is declined, with a way to Emergency', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openAsk(openPhone((await seedFamily()).owner));

  await ask(phone, 'how do I fill in my tax return');
  await expect(answers(phone)).toContainText('I answer in English');

  await button(answers(phone), 'Emergency numbers').click();
  await expect(heading(phone, 'Emergency')).toBeVisible();
});
