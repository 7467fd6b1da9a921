import {
  loadScreenTable,
  openWithCompany,
  showScreen,
} from '../support/screenTable.mjs';
import { test } from '../support/screenshotFixtures.mjs';
import { waitUntilDrawn } from '../support/waitUntilDrawn.mjs';

/** Holds, fails or cuts every request except those for the user and the company, without which no screen opens. */
function interceptRequests(phone, state) {
  return phone.page.addInitScript(outcome => {
    const sendRequest = window.fetch;
    window.fetch = async (request, options) => {
      if (/\/api\/(me|companies\/[\w-]+)$/.test(request.url ?? request)) {
        return sendRequest(request, options);
      }
      if (outcome === 'offline-uncached') {
        throw new TypeError('Failed to fetch');
      }
      // A held request ignores its abort signal, so that it outlasts the app's timeout.
      return outcome === 'loading'
        ? new Promise(() => {})
        : Response.json({ code: 'internal_error' }, { status: 500 });
    };
  }, state);
}

for (const role of ['owner', 'advisor']) {
  for (const state of ['loading', 'error', 'offline-uncached']) {
    test(`${role}: ${state}`, async ({ phone, backend, t, capture }) => {
      const { actor, dataScreens } = await loadScreenTable(backend, role);
      await interceptRequests(phone, state);
      await openWithCompany(phone, actor);
      for (const screen of dataScreens) {
        await showScreen(phone, t, screen);
        await capture(`states/${screen.name}-${state}`, {
          isLoading: state === 'loading',
        });
      }
    });
  }

  test(`${role}: filled and offline`, async ({
    phone,
    backend,
    t,
    capture,
  }) => {
    const { actor, dataScreens, formScreens } = await loadScreenTable(
      backend,
      role,
    );
    await openWithCompany(phone, actor);
    for (const screen of [...dataScreens, ...formScreens]) {
      await showScreen(phone, t, screen);
      if (screen.name === 'file') {
        await waitUntilDrawn(phone.page);
      }
      await capture(`states/${screen.name}-filled`);
      await phone.page.context().setOffline(true);
      await phone.getText(t('sync.offline')).waitFor();
      await capture(`states/${screen.name}-offline`, { isLoading: true });
      await phone.page.context().setOffline(false);
    }
  });

  test(`${role}: empty`, async ({ phone, backend, t, capture }) => {
    const { actor, dataScreens } = await loadScreenTable(backend, role);
    const owner = await backend.createOwner();
    // A second advisor would be assigned other tests' companies, so the seeded one gets empty lists.
    if (role === 'advisor') {
      await phone.page.route('**/api/advisor/queue-counts*', async route => {
        const counts = await (await route.fetch()).json();
        await route.fulfill({
          json: Object.fromEntries(Object.keys(counts).map(name => [name, 0])),
        });
      });
      await phone.page.route(
        /\/api\/(advisor\/(cases|threads|slots)|companies)(\?|$)/,
        route => route.fulfill({ json: { items: [], nextCursor: null } }),
      );
    }
    await openWithCompany(
      phone,
      role === 'owner' ? owner : { ...actor, company: owner.company },
    );
    for (const screen of dataScreens.filter(row => row.hasEmptyState)) {
      await showScreen(phone, t, screen);
      await capture(`states/${screen.name}-empty`);
    }
  });
}
