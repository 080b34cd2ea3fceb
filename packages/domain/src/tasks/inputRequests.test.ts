import { describe, expect, it } from 'vitest';

import { answerEffects, continueEffects, type Task } from '../index';
import { anAuthor, aRequest, aTask } from '../testing/builders';

const answer = (task: Task): ReturnType<typeof answerEffects> =>
  answerEffects(task, aRequest(task), 'The blue one', anAuthor('petr'));

describe('an answer', () => {
  it("parks the asker's own task until Continue puts its status back", () => {
    const { tasks, inputRequests } = answer(aTask({ status: 'in_progress' }));
    expect(tasks[0].status).toBe('waiting');
    expect(continueEffects(tasks[0], inputRequests, anAuthor())).toMatchObject({
      tasks: [{ status: 'in_progress' }],
      inputRequests: [{ settledAt: anAuthor().madeAt }],
    });
  });

  it("leaves a closed task, and somebody else's, as it is", () => {
    for (const task of [aTask({ status: 'done' }), aTask({ assigneeId: 'eva' })])
      expect(answer(task).tasks[0]).toBe(task);
  });
});
