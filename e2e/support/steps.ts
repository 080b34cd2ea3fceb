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
