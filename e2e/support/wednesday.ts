import { type Due, mondayOf, type NewTask, plusDays, type Task } from '@baton/domain';
import { createTask, createTeam, type Team, type TestServer } from '@baton/server/testing';
import { type Page } from '@playwright/test';

// A coming Wednesday, so that working days are the same on every run and the trial is still on.
export const WEDNESDAY = plusDays(mondayOf(new Date().toISOString().slice(0, 10)), 9);
const NOW = `${WEDNESDAY}T10:00:00Z`;

export function dueIn(days: number): Due {
  return { day: plusDays(WEDNESDAY, days), time: null, timeZone: 'Europe/Prague' };
}

export function teamOnWednesday(server: TestServer): Promise<Team> {
  server.setNow(NOW);
  return createTeam(server);
}

export async function showOnWednesday(page: Page, route: string): Promise<Page> {
  await page.clock.install({ time: NOW });
  await page.goto(route);
  return page;
}

/** Alena gives Petr, unless `fields` say otherwise, that many hours due in that many days. */
export function addTask(
  { alena, petr, companyId }: Team,
  title: string,
  hours: number,
  days: number,
  fields: Partial<NewTask> = {},
): Promise<Task> {
  return createTask(alena, companyId, {
    title,
    assigneeId: petr.id,
    estimateMinutes: hours * 60,
    due: dueIn(days),
    ...fields,
  });
}

/** Petr has 19 hours due by tomorrow, two of them overdue. Resolves to the biggest task. */
export async function overloadPetr(team: Team): Promise<Task> {
  await addTask(team, 'Customs papers', 2, -2);
  await addTask(team, 'Card reader', 7, 1, { priority: 'high' });
  return addTask(team, 'Stocktake', 10, 1);
}
