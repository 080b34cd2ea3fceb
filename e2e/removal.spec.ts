import { createCompany, createTeam } from '@baton/server/testing';

import {
  button,
  capture,
  confirm,
  expect,
  expectAccessible,
  field,
  shownText,
  test,
} from './support';

const REMOVED = 'You are no longer a member of Acme.';

for (const hasAnother of [false, true]) {
  test(`a removed member ${hasAnother ? 'with' : 'without'} another company keeps what he typed`, async ({
    server,
    openAs,
  }) => {
    const { companyId, alena, petr } = await createTeam(server);
    if (hasAnother) await createCompany(petr, 'Beta');
    const page = await openAs(petr);
    await field(page, 'New task').waitFor();
    await page.context().setOffline(true);
    await capture(page, 'Call the bank');
    await expect(field(page, 'New task')).toHaveValue('');
    await field(page, 'New task').fill('Order toner');
    await alena.send('DELETE', `/companies/${companyId}/members/${petr.id}`);
    await page.context().setOffline(false);
    await expect(shownText(page, REMOVED)).toBeVisible();

    await page.reload();
    if (hasAnother) await button(page, 'Review').click();
    await button(page, 'Copy text').click();
    await expect(shownText(page, REMOVED)).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe('Call the bank\nOrder toner');
    await expectAccessible(page);

    await button(page, 'Discard').click();
    await confirm(page, 'Discard');
    await expect(shownText(page, /no longer a member|Call the bank|not accepted/)).toHaveCount(0);
  });
}
