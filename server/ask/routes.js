import { askRequestSchema } from '../../rules/ask/schemas.js';
import { MINUTE } from '../../rules/time/index.js';
import { findWarning } from '../../rules/warnings/index.js';
import { spendAttempt } from '../attempts/counters.js';
import { readHousehold } from '../households/queries.js';
import { ApiError } from '../http/errors.js';
import { answerQuestion } from './answer.js';
import { createModel } from './model.js';
import { readQuota, spendQuestion } from './quota.js';
import { askReply, quotaReply } from './schemas.js';
import { withoutNames } from './withoutNames.js';

// On any plan, and faster than anyone types: one account must not occupy the server.
const QUESTIONS = { action: 'question', most: 30, period: MINUTE, refusal: 'rateLimited' };

export const askRoutes = async (app, { database, settings }) => {
  const model = settings.model && createModel(settings.model);

  const householdOf = async ({ householdId }) => {
    const household = await readHousehold(database, householdId);
    if (!household) throw new ApiError('notAMember');
    return household;
  };

  const respond = async ({ caller: { userId }, body, log, socket }, household) => {
    const warning = findWarning(body.question, body.age);
    if (warning) return { warning };

    const refund = await spendQuestion(database, userId, household);
    let counts = false;
    try {
      const question = await withoutNames(database, { household, userId }, body.question);
      const { country } = household;
      const result = await answerQuestion({ ...body, question }, { country, model, log });
      counts = result.answer && !result.answer.isDeclined && !socket.destroyed;
      return result;
    } finally {
      if (!counts) await refund();
    }
  };

  app.post('/ask', {
    preHandler: ({ caller }) => spendAttempt(database, QUESTIONS, caller.userId),
    schema: { summary: 'Answer a question', body: askRequestSchema, response: { 200: askReply } },
    handler: async (request) => {
      const household = await householdOf(request.caller);
      const { warning, answer } = await respond(request, household);
      const quota = await readQuota(database, request.caller.userId, household);
      return warning
        ? { role: 'help', ...warning, quota }
        : { role: 'assistant', ...answer, quota };
    },
  });

  app.get('/ask/quota', {
    schema: { summary: "The caller's questions left today", response: { 200: quotaReply } },
    handler: async ({ caller }) => ({
      quota: await readQuota(database, caller.userId, await householdOf(caller)),
    }),
  });
};
