import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@baton/domain';
import { createTask } from '@baton/server/testing';
import { type Locator, type Page } from '@playwright/test';

import { button, choose, expect, expectAccessible, shownText, test } from './support';
import {
  addTask,
  dueIn,
  overloadPetr,
  showOnWednesday,
  teamOnWednesday,
} from './support/wednesday';

const RED = 'rgb(168, 57, 52)';
const AMBER = 'rgb(246, 229, 216)';

const range = (page: Page, name: string): Locator => page.getByRole('checkbox', { name });

async function swipe(page: Page, fromX: number, toX: number): Promise<void> {
  await page.mouse.move(fromX, 600);
  await page.mouse.down();
  await page.mouse.move(toX, 600, { steps: 8 });
  await page.mouse.up();
}

test('bars keep their colour and a thumb-sized target in every range, which is remembered', async ({
  server,
  openAs,
}) => {
  const team = await teamOnWednesday(server);
  const late = await addTask(team, 'Send the contract', 1, -30, { priority: 'urgent' });
  const tight = await addTask(team, 'Price list', 50, 6);
  const page = await showOnWednesday(await openAs(team.alena), '/timeline');
  const lateBar = button(page, 'Send the contract, Overdue, 30 days late, Urgent');

  await expect(lateBar).toContainText('!!!');
  await expectAccessible(page);
  for (const weeks of ['2 weeks', '1 week', '4 weeks']) {
    await range(page, weeks).click();
    await expect(page.getByTestId(`bar-${late.id}`)).toHaveCSS('fill', RED);
    await expect(page.getByTestId(`bar-${tight.id}`)).toHaveCSS('fill', AMBER);
    const target = await lateBar.boundingBox();
    expect(Math.min(target!.width, target!.height)).toBeGreaterThanOrEqual(44);
  }

  await page.reload();
  await expect(range(page, '4 weeks')).toBeChecked();
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 1280, height: 800 });
  const chart = page.getByRole('list', { name: 'Petr' });
  await expect.poll(async () => (await chart.boundingBox())?.width).toBeGreaterThan(800);
  await expectAccessible(page);
});

test('a screen reader hears people, worst first, each with a list of tasks', async ({
  server,
  openAs,
}) => {
  const team = await teamOnWednesday(server);
  await overloadPetr(team);
  const fine = await addTask(team, 'Newsletter', 1, 2, {
    assigneeId: team.eva.id,
    status: 'in_progress',
  });
  const page = await showOnWednesday(await openAs(team.alena), '/timeline');

  await expect(page.getByRole('list', { name: 'People' })).toMatchAriaSnapshot(`
    - list "People":
      - listitem:
        - button "Petr"
        - button "3 at risk"
        - button "3 open"
        - list "Petr":
          - listitem:
            - button "Customs papers, Overdue, 2 days late"
          - listitem:
            - button "Card reader, At risk, Tomorrow, High"
          - listitem:
            - button "Stocktake, At risk, Tomorrow"
        - img /^Work due. .+ 2 h, .+ 17 h$/
      - listitem:
        - button "Eva"
        - text: "Now: Newsletter"
      - listitem:
        - button "Alena"
  `);

  await button(page, /^Newsletter, On track/).click();
  await expect(page).toHaveURL(`/task/${fine.id}`);
});

test('a crowded row folds, counts its undated tasks, and pages by button and by swipe', async ({
  server,
  openAs,
}) => {
  const team = await teamOnWednesday(server);
  await overloadPetr(team);
  for (const title of ['Order ink', 'Order paper']) await addTask(team, title, 1, 2);
  await addTask(team, 'Order boxes', 1, 2, { priority: 'high' });
  for (const { id } of [team.alena, team.eva])
    await addTask(team, 'Plan', 1, 2, { assigneeId: id });
  await createTask(team.petr, team.companyId, { title: 'Tidy the archive' });
  const page = await showOnWednesday(await openAs(team.alena), '/timeline');
  const stocktake = button(page, /^Stocktake/);

  await expect(stocktake).toBeVisible();
  await expect(button(page, /^Order paper/)).toHaveCount(0);
  await button(page, '+2 more').click();
  await expect(button(page, /^Order paper/)).toBeVisible();

  await button(page, 'Later').click();
  await expect(stocktake).toHaveCount(0);
  await swipe(page, 100, 300);
  await expect(stocktake).toBeVisible();
  await swipe(page, 300, 100);
  await expect(stocktake).toHaveCount(0);
  await button(page, /Back to today/).click();
  await expect(stocktake).toBeVisible();

  await button(page, '1 without a date').click();
  await expect(button(page, /Tidy the archive/)).toBeVisible();
});

test('on a Sunday the week ahead is shown, with its dates and the hours due', async ({
  server,
  openAs,
}) => {
  const team = await teamOnWednesday(server);
  await addTask(team, 'Payroll', 3, 5);
  const page = await showOnWednesday(await openAs(team.alena), '/timeline');
  await expect(button(page, /^Payroll/)).toBeVisible();
  await page.clock.fastForward(4 * DAY_MS);
  const [saturday, friday] = [3, 9].map((days) => Number(dueIn(days).day.slice(-2)));

  await expect(
    shownText(page, new RegExp(`^${saturday}\\s\\w+ – ${friday}\\s\\w+$`)),
  ).toBeVisible();
  await expect(button(page, 'Payroll, On track, Tomorrow')).toBeVisible();
  await range(page, '2 weeks').click();
  await expect(page.getByRole('img', { name: /^Work due/ })).toHaveText('3h');
});

test('filters narrow the rows, the counts and the lists behind them', async ({
  server,
  openAs,
}) => {
  const team = await teamOnWednesday(server);
  const { alena, eva, companyId } = team;
  const projectId = randomUUID();
  await alena.send('POST', `/companies/${companyId}/projects`, { id: projectId, name: 'Shop' });
  await addTask(team, 'Customs papers', 2, -2);
  await addTask(team, 'Card reader', 2, -1, { projectId });
  await addTask(team, 'Newsletter', 1, 2, { projectId, assigneeId: eva.id });
  const page = await showOnWednesday(await openAs(alena), '/timeline');
  const bars = page.getByTestId(/^bar-/);
  const filterBy = async (field: string, option: string): Promise<void> => {
    await button(page, 'Filter').click();
    await choose(page, field, option);
    await button(page, 'Done').click();
  };

  await filterBy('Project', 'Shop');
  await expect(bars).toHaveCount(2);
  await button(page, '1 at risk').first().click();
  await expect(page.getByRole('heading', { name: 'At risk · Shop' })).toBeVisible();
  await expect(button(page, /Card reader|Customs papers/)).toHaveText([/Card reader/]);
  await button(page, 'Back').click();

  await filterBy('Person', 'Eva');
  await expect(bars).toHaveCount(1);
  await expect(button(page, /^Newsletter/)).toBeVisible();

  await button(page, 'Filter').click();
  await page.getByRole('switch', { name: 'At risk only' }).click();
  await button(page, 'Done').click();
  await expect(shownText(page, 'No tasks match the filters')).toBeVisible();
  await button(page, 'Remove the filter: Eva').click();
  await button(page, 'Remove the filter: Shop').click();
  await expect(bars).toHaveCount(2);
  await expect(button(page, /^Newsletter/)).toHaveCount(0);
});

test("the timeline follows a colleague's change, and the clock while offline", async ({
  server,
  openAs,
}) => {
  const team = await teamOnWednesday(server);
  const page = await showOnWednesday(await openAs(team.alena), '/timeline');
  await expect(shownText(page, 'Tasks with a deadline will appear here')).toBeVisible();

  const task = await addTask(team, 'Payroll', 1, 0);
  await expect(button(page, 'Payroll, On track, Today')).toBeVisible();
  await expect(shownText(page, 'No deadline is at risk')).toBeVisible();

  await page.context().setOffline(true);
  await page.clock.fastForward(14 * HOUR_MS);
  await expect(page.getByTestId(`bar-${task.id}`)).toHaveCSS('fill', RED);
  await page.getByRole('radio', { name: 'Overview' }).click();
  await expect(page.getByTestId('total-overdue')).toHaveText('1');
});
