import { screen } from '@testing-library/react-native';

import { NO_RESPONSE, SERVER_ERROR } from '../../testing/fakeApi';
import { pressButton, pressControl, renderApp, renderScreen } from '../../testing/renderApp';

const PARTNERS = [
  {
    id: '1',
    kind: 'auction_house',
    name: 'Leilões Boi Forte',
    region: 'Goiás',
    websiteUrl: 'https://boiforte.example.com',
  },
  { id: '2', kind: 'association', name: 'União do Xingu', region: 'Pará', websiteUrl: 'https://xingu.example.com' },
];

function renderPartners(response = PARTNERS) {
  return renderScreen('Partners', { responses: { 'GET /partners': response } });
}

async function chooseRegion(region) {
  await pressButton('All regions');
  await pressControl('radio', region);
}

test('filters by kind', async () => {
  await renderPartners();

  await pressControl('radio', 'Associations');

  expect(screen.getByRole('link')).toHaveTextContent(/União do Xingu/);
});

test('filters the cached list by region offline', async () => {
  await renderScreen('Partners', { cache: { partners: PARTNERS }, isOffline: true });

  await chooseRegion('Goiás');

  expect(screen.getByRole('link')).toHaveTextContent(/Leilões Boi Forte/);
});

test('offers to clear filters that match nothing', async () => {
  await renderPartners();
  await pressControl('radio', 'Associations');
  await chooseRegion('Goiás');

  await pressButton('Clear filters');

  expect(screen.getAllByRole('link')).toHaveLength(2);
});

test('opens a website in the in-app browser', async () => {
  const { adapters } = await renderPartners();

  await pressControl('link', /Leilões Boi Forte/);

  expect(adapters.browser.openUrl).toHaveBeenCalledWith('https://boiforte.example.com');
});

test.each(['http://example.com', 'tel:190', undefined])('does not link to websiteUrl=%s', async (websiteUrl) => {
  await renderPartners([{ ...PARTNERS[0], websiteUrl }]);

  expect(screen.getByText('Leilões Boi Forte')).toBeVisible();
  expect(screen.queryByRole('link')).toBeNull();
});

test('says when the phone cannot open a website', async () => {
  const { adapters } = await renderPartners();
  adapters.browser.openUrl.mockRejectedValue(new Error('no browser is installed'));
  adapters.crashReporting.reportError.mockReturnValue();

  await pressControl('link', /Leilões Boi Forte/);

  expect(screen.getByText('This phone could not open the website.')).toBeOnTheScreen();
});

test('is open to an applicant', async () => {
  await renderApp({
    customer: { status: 'pending_review' },
    responses: { 'GET /partners': PARTNERS },
    navigationState: { routes: [{ name: 'Partners' }] },
  });

  expect(screen.getByText('União do Xingu')).toBeVisible();
});

test('shows a skeleton on first load', async () => {
  await renderPartners(NO_RESPONSE);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('offers a retry after a failure', async () => {
  await renderPartners(SERVER_ERROR);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('explains an empty list', async () => {
  await renderPartners([]);

  expect(screen.getByText('No partners yet')).toBeVisible();
});
