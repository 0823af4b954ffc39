import { screen } from '@testing-library/react-native';

import { formatSummary } from './formatHedge';
import { applyLanguage } from '../../services/i18n';
import { buildHedge, buildHedgeMaturities, buildHedgePreview } from '../../testing/builders/hedge';
import { buildRefusal, TIMEOUT } from '../../testing/fakeApi';
import { fillField, pressButton, pressControl, renderScreen } from '../../testing/renderApp';

const RESPONSES = {
  'GET /hedge-maturities': buildHedgeMaturities(),
  'POST /hedges/preview': buildHedgePreview({ referenceValueCents: 1_064_250_00 }),
  'POST /hedges': buildHedge(),
  'GET /hedges/hedge-1': buildHedge(),
};

describe('commodity form', () => {
  async function renderFormWithMonth(responses) {
    const rendered = await renderScreen('CommodityHedge', { responses: { ...RESPONSES, ...responses } });
    await pressButton('Month of the sale or purchase');
    await pressControl('radio', /May 2027/);
    return rendered;
  }

  test('previews a quantity typed with a thousands separator', async () => {
    const { api } = await renderFormWithMonth();
    await fillField('Number of arrobas', '3,300');

    await pressButton('Review');

    expect(api.listRequests('POST /hedges/preview')[0].body).toEqual({
      kind: 'commodity',
      underlying: 'cattle',
      unit: 'arroba',
      direction: 'sell',
      targetMonth: '2027-05',
      quantity: '3300',
    });
  });

  test('previews a crop by its hectares, without the hidden quantity', async () => {
    const { api } = await renderFormWithMonth();
    await fillField('Number of arrobas', 'invalid');
    await pressControl('radio', /Soybeans/);
    await pressControl('radio', 'Hectares');
    await fillField('Planted hectares', '120.5');
    await fillField('Bags per hectare', '61');
    await fillField('Share of the harvest to protect (%)', '50%');

    await pressButton('Review');

    expect(api.listRequests('POST /hedges/preview')[0].body).toEqual({
      kind: 'commodity',
      underlying: 'soy',
      unit: 'bag',
      direction: 'sell',
      targetMonth: '2027-05',
      productionSize: '120.5',
      productionYield: '61',
      sharePct: '50',
    });
  });

  test("reviews the server's valuation", async () => {
    await renderFormWithMonth();
    await fillField('Number of arrobas', '3300');

    await pressButton('Review');

    expect(screen.getByText('R$1,064,250.00')).toBeVisible();
  });

  test('asks for the quantity', async () => {
    await renderFormWithMonth();

    await pressButton('Review');

    expect(screen.getByText('Enter a number.')).toBeVisible();
  });

  test('keeps the typed quantity after a refusal', async () => {
    await renderFormWithMonth({ 'POST /hedges/preview': buildRefusal('hedge_value_too_large', 'Too large.') });
    await fillField('Number of arrobas', '4000000');

    await pressButton('Review');

    expect(screen.getByText('Too large.')).toBeVisible();
    expect(screen.getByLabelText('Number of arrobas')).toHaveDisplayValue('4000000');
  });
});

describe('currency form', () => {
  test('previews a swap purchase with a pasted dollar amount', async () => {
    const { api } = await renderScreen('FxDeal', { responses: RESPONSES });
    await pressControl('radio', /I will pay/);
    await pressControl('radio', /Swap/);
    await fillField('Amount in dollars', 'US$ 100,000.00');
    await fillField('Maturity', '08072027');

    await pressButton('Review');

    expect(api.listRequests('POST /hedges/preview')[0].body).toEqual({
      kind: 'swap',
      underlying: 'USD',
      unit: 'USD',
      direction: 'buy',
      quantity: '100000',
      maturity: '2027-07-08',
    });
  });

  test("shows the server's refusal of a maturity under the field", async () => {
    const refusal = buildRefusal('hedge_maturity_not_business_day', 'Refused.', {
      fields: { maturity: 'Not a business day.' },
    });
    await renderScreen('FxDeal', { responses: { ...RESPONSES, 'POST /hedges/preview': refusal } });
    await fillField('Amount in dollars', '100000');
    await fillField('Maturity', '21/04/2027');

    await pressButton('Review');

    expect(screen.getByRole('alert', { name: 'Not a business day.' })).toBeVisible();
  });
});

describe('request review', () => {
  function renderReview(responses) {
    const params = { input: { kind: 'commodity' }, preview: buildHedgePreview() };
    return renderScreen('HedgeRequestReview', { params, responses: { ...RESPONSES, ...responses } });
  }

  test('ends on the waiting request', async () => {
    await renderReview();

    await pressButton('Request quote');

    expect(screen.getByText('Waiting')).toBeVisible();
  });

  test('retries a timeout with the same idempotency key', async () => {
    const { api } = await renderReview({ 'POST /hedges': TIMEOUT });

    await pressButton('Request quote');
    await pressButton('Request quote');

    const [firstKey, secondKey] = api.listRequests('POST /hedges').map(({ headers }) => headers['Idempotency-Key']);
    expect(firstKey).toBeDefined();
    expect(secondKey).toBe(firstKey);
  });
});

test.each([
  ['1', 'Venda de 1 arroba de boi'],
  ['3300.5', 'Venda de 3.300,5 arrobas de boi'],
  ['1000000', 'Venda de 1.000.000 de arrobas de boi'],
])('a quantity of %s has its Portuguese plural form', async (quantity, expected) => {
  await applyLanguage('pt-BR');

  expect(formatSummary(buildHedge({ quantity }))).toBe(expected);
});
