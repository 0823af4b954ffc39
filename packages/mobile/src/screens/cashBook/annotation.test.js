import { fireEvent, screen } from '@testing-library/react-native';

import { buildTransaction } from '../../testing/builders/account';
import { buildAnnotationDetail, buildProperty } from '../../testing/builders/cashBook';
import { buildRefusal, NO_RESPONSE, SERVER_ERROR } from '../../testing/fakeApi';
import { advanceTime, fillField, pressButton, pressControl, renderScreen } from '../../testing/renderApp';

const TRANSACTION = buildTransaction();
const TRANSACTION_KEY = `transactions/${TRANSACTION.id}`;
const PATH = `/${TRANSACTION_KEY}/annotation`;
const PROPERTIES = [buildProperty(), buildProperty({ id: 'property-2', code: '002', name: 'Três Barras' })];
const ANNOTATION = { category: 'labour', propertyId: 'property-1', documentType: 'receipt', documentNumber: '118' };

function openReceipt(detailOverrides, responses) {
  const detail = buildAnnotationDetail(detailOverrides);
  return renderScreen('Receipt', {
    params: { transactionId: TRANSACTION.id },
    responses: {
      [`GET /${TRANSACTION_KEY}`]: TRANSACTION,
      [`GET ${PATH}`]: detail,
      [`PUT ${PATH}`]: detail,
      ...responses,
    },
  });
}

function listSavedAnnotations(api) {
  return api.listRequests(`PUT ${PATH}`).map((request) => request.body);
}

async function confirmDestructiveAction(name) {
  await pressButton(name);
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime(500);
}

describe('receipt', () => {
  test('one tap saves the category with the only property', async () => {
    const { api } = await openReceipt();

    await pressControl('radio', 'Labour');

    expect(listSavedAnnotations(api)).toEqual([{ category: 'labour', propertyId: 'property-1' }]);
  });

  test('one tap saves the suggested category with the suggested property', async () => {
    const suggestion = { category: 'fuel', propertyId: 'property-2' };
    const { api } = await openReceipt({ properties: PROPERTIES, suggestion });

    await pressControl('radio', 'Fuel');

    expect(listSavedAnnotations(api)).toEqual([suggestion]);
  });

  test('a property chosen first is saved with the category', async () => {
    const { api } = await openReceipt({ properties: PROPERTIES });

    await pressControl('radio', 'Três Barras');
    await pressControl('radio', 'Feed');

    expect(listSavedAnnotations(api)).toEqual([{ category: 'feed', propertyId: 'property-2' }]);
  });

  test('changing the property keeps the document', async () => {
    const { api } = await openReceipt({ properties: PROPERTIES, annotation: ANNOTATION });

    await pressControl('radio', 'Três Barras');

    expect(listSavedAnnotations(api)).toEqual([{ ...ANNOTATION, propertyId: 'property-2' }]);
  });

  test.each([
    ['the new category while it is being saved', NO_RESPONSE, 'Feed'],
    ['the stored category after a failed save', SERVER_ERROR, 'Labour'],
  ])('selects %s', async (_, response, expectedName) => {
    await openReceipt({ annotation: ANNOTATION }, { [`PUT ${PATH}`]: response });

    await pressControl('radio', 'Feed');

    expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
  });

  test('the classification can be removed', async () => {
    const { api } = await openReceipt({ annotation: ANNOTATION }, { [`DELETE ${PATH}`]: buildAnnotationDetail() });

    await confirmDestructiveAction('Remove classification');

    expect(api.listRequests(`DELETE ${PATH}`)).toHaveLength(1);
  });

  test('offers a retry when the annotation fails to load', async () => {
    await openReceipt({}, { [`GET ${PATH}`]: SERVER_ERROR });

    expect(screen.getByRole('button', { name: 'Load category' })).toBeOnTheScreen();
  });

  test('the categories are disabled offline', async () => {
    await renderScreen('Receipt', {
      params: { transactionId: TRANSACTION.id },
      isOffline: true,
      cache: { [TRANSACTION_KEY]: TRANSACTION, [`${TRANSACTION_KEY}/annotation`]: buildAnnotationDetail() },
    });

    expect(screen.getByRole('radio', { name: 'Feed' })).toBeDisabled();
  });
});

describe('document', () => {
  async function saveTaxId(text) {
    const rendered = await openReceipt({ annotation: ANNOTATION });
    await pressButton(/^Document/);
    await fillField("The other party's CPF or CNPJ", text);
    await pressButton('Save document');
    return rendered;
  }

  test.each([
    ['28001238938', '280.012.389-38'],
    ['', ''],
  ])('saves the tax ID "%s"', async (text, expectedTaxId) => {
    const { api } = await saveTaxId(text);

    expect(listSavedAnnotations(api)).toEqual([{ ...ANNOTATION, counterpartyTaxId: expectedTaxId }]);
  });

  test('reports an invalid tax ID', async () => {
    await saveTaxId('28001238900');

    expect(screen.getByText('This number is not valid. Check each digit.')).toBeOnTheScreen();
  });
});

describe('properties', () => {
  function openProperties(responses) {
    return renderScreen('PropertyList', { responses: { 'GET /properties': [buildProperty()], ...responses } });
  }

  async function saveName(buttonName, name) {
    await pressButton(buttonName);
    await fillField('Property name', name);
    await pressButton('Save property');
  }

  test('a new property appears in the list', async () => {
    const { api } = await openProperties({ 'POST /properties': PROPERTIES[1] });
    api.responses['GET /properties'] = PROPERTIES;

    await saveName('Add property', 'Três Barras');

    expect(screen.getByText('Code 002')).toBeOnTheScreen();
  });

  test('a refused name stays in the field with its reason', async () => {
    await openProperties({
      'POST /properties': buildRefusal('property_name_taken', 'Refused', { fields: { name: 'Name taken.' } }),
    });

    await saveName('Add property', 'Três Barras');

    expect(screen.getByText('Name taken.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Property name')).toHaveDisplayValue('Três Barras');
  });

  test('a property can be renamed', async () => {
    const { api } = await openProperties({ 'PUT /properties/property-1': buildProperty() });

    await saveName(/^Fazenda Santa Luzia/, 'Sede');

    expect(api.listRequests('PUT /properties/property-1')[0].body).toEqual({ name: 'Sede' });
  });

  test('a property can be deleted', async () => {
    const { api } = await openProperties({ 'DELETE /properties/property-1': '' });
    await pressButton(/^Fazenda Santa Luzia/);

    await confirmDestructiveAction('Delete property');

    expect(api.listRequests('DELETE /properties/property-1')).toHaveLength(1);
  });
});
