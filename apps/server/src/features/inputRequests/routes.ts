import { answerSchema, inputRequestSchema, newInputRequestSchema } from '@baton/domain';

import { type ServerContext } from '../../context';
import { type Api, idParams } from '../../http/api';
import { runWrite } from '../../http/pipeline';
import { answer, ask, retractAnswer, unsettle, withdraw } from './inputRequests';

export function inputRequestRoutes(api: Api, context: ServerContext): void {
  const shared = { params: idParams, response: { 200: inputRequestSchema } };

  api.post(
    '/tasks/:id/input-requests',
    { schema: { ...shared, body: newInputRequestSchema } },
    ({ params, body }, reply) => runWrite(context, reply, (write) => ask(write, params.id, body)),
  );

  api.post(
    '/input-requests/:id/answer',
    { schema: { ...shared, body: answerSchema } },
    ({ params, body }, reply) =>
      runWrite(context, reply, (write) => answer(write, params.id, body.answer)),
  );

  const reversals = {
    '/input-requests/:id': withdraw,
    '/input-requests/:id/answer': retractAnswer,
    '/input-requests/:id/settlement': unsettle,
  };
  for (const [path, reverse] of Object.entries(reversals)) {
    api.delete(path, { schema: { params: idParams } }, ({ params }, reply) =>
      runWrite(context, reply, (write) => reverse(write, params.id)),
    );
  }
}
