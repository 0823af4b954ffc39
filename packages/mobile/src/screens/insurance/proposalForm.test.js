import { fireEvent, screen } from '@testing-library/react-native';

import { toApiFields, toFormValues } from './proposalForm';
import { applyLanguage } from '../../services/i18n';
import { buildInsuranceOverview, buildProposal } from '../../testing/builders/insurance';
import { buildRefusal, TIMEOUT } from '../../testing/fakeApi';
import { advanceTime, fillField, pressButton, pressControl, renderScreen } from '../../testing/renderApp';

const RESPONSES = {
  'GET /insurance': buildInsuranceOverview(),
  'POST /insurance/proposals': buildProposal(),
  'GET /insurance/proposals/proposal-1': buildProposal(),
};

function renderForm(type, { responses, ...options } = {}) {
  return renderScreen('InsuranceForm', { params: { type }, responses: { ...RESPONSES, ...responses }, ...options });
}

function getSubmittedBody(api) {
  return api.listRequests('POST /insurance/proposals')[0].body;
}

describe.each([
  ['pt-BR', '1.250,5'],
  ['en', '1,250.5'],
])('hectares in %s', (language, text) => {
  beforeEach(() => applyLanguage(language));

  test(`reads ${text} as 1250.5`, () => {
    expect(toApiFields('crop', { fields: { hectares: text } })).toEqual({ hectares: '1250.5' });
  });

  test(`shows a stored 1250.5 as ${text}`, () => {
    expect(toFormValues('crop', { hectares: '1250.5' }).fields.hectares).toBe(text);
  });
});

describe('quote form', () => {
  test('sends the IBGE code of a municipality found without accents', async () => {
    const { api } = await renderForm('crop');
    await pressButton('Crop');
    await pressControl('radio', 'Soybeans');
    await fillField('Planted area', '1,250.5');
    await pressButton('Municipality');
    await fillField('Search', 'sao felix');
    await pressControl('radio', 'São Félix do Xingu, PA');

    await pressButton('Request a quote');

    expect(getSubmittedBody(api).fields).toEqual({ crop: 'soy', hectares: '1250.5', municipalityCode: '1507300' });
  });

  test.each([
    [
      'livestock',
      { 'Head count': '1,200', 'Average value per head': '4200' },
      { headCount: 1200, averageValueCents: 4_200_00 },
    ],
    [
      'machinery',
      { Model: 'Trator', Year: ' 2023', 'Value of the machine': '540000' },
      { model: 'Trator', year: 2023, valueCents: 540_000_00 },
    ],
    [
      'transport',
      { 'Cargo value': '780000', Route: 'Sorriso a Santos' },
      { cargoValueCents: 780_000_00, route: 'Sorriso a Santos' },
    ],
    ['life', { 'Insured amount': 'R$ 500.000,00' }, { insuredAmountCents: 500_000_00 }],
  ])('sends the fields of %s insurance', async (type, textsByLabel, expectedFields) => {
    const { api } = await renderForm(type);
    for (const [label, text] of Object.entries(textsByLabel)) {
      await fillField(label, text);
    }

    await pressButton('Request a quote');

    expect(getSubmittedBody(api)).toEqual({ type, fields: expectedFields, isDraft: false });
  });

  test('explains what the type excludes', async () => {
    await renderForm('machinery');

    await pressButton('What it covers');

    expect(screen.getByText('Wear and lack of maintenance')).toBeVisible();
  });

  test('asks for a year with four digits', async () => {
    await renderForm('machinery');
    await fillField('Year', '23');

    await pressButton('Request a quote');

    expect(screen.getByText('Enter the year with four digits.')).toBeVisible();
  });

  test("shows the server's reason for refusing a field", async () => {
    const refusal = buildRefusal('validation_failed', 'Invalid.', {
      fields: { 'fields.insuredAmountCents': 'Too high.' },
    });
    await renderForm('life', { responses: { 'POST /insurance/proposals': refusal } });
    await fillField('Insured amount', '500000');

    await pressButton('Request a quote');

    expect(screen.getByText('Too high.')).toBeVisible();
  });

  test('ends on the submitted proposal', async () => {
    await renderForm('life');
    await fillField('Insured amount', '500000');

    await pressButton('Request a quote');

    expect(screen.getByText('We have your request')).toBeVisible();
  });

  test('retries a timeout with the same idempotency key', async () => {
    const { api } = await renderForm('life', { responses: { 'POST /insurance/proposals': TIMEOUT } });
    await fillField('Insured amount', '500000');
    await pressButton('Request a quote');

    await pressButton('Request a quote');

    const [first, second] = api.listRequests('POST /insurance/proposals');
    expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
  });

  test.each(['Request a quote', 'Save draft'])('disables "%s" offline', async (name) => {
    await renderForm('life', { isOffline: true });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('keeps typed values when the customer cancels Back', async () => {
    await renderForm('machinery');
    await fillField('Model', 'Trator');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Trator');
  });

  test('leaves when the customer discards typed values', async () => {
    await renderForm('machinery');
    await fillField('Model', 'Trator');
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByText('Available balance')).toBeVisible();
  });
});

describe('draft', () => {
  async function openDraft() {
    const responses = {
      ...RESPONSES,
      'GET /insurance': buildInsuranceOverview({ proposals: [buildProposal({ status: 'draft' })] }),
      'PUT /insurance/proposals/proposal-1': buildProposal(),
      'DELETE /insurance/proposals/proposal-1': '',
    };
    const { api } = await renderScreen('Insurance', { responses });
    await pressButton(/Draft/);
    return api;
  }

  test('is saved with only the filled-in fields', async () => {
    const { api } = await renderForm('machinery');
    await fillField('Model', 'Trator');

    await pressButton('Save draft');

    expect(getSubmittedBody(api)).toEqual({ type: 'machinery', fields: { model: 'Trator' }, isDraft: true });
  });

  test('is not saved with an unreadable number', async () => {
    const { api } = await renderForm('livestock');
    await fillField('Head count', '12.5');

    await pressButton('Save draft');

    expect(screen.getByText('Enter a whole number.')).toBeVisible();
    expect(api.listRequests('POST /insurance/proposals')).toHaveLength(0);
  });

  test('is submitted with its stored fields', async () => {
    const api = await openDraft();

    await pressButton('Request a quote');

    expect(api.listRequests('PUT /insurance/proposals/proposal-1')[0].body).toEqual({
      fields: { crop: 'soy', hectares: '420', municipalityCode: '5107925' },
      isDraft: false,
    });
  });

  test('is deleted after a confirmation', async () => {
    const api = await openDraft();
    await pressButton('Delete draft');

    fireEvent.press(screen.getAllByRole('button', { name: 'Delete draft' }).at(-1));
    await advanceTime(0);

    expect(api.listRequests('DELETE /insurance/proposals/proposal-1')).toHaveLength(1);
  });
});
