import { type Task } from '@baton/domain';
import { type Client, createTask, readChanges } from '@baton/server/testing';

import { button, expect, expectAccessible, field, shownText, test } from './support';
import {
  addTask,
  dueIn,
  overloadPetr,
  showOnWednesday,
  teamOnWednesday,
} from './support/wednesday';

const REASON = /Petr has 19 h due by Thursday.* and 16 h of working time/;

const stored = (reader: Client, task: Task) => reader.send<Task>('GET', `/tasks/${task.id}`);

test('a red bar says why, and each fix does what it promised and can be undone', async ({
  server,
  openAs,
}) => {
  const team = await teamOnWednesday(server);
  const { alena, petr, eva, companyId } = team;
  const stocktake = await overloadPetr(team);
  await createTask(petr, companyId, { title: 'Call the bank', due: dueIn(0) });
  const page = await showOnWednesday(await openAs(alena), '/timeline');
  const sheet = page.getByRole('dialog');

  await button(page, /^Stocktake, At risk/).click();
  await expect(sheet).toContainText(REASON);
  await expect(sheet).toContainText(/Card reader\s*7 h.*This task\s*10 h.*Does not fit\s*3 h/);
  await expect(sheet).toContainText('1 of these tasks has no estimate');
  await expectAccessible(page);
  await button(page, 'Close').click();

  const fixes: [RegExp, Partial<Task>][] = [
    [/Give to Eva.*Clears 2 risks/, { assigneeId: eva.id }],
    [/Move to Fri.*Clears 2 risks/, { due: dueIn(2) }],
    [/Cut the estimate to 7 h.*Clears 2 risks/, { estimateMinutes: 7 * 60 }],
  ];
  for (const [offer, result] of fixes) {
    await button(page, /^Stocktake, At risk/).click();
    await button(page, offer).click();
    await expect(button(page, '1 at risk').first()).toBeVisible();
    await expect.poll(() => stored(alena, stocktake)).toMatchObject(result);
    await button(page, 'Undo').click();
    await expect(button(page, '3 at risk').first()).toBeVisible();
  }
});

test("the task's own screen gives the same reason", async ({ server, openAs }) => {
  const team = await teamOnWednesday(server);
  await overloadPetr(team);
  const page = await showOnWednesday(await openAs(team.alena), '/timeline');

  await button(page, /^Stocktake, At risk/).click();
  await button(page, 'Open task').click();
  await expect(page).toHaveURL(/\/task\//);
  await expect(shownText(page, REASON)).toBeVisible();
});

test("a task's risk notice leads to its ways out", async ({ server, openAs }) => {
  const team = await teamOnWednesday(server);
  const stocktake = await overloadPetr(team);
  const page = await showOnWednesday(await openAs(team.alena), `/task/${stocktake.id}`);

  await button(page, REASON).click();
  await button(page, /Give to Eva/).click();
  await expect(page).toHaveURL('/timeline');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, /^Stocktake, On track/)).toBeVisible();

  await page.goBack();
  await expect(page).toHaveURL(`/task/${stocktake.id}`);
  await expect(button(page, /^Assignee.*Eva/)).toBeVisible();
});

test('an overdue task can go to any colleague or date, and offers no estimate', async ({
  server,
  openAs,
}) => {
  const team = await teamOnWednesday(server);
  const late = await addTask(team, 'Customs papers', 2, -2);
  await addTask(team, 'Price list', 8, 0, { assigneeId: team.eva.id });
  const page = await showOnWednesday(await openAs(team.alena), '/timeline');

  await button(page, /^Customs papers/).click();
  await expect(button(page, /^Mark as done/)).toBeVisible();
  await expect(button(page, /estimate/)).toHaveCount(0);
  await button(page, 'Choose a colleague').click();
  await page.getByRole('radio', { name: /Eva.*creates 1 new risk/ }).click();
  await button(page, /^Customs papers/).click();
  await button(page, 'Choose another date').click();
  await page.getByRole('dialog', { name: 'Due date' }).getByText('Tomorrow').click();
  await expect
    .poll(() => stored(team.alena, late))
    .toMatchObject({ assigneeId: team.eva.id, due: dueIn(1) });
});

test('Review keeps its place while a task is open', async ({ server, openAs }) => {
  const team = await teamOnWednesday(server);
  await overloadPetr(team);
  const page = await showOnWednesday(await openAs(team.alena), '/timeline');
  const second = page.getByRole('dialog', { name: 'At risk · 2 of 3' });

  await button(page, 'Review').click();
  await button(page, 'Next').click();
  for (const goBack of [() => button(page, 'Back').click(), () => page.goBack()]) {
    await button(page, 'Open task').click();
    await expect(second).toHaveCount(0);
    await goBack();
    await expect(second).toBeVisible();
  }

  await button(page, 'Open task').click();
  await button(page, REASON).click();
  await expect(page.getByRole('dialog', { name: 'At risk', exact: true })).toBeVisible();
  await button(page, 'Close').click();
  await page.goBack();
  await expect(page).toHaveURL(/\/task\//);
  await page.goBack();
  await expect(second).toBeVisible();
});

test('the assignee can be asked from the sheet', async ({ server, openAs }) => {
  const team = await teamOnWednesday(server);
  const { petr, companyId } = team;
  const stocktake = await overloadPetr(team);
  const page = await showOnWednesday(await openAs(team.alena), '/timeline');

  await button(page, /^Stocktake, At risk/).click();
  await button(page, /^Ask Petr/).click();
  await field(page, 'Question').fill('Will it be ready?');
  await page.getByRole('dialog').getByRole('button', { name: 'Send' }).click();
  await expect
    .poll(async () => (await readChanges(petr, companyId)).inputRequests)
    .toMatchObject([{ taskId: stocktake.id, toUserId: petr.id, question: 'Will it be ready?' }]);
});

test('Review steps through the risks, offline too, and ends on what is left', async ({
  server,
  openAs,
}) => {
  const team = await teamOnWednesday(server);
  await overloadPetr(team);
  await addTask(team, 'Price list', 50, 6, { assigneeId: team.eva.id });
  const page = await showOnWednesday(await openAs(team.alena), '/timeline');
  const step = (name: string) => page.getByRole('dialog', { name });

  await button(page, 'Review').click();
  await page.context().setOffline(true);
  await expect(step('Overdue · 1 of 4')).toContainText('Customs papers');
  await button(page, 'Next').click();
  await expect(step('At risk · 2 of 4')).toBeVisible();
  await button(page, 'Previous').click();
  await button(page, /^Mark as done/).click();
  await expect(step('At risk · 2 of 4')).toContainText('Petr has 17 h due');
  await button(page, /Move to Fri/).click();
  await expect(step('Tight · 4 of 4')).toContainText('Price list');
  // The fix's toast must not lie where the thumb goes next.
  const undo = await button(page, 'Undo').boundingBox();
  const next = await button(page, 'Next').boundingBox();
  expect(undo!.y + undo!.height).toBeLessThanOrEqual(next!.y);
  await button(page, 'Next').click();

  await expect(step('Review finished')).toContainText('Cleared: 3 of 4');
  await expectAccessible(page);
  await button(page, /^Price list Tight · Eva/).click();
  await expect(step('Tight · 4 of 4')).toBeVisible();
});

test('someone who may not edit the task can only comment', async ({ server, openAs }) => {
  const team = await teamOnWednesday(server);
  const stocktake = await overloadPetr(team);
  const page = await showOnWednesday(await openAs(team.eva), '/timeline');

  await button(page, /^Stocktake, At risk/).click();
  await expect(page.getByRole('dialog')).toContainText(REASON);
  await expect(button(page, /Give to/)).toHaveCount(0);
  await field(page, 'Add a comment').fill('I can help');
  await button(page, 'Send comment').click();
  await expect
    .poll(async () =>
      JSON.stringify(await team.petr.send('GET', `/tasks/${stocktake.id}/comments`)),
    )
    .toContain('I can help');
});
