import { describe, expect, it } from 'vitest';

import { answerEffects, continueEffects, type Task, unsettleEffects } from '../index';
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

  it('parks the task again when Continue is undone, unless its status was set since', () => {
    const answered = answer(aTask());
    const { tasks, inputRequests } = continueEffects(
      answered.tasks[0],
      answered.inputRequests,
      anAuthor(),
    );
    const statusAfterUndo = (task: Task) =>
      unsettleEffects(task, inputRequests[0]!, anAuthor()).tasks[0].status;
    expect(statusAfterUndo(tasks[0])).toBe('waiting');
    expect(statusAfterUndo({ ...tasks[0], statusChangedAt: '2031-01-01T00:00:00.000Z' })).toBe(
      'open',
    );
  });

  it("leaves a closed task, and somebody else's, as it is", () => {
    for (const task of [aTask({ status: 'done' }), aTask({ assigneeId: 'eva' })])
      expect(answer(task).tasks[0]).toBe(task);
  });
});
