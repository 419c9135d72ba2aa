import { loadFailed } from '../../../src/store/slices/sessionSlice';

const isSyncUrl = (url) => url.pathname === '/sync';

/** Signs in on a phone whose first pull is never answered. */
async function startFirstSync({ account, getByText, openSignInPage, page }) {
  await page.route(isSyncUrl, () => {});
  const popup = await openSignInPage();
  await popup.locator('input[name="email"]').fill(account.email);
  await popup.locator('input[name="password"]').fill(account.password);
  await popup.keyboard.press('Enter');
  await getByText('Fetching your plans…').waitFor();
}

async function editWithoutServer({ getButton, page, tap }) {
  await page.route(isSyncUrl, (route) => route.abort());
  await tap(getButton('Complete Measure the walls'));
  await getButton(/No answer yet/).waitFor();
}

/** The Project screen asks this service while it renders. */
async function failToRender({ getButton, getEntityId, navigate, page }) {
  await page.evaluate(() => delete globalThis.preview.services.screenReader.isEnabled);
  await navigate('Project', { projectId: getEntityId('New kitchen') });
  await getButton('Restart').waitFor();
}

export default [
  { name: 'app-first-sync', isSignedOut: true, prepare: startFirstSync },
  { name: 'app-offline', prepare: ({ setOffline }) => setOffline(true) },
  { name: 'app-server-unreachable', prepare: editWithoutServer },
  { name: 'app-render-error', prepare: failToRender },
  {
    name: 'app-database-error',
    prepare: ({ page }) =>
      page.evaluate((action) => globalThis.preview.store.dispatch(action), loadFailed()),
  },
];
