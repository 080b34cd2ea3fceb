import { type Locator, type Page } from '@playwright/test';

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens further down the stack stay in the document, so only what shows counts. */
export function shownText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

/** Sends a sentence from the capture field. */
export async function capture(page: Page, sentence: string): Promise<void> {
  await page.getByTestId('capture-field').fill(sentence);
  await page.getByTestId('capture-field').press('Enter');
}

/** Picks an option for one of a task's fields. */
export async function choose(page: Page, fieldName: string, option: string): Promise<void> {
  await button(page, new RegExp(`^${fieldName}`)).click();
  await page.getByRole('radio', { name: option }).click();
}

export function confirm(page: Page, name: string): Promise<void> {
  return page.getByTestId('confirm').getByRole('button', { name }).click();
}

/** Waits until the app itself is stored, so that it also reloads without a network. */
export async function goOffline(page: Page): Promise<void> {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => null));
  await page.context().setOffline(true);
}
