import {
  configure,
  act,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import App from '../../App';
import { startMemoryApiServer } from '../../dev/memoryApiServer';
import { getUserKey, USER_KEY, writeJson } from '../../src/session/storage';
import { createTestPlatform } from './testPlatform';

configure({ asyncUtilTimeout: 20000 });

const COMPANY = {
  legalName: 'Palm Studio FZCO',
  status: 'licensed',
  jurisdictionType: 'freezone',
  jurisdiction: 'ifza',
  licenceNo: 'IFZA-48213',
  licenceExpiry: '2099-02-10',
  financialYearEnd: '2000-12-31',
  vatRegistered: true,
  vatRegistrationDate: '2020-01-01',
  trn: '100482130000003',
  address: 'Dubai Digital Park, Dubai',
};

const runningServers = [];
afterEach(() => runningServers.splice(0).forEach(server => server.stop()));

/** Returns a signed-out phone with its own in-memory server. `start` renders the app, also again after an unmount. */
export async function createPhone(platformOverrides) {
  const server = await startMemoryApiServer({ printCode: () => {} });
  runningServers.push(server);
  const platform = createTestPlatform({
    apiUrl: server.url,
    ...platformOverrides,
  });
  return { server, platform, start: () => render(<App platform={platform} />) };
}

/** Returns a phone whose user has a stored session and an active company. */
export async function createSignedInPhone({
  company: companyFields,
  user: profile,
  platform: platformOverrides,
} = {}) {
  const phone = await createPhone(platformOverrides);
  const { server, platform } = phone;
  const { token, user } = server.createSession({
    email: 'layla@example.com',
    ...profile,
  });
  const company = server.addRecord('/companies', {
    ...COMPANY,
    ...companyFields,
  });
  await platform.tokenStore.setToken(token);
  await writeJson(platform.storage, USER_KEY, user);
  await platform.storage.setItem(
    getUserKey(user.id, 'activeCompanyId'),
    company.id,
  );
  return { ...phone, user, companyPath: `/companies/${company.id}` };
}

export async function press(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  // The handler is not awaited, so that a test can see a request in progress.
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function fill(label, text) {
  const input = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => {
    fireEvent.changeText(input, text);
  });
}
