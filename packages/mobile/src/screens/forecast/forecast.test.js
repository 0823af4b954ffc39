import { fireEvent, screen } from '@testing-library/react-native';

import { buildGroupDetail } from '../../testing/builders/consortium';
import { buildForecast, buildMovement, buildPlannedEntry } from '../../testing/builders/forecast';
import { buildRefusal, NO_RESPONSE, SERVER_ERROR } from '../../testing/fakeApi';
import { advanceTime, fillField, pressButton, pressControl, renderScreen } from '../../testing/renderApp';

const OFFLINE = { isOffline: true, cache: { 'forecast/6': buildForecast() } };
const NEGATIVE_PERIOD = { startDate: '2027-04-10', lowestBalanceCents: -23_689_45 };

function openForecast(response = buildForecast(), responses) {
  return renderScreen('Forecast', { responses: { 'GET /forecast': response, ...responses } });
}

describe('forecast', () => {
  test('opens from Home with the lowest balance', async () => {
    await renderScreen('Home', { responses: { 'GET /forecast': buildForecast() } });

    await pressButton(/^Cash forecast/);

    expect(screen.getByText('Lowest balance · 9 Jan')).toBeOnTheScreen();
    expect(screen.getByText('R$200.00')).toBeOnTheScreen();
  });

  test('shows the day that is touched on the chart', async () => {
    await openForecast();
    const chart = screen.getByRole('img', { name: /^The projected balance/ });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 300 } });

    expect(screen.getByText('Projected balance · 10 Jan')).toBeOnTheScreen();
  });

  test.each([
    ['Cash is negative from 10 April until 31 May.', '2027-05-31'],
    ['Cash is negative from 10 April onwards.', undefined],
  ])('warns "%s"', async (expectedText, recoveryDate) => {
    await openForecast(buildForecast({ negativePeriods: [{ ...NEGATIVE_PERIOD, recoveryDate }] }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('marks an estimate', async () => {
    await openForecast();

    expect(screen.getByText('10 Jan · hedge · estimate')).toBeOnTheScreen();
  });

  test('shows later movements on request', async () => {
    await openForecast(buildForecast({ movements: Array(10).fill(buildMovement({ title: 'Diesel' })) }));

    await pressButton('Show more');

    expect(screen.getAllByText('Diesel')).toHaveLength(10);
  });

  test('requests 12 months', async () => {
    const { api } = await openForecast();

    await pressControl('radio', '12 months');

    expect(api.listRequests('GET /forecast').at(-1).params).toEqual({ monthCount: 12 });
  });

  test.each([
    ['a skeleton on the first load', NO_RESPONSE, 'progressbar', 'Loading'],
    ['the next action when it is empty', buildForecast({ movements: [] }), 'button', 'Plan a sale or cost'],
    ['a retry after a failure', SERVER_ERROR, 'button', 'Try again'],
  ])('shows %s', async (_, response, role, name) => {
    await openForecast(response);

    expect(screen.getByRole(role, { name })).toBeOnTheScreen();
  });

  test('shows the age of the cache offline', async () => {
    await renderScreen('Forecast', OFFLINE);

    expect(screen.getByText(/^as of /)).toBeOnTheScreen();
  });

  test('disables adding an entry offline', async () => {
    await renderScreen('Forecast', OFFLINE);

    expect(screen.getByRole('button', { name: 'Add planned entry' })).toBeDisabled();
  });
});

describe('planned entry', () => {
  async function fillNewEntry(response = buildPlannedEntry()) {
    const rendered = await openForecast(buildForecast(), { 'POST /planned-entries': response });
    await pressButton('Add planned entry');
    await fillField('Description', 'Leite');
    await fillField('Amount', '5,700.00');
    await fillField('Date', '05/02/2027');
    return rendered;
  }

  async function openExistingEntry(responses) {
    const rendered = await openForecast(buildForecast({ movements: [] }), responses);
    await pressButton(/^Adubo/);
    return rendered;
  }

  test.each([
    ['Monthly, day 9', { isMonthly: true }],
    ['Monthly, day 9, until 9 Jun', { isMonthly: true, endDate: '2027-06-09' }],
    ['Past, no longer counted', { nextDate: undefined }],
  ])('is described as "%s"', async (expectedText, overrides) => {
    await openForecast(buildForecast({ plannedEntries: [buildPlannedEntry(overrides)] }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('can be a monthly income with an end date', async () => {
    const { api } = await fillNewEntry();
    await pressControl('radio', 'Income');
    await pressControl('switch', 'Repeat every month');
    await fillField('Repeat until', '05/06/2027');

    await pressButton('Save entry');

    expect(api.listRequests('POST /planned-entries')[0].body).toEqual({
      description: 'Leite',
      direction: 'in',
      amountCents: 5_700_00,
      startDate: '2027-02-05',
      isMonthly: true,
      endDate: '2027-06-05',
    });
  });

  test('reports a date that does not exist', async () => {
    await fillNewEntry();
    await fillField('Date', '30/02/2027');

    await pressButton('Save entry');

    expect(screen.getByText('Enter a real date as dd/mm/yyyy.')).toBeOnTheScreen();
  });

  test("shows the server's refusal of a field", async () => {
    await fillNewEntry(buildRefusal('planned_date_past', 'Refused', { fields: { startDate: 'Choose a later date.' } }));

    await pressButton('Save entry');

    expect(screen.getByText('Choose a later date.')).toBeOnTheScreen();
  });

  test('is not discarded by Back without a question', async () => {
    await fillNewEntry();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  test('can be edited', async () => {
    const { api } = await openExistingEntry({ 'PUT /planned-entries/entry-1': buildPlannedEntry() });
    await fillField('Description', 'Calcário');

    await pressButton('Save entry');

    expect(api.listRequests('PUT /planned-entries/entry-1')[0].body).toEqual({
      description: 'Calcário',
      direction: 'out',
      amountCents: 300_00,
      startDate: '2027-01-09',
      isMonthly: false,
    });
  });

  test('can be deleted', async () => {
    const { api } = await openExistingEntry({ 'DELETE /planned-entries/entry-1': '' });
    await pressButton('Delete entry');

    fireEvent.press(screen.getAllByRole('button', { name: 'Delete entry' }).at(-1));
    await advanceTime(500);

    expect(api.listRequests('DELETE /planned-entries/entry-1')).toHaveLength(1);
  });
});

describe('warning on a review', () => {
  function openJoinReview(response) {
    return renderScreen('JoinReview', {
      params: { detail: buildGroupDetail() },
      responses: { 'GET /forecast/preview': response },
    });
  }

  test('gives the first negative date and the lowest balance', async () => {
    await openJoinReview({ negativePeriod: NEGATIVE_PERIOD });

    expect(screen.getByText(/negative from 10 Apr 2027 and reaches −R\$23,689\.45/)).toBeOnTheScreen();
  });

  test.each([
    ['the balance stays positive', {}],
    ['its request fails', SERVER_ERROR],
  ])('is absent when %s', async (_, response) => {
    await openJoinReview(response);

    expect(screen.queryByText(/run short of cash|unavailable/)).not.toBeOnTheScreen();
  });
});
