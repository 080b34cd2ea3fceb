import { createTeam } from '@baton/server/testing';

import { button, expect, shownText, test } from './support';

test('the interface follows the device until Settings chooses a language', async ({
  server,
  openAs,
}) => {
  const { alena } = await createTeam(server);
  const page = await openAs(alena, '/', { locale: 'fr-FR' });
  await expect(shownText(page, 'Rien pour aujourd’hui')).toBeVisible();

  await button(page, 'Réglages').click();
  await button(page, /^Langue/).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.goto('/');
  await expect(shownText(page, 'Nothing due today')).toBeVisible();
});
