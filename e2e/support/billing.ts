import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { type Client, type TestServer } from '@baton/server/testing';
import { type Locator, type Page } from '@playwright/test';

import { button, field } from './steps';

export const REQUIRED = 'Subscription required — ask your administrator.';

/** Runs the operator's command as its own process beside the server, and returns what it prints. */
export async function admin(server: TestServer, ...args: string[]): Promise<string> {
  const { dataDir, databaseUrl } = server.context.config;
  const { stdout } = await promisify(execFile)('npm', ['run', '--silent', 'admin', '--', ...args], {
    env: { ...process.env, DATA_DIR: dataDir, DATABASE_URL: databaseUrl },
  });
  return stdout;
}

export function order(buyer: Client, companyId: string, seats: number): Promise<unknown> {
  return buyer.send('POST', `/companies/${companyId}/subscription/orders`, { seats });
}

export function stateCard(page: Page): Locator {
  return page.getByTestId('subscription-state');
}

export async function confirmWith(page: Page, action: string, confirmation: string): Promise<void> {
  await button(page, action).click();
  await button(page, confirmation).click();
}

export async function say(page: Page, sentence: string): Promise<void> {
  await field(page, 'New task').fill(sentence);
  await button(page, 'Send').click();
}
