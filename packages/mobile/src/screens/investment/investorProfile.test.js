import { fireEvent, screen } from '@testing-library/react-native';

import { buildProductDetail, buildSuitability } from '../../testing/builders/investment';
import { SERVER_ERROR } from '../../testing/fakeApi';
import { pressButton, pressControl, renderScreen } from '../../testing/renderApp';

const PROFILE_RESPONSES = { 'POST /investor-profile': buildSuitability(), 'GET /investor-profile': buildSuitability() };

async function answerQuestions(answers) {
  for (const answer of answers) {
    fireEvent.press(screen.getAllByRole('radio')['abc'.indexOf(answer)]);
    await pressButton(/^(Continue|See my profile)$/);
  }
}

async function startBuyWithoutProfile() {
  await renderScreen('Product', {
    params: { productId: 'fund-1' },
    responses: { ...PROFILE_RESPONSES, 'GET /products/fund-1': buildProductDetail({ investorProfile: undefined }) },
  });
  await pressButton('Invest');
}

describe('questionnaire', () => {
  test('opens when a customer with no profile tries to buy', async () => {
    await startBuyWithoutProfile();

    expect(screen.getByText('How long can this money stay invested?')).toBeVisible();
  });

  test('returns to the order that opened it', async () => {
    await startBuyWithoutProfile();

    await answerQuestions('bbbbbbbb');
    await pressButton('Continue with the order');

    expect(screen.getByText('How much do you want to invest?')).toBeVisible();
  });

  test('needs an answer to continue', async () => {
    await renderScreen('InvestorQuestionnaire');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('goes back to the previous answer', async () => {
    await renderScreen('InvestorQuestionnaire');
    await pressControl('radio', /Over 3 years/);
    await pressButton('Continue');

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: /Over 3 years/ })).toBeChecked();
  });

  test('sends the answers in question order', async () => {
    const { api } = await renderScreen('InvestorQuestionnaire', { responses: PROFILE_RESPONSES });

    await answerQuestions('abccbaab');

    expect(api.listRequests('POST /investor-profile')[0].body).toEqual({ answers: [...'abccbaab'] });
  });

  test('can be sent again after a failure', async () => {
    const { api } = await renderScreen('InvestorQuestionnaire', {
      responses: { 'POST /investor-profile': SERVER_ERROR },
    });
    await answerQuestions('bbbbbbbb');
    Object.assign(api.responses, PROFILE_RESPONSES);

    await pressButton('See my profile');

    expect(screen.getByRole('heading', { name: 'Moderate' })).toBeVisible();
  });
});

describe('profile', () => {
  test('introduces the questionnaire to a customer with no profile', async () => {
    await renderScreen('InvestorProfile', { responses: { 'GET /investor-profile': {} } });

    expect(screen.getByText('Find your investor profile')).toBeVisible();
  });

  test('explains the answer that capped the result', async () => {
    await renderScreen('InvestorProfile', {
      responses: { 'GET /investor-profile': buildSuitability({ score: 16, capReason: 'no_experience' }) },
    });

    expect(screen.getByText(/^You have only used an account or savings/)).toBeVisible();
  });

  test('can be retaken', async () => {
    await renderScreen('InvestorProfile', { responses: PROFILE_RESPONSES });

    await pressButton('Answer again');

    expect(screen.getByText('Question 1 of 8')).toBeVisible();
  });
});
