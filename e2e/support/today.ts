import { randomUUID } from 'node:crypto';

import { dayAt, type Due, plusDays } from '@baton/domain';
import { dueOn } from '@baton/domain/testing';
import { type Client } from '@baton/server/testing';
import { expect, type Locator, type Page } from '@playwright/test';

import { button } from './steps';

const timeZone = 'Europe/Prague';

export { dueOn };

export function dueIn(days: number, time: string | null = null): Due {
  return dueOn(plusDays(dayAt(Date.now(), timeZone), days), time);
}

/** In the strip's order: Start now, Can wait, Waiting for, Needs decision. */
export async function expectCounts(page: Page, counts: number[]): Promise<void> {
  await expect(page.getByTestId(/^count-/)).toHaveText(counts.map(String));
}

export function row(page: Page, title: string): Locator {
  return page.getByTestId(/^row-/).filter({ hasText: title });
}

/** By their place on the screen, because the document's order follows a moment later. */
export async function expectFromTop(page: Page, texts: string[]): Promise<void> {
  const topOf = async (text: string): Promise<number> =>
    (await page.getByTestId('today-list').getByText(text).first().boundingBox())?.y ?? NaN;
  await expect(async () => {
    const tops = await Promise.all(texts.map(topOf));
    expect(texts.toSorted((a, b) => tops[texts.indexOf(a)]! - tops[texts.indexOf(b)]!)).toEqual(
      texts,
    );
    expect(tops).not.toContain(NaN);
  }).toPass({ timeout: 20_000 });
}

export async function act(page: Page, title: string, action: string): Promise<void> {
  await button(page, `Actions for ${title}`).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

export async function ask(
  asker: Client,
  taskId: string,
  toUserId: string,
  question: string,
): Promise<string> {
  const id = randomUUID();
  await asker.send('POST', `/tasks/${taskId}/input-requests`, { id, toUserId, question });
  return id;
}

/** Reopens the app with the device's clock at 10:00 on Wednesday 6 January 2027 in Prague. */
export async function reopenOnWednesday(page: Page): Promise<void> {
  await page.getByTestId('count-start-now').waitFor();
  await page.clock.install({ time: '2027-01-06T10:00:00+01:00' });
  await page.reload();
}
