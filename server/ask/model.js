import { z } from 'zod';

import { SECOND } from '../../rules/time/index.js';

const MOST_TOKENS = 400;

// Any other reason than `stop` means that the text was cut off.
const completionSchema = z.object({
  choices: z
    .array(
      z.object({ finish_reason: z.literal('stop'), message: z.object({ content: z.string() }) }),
    )
    .min(1),
});

/** A client for the chat-completions protocol, as llama.cpp and vLLM serve it. */
export const createModel = ({ url, name, apiKey, timeoutSeconds }) => ({
  complete: async (messages) => {
    const response = await fetch(`${url}/chat/completions`, {
      method: 'POST',
      // A question goes to the operator's address and no further.
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutSeconds * SECOND),
      headers: {
        'content-type': 'application/json',
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify({ model: name, messages, max_tokens: MOST_TOKENS, temperature: 0.2 }),
    });
    const body = await response.text();
    if (!response.ok) {
      throw Object.assign(new Error('The model refused a request'), { code: response.status });
    }
    return completionSchema.parse(JSON.parse(body)).choices[0].message.content;
  },
});
