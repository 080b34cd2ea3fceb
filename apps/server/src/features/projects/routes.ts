import {
  foldText,
  newProjectSchema,
  olderTasksPageSchema,
  type Project,
  projectChangesSchema,
  projectSchema,
} from '@baton/domain';

import { type ServerContext } from '../../context';
import { requireAdmin, requireMember } from '../../db/access';
import { listRecords, requireFreeId, requireRecord } from '../../db/records';
import { type Write } from '../../db/transaction';
import { type Api, idParams } from '../../http/api';
import { runWrite } from '../../http/pipeline';
import { Refusal } from '../../refusal';
import { olderTasksQuerySchema, readOlderTasks } from './olderTasks';

/** Active projects have distinct names, or a sentence could not say which one it means. */
async function saveProject(write: Write, project: Project): Promise<Project> {
  const { companyId } = project;
  if (project.isGeneral && project.archived) throw new Refusal('general_project_stays');
  const active = await listRecords(write.db, 'projects', { companyId, archived: false });
  const isNameTaken = active.some(
    ({ id, name }) => id !== project.id && foldText(name) === foldText(project.name),
  );
  if (isNameTaken && !project.archived) throw new Refusal('name_taken');
  await write.save(companyId, { projects: [project] });
  return project;
}

export function projectRoutes(api: Api, context: ServerContext): void {
  const shared = { params: idParams, response: { 200: projectSchema } };

  api.post(
    '/companies/:id/projects',
    { schema: { ...shared, body: newProjectSchema } },
    ({ params, body }, reply) =>
      runWrite(context, reply, async (write) => {
        await requireAdmin(write.db, params.id, write.author.userId);
        await requireFreeId(write.db, 'projects', body.id);
        return saveProject(write, {
          ...body,
          companyId: params.id,
          archived: false,
          isGeneral: false,
          createdAt: write.author.madeAt,
        });
      }),
  );

  api.get(
    '/projects/:id/older-tasks',
    {
      schema: {
        params: idParams,
        querystring: olderTasksQuerySchema,
        response: { 200: olderTasksPageSchema },
      },
    },
    async ({ params, query, caller }) => {
      const project = await requireRecord(context.db, 'projects', params.id);
      await requireMember(context.db, project.companyId, caller.userId);
      return readOlderTasks(context.db, project, query, context.clock());
    },
  );

  api.patch(
    '/projects/:id',
    { schema: { ...shared, body: projectChangesSchema } },
    ({ params, body }, reply) =>
      runWrite(context, reply, async (write) => {
        const project = await requireRecord(write.db, 'projects', params.id);
        await requireAdmin(write.db, project.companyId, write.author.userId);
        return saveProject(write, { ...project, ...body });
      }),
  );
}
