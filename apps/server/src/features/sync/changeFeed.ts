import {
  type ChangeSet,
  type ChangesPage,
  CLOSED_STATUSES,
  DAY_MS,
  type Deletion,
  HISTORY_DAYS,
  type Member,
  RECORD_KINDS,
  type RecordKind,
  toInstant,
} from '@baton/domain';
import { type SelectQueryBuilder } from 'kysely';

import { type Database } from '../../db/database';
import { untyped } from '../../db/records';
import { toRecord } from '../../db/rows';
import { changesFor } from './visibility';

/** Records of one kind per page. A revision is never split, so a page can hold more. */
export const PAGE_SIZE = 1000;

interface FeedRequest {
  reader: Member;
  since: number;
  cursor?: number;
  now: number;
}
type Source = RecordKind | 'deletions';
type Query = SelectQueryBuilder<Record<string, Record<string, unknown>>, string, object>;

/**
 * A first sync leaves out old history, and comments, which load with their task. What changed
 * after the revision at which it began is kept, since an earlier page may hold the record.
 */
function withoutHistory(query: Query, source: Source, beganAt: number, now: number): Query {
  const horizon = toInstant(now - HISTORY_DAYS * DAY_MS);
  switch (source) {
    case 'tasks':
      return query.where((where) =>
        where('revision', '>', beganAt)
          .or('status', 'not in', CLOSED_STATUSES)
          .or('statusChangedAt', '>=', horizon),
      );
    case 'notifications':
      return query.where((where) =>
        where('revision', '>', beganAt).or('read', '=', 0).or('createdAt', '>=', horizon),
      );
    case 'comments':
      return query.where('revision', '>', beganAt);
    default:
      return query;
  }
}

export async function readChanges(
  db: Database,
  { reader, since, cursor, now }: FeedRequest,
): Promise<Omit<ChangesPage, 'epoch'>> {
  const company = await db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', reader.companyId)
    .executeTakeFirstOrThrow();
  const firstSyncBeganAt = since === 0 ? company.revision : cursor;

  // Lowered below to the last revision that fits on this page.
  let { revision } = company;

  function changed(source: Source): Query {
    let query: Query = untyped(db)
      .selectFrom(source as string)
      .where('companyId', '=', company.id)
      .where('revision', '>', since)
      .where('revision', '<=', revision);
    if (source === 'notifications' || source === 'dayPlans')
      query = query.where('userId', '=', reader.userId);
    if (firstSyncBeganAt) query = withoutHistory(query, source, firstSyncBeganAt, now);
    return query.orderBy('revision');
  }

  // A client that holds nothing yet has nothing to delete.
  const sources: Source[] = since === 0 ? [...RECORD_KINDS] : [...RECORD_KINDS, 'deletions'];
  const hasNews = since < revision;
  for (const source of hasNews ? sources : []) {
    const last = await changed(source)
      .select('revision')
      .limit(1)
      .offset(PAGE_SIZE - 1)
      .executeTakeFirst();
    if (last) revision = Number(last.revision);
  }
  const rowsOf = async (source: Source): Promise<object[]> =>
    hasNews ? changed(source).selectAll().execute() : [];

  const records: ChangeSet = {};
  for (const kind of RECORD_KINDS) {
    Object.assign(records, { [kind]: (await rowsOf(kind)).map((row) => toRecord(kind, row)) });
  }
  const deletions = sources.includes('deletions')
    ? ((await rowsOf('deletions')) as Deletion[])
    : [];
  // A recurring task's successor can be deleted and made again under the same id.
  const living = new Set(
    [...new Set(deletions.map(({ kind }) => kind))].flatMap(
      (kind) => records[kind]?.map(({ id }) => `${kind}/${id}`) ?? [],
    ),
  );
  const more = revision < company.revision;
  return {
    ...changesFor(reader, records as Required<ChangeSet>),
    company: toRecord('companies', company),
    deleted: deletions
      .filter(({ kind, id }) => !living.has(`${kind}/${id}`))
      .map(({ kind, id }) => ({ kind, id })),
    revision,
    more,
    cursor: more ? firstSyncBeganAt : undefined,
  };
}
