import { type Language } from '@baton/domain';
import { createTask, createTeam } from '@baton/server/testing';

import { expect, shownText, test } from './support';

const TODAY: Record<Language, string> = {
  cs: 'Dnes',
  sk: 'Dnes',
  en: 'Today',
  de: 'Heute',
  fr: 'Aujourd’hui',
  it: 'Oggi',
  es: 'Hoy',
  pl: 'Dziś',
  pt: 'Hoje',
  nl: 'Vandaag',
};

function countCachedCompanies() {
  return new Promise((resolve) => {
    const opening = indexedDB.open('baton-cache');
    opening.onsuccess = () => {
      const counting = opening.result.transaction('revisions').objectStore('revisions').count();
      counting.onsuccess = () => resolve(counting.result);
    };
  });
}

test('the web app starts offline in every language, also one it has never shown', async ({
  server,
  openAs,
}) => {
  const { companyId, alena } = await createTeam(server);
  await createTask(alena, companyId, { title: 'Ring the port' });
  const page = await openAs(alena);
  await expect(shownText(page, 'Ring the port')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  // The cache is written a moment after the rows show.
  await expect.poll(() => page.evaluate(countCachedCompanies)).toBe(1);
  await page.context().setOffline(true);

  for (const [language, today] of Object.entries(TODAY)) {
    await page.addInitScript((tag) => {
      Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    }, language);
    await page.reload();
    await expect(page.getByLabel(today, { exact: true }).first()).toBeVisible();
    await expect(shownText(page, 'Ring the port')).toBeVisible();
  }
});
