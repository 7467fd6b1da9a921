import { auditScreen } from '../support/audit.mjs';
import { expect, test } from '../support/fixtures.mjs';
import {
  loadScreenTable,
  openWithCompany,
  showScreen,
} from '../support/screenTable.mjs';
import { waitUntilStill } from '../support/waitUntilStill.mjs';

const ROLES = ['owner', 'advisor'];

for (const role of ROLES) {
  test(`the ${role}'s screens pass the audit`, async ({
    phone,
    backend,
    t,
  }) => {
    test.slow();
    const { actor, dataScreens, formScreens } = await loadScreenTable(
      backend,
      role,
    );
    await openWithCompany(phone, actor);
    const problems = [];

    for (const screen of [...dataScreens, ...formScreens]) {
      await showScreen(phone, t, screen);
      await waitUntilStill(phone.page);
      await expect(
        phone.page.getByRole('progressbar', { name: 'Loading' }).first(),
      ).not.toBeInViewport();
      problems.push(
        ...(await auditScreen(phone.page)).map(
          line => `${screen.name}: ${line}`,
        ),
      );
    }

    expect(problems).toEqual([]);
  });
}

test('the sign-in screens pass the audit', async ({ phone }) => {
  await phone.open();
  await phone.fill('E-mail', 'audit@example.com');
  const emailProblems = await auditScreen(phone.page);
  await phone.press('Send me a code');
  await phone.getText('Check your e-mail').waitFor();

  expect([...emailProblems, ...(await auditScreen(phone.page))]).toEqual([]);
});

for (const [role, tabsName] of [
  ['owner', 'ClientTabs'],
  ['advisor', 'AdvisorTabs'],
]) {
  test(`the screen table has every route and every tab of the ${role}`, async ({
    phone,
    backend,
  }) => {
    const tables = await Promise.all(
      ROLES.map(name => loadScreenTable(backend, name)),
    );
    const coveredNames = tables
      .flatMap(table => [...table.dataScreens, ...table.formScreens])
      .flatMap(screen => screen.routes)
      .flatMap(route => [route.name, route.params?.screen]);
    await phone.open(tables[ROLES.indexOf(role)].actor);
    await phone.page.getByRole('tablist').last().waitFor();

    const { routeNames, routes } = await phone.page.evaluate(() =>
      window.navigationRef.getRootState(),
    );

    const tabNames = routes.find(route => route.name === tabsName).state
      .routeNames;
    expect(
      [...routeNames, ...tabNames].filter(name => !coveredNames.includes(name)),
    ).toEqual([]);
  });
}
