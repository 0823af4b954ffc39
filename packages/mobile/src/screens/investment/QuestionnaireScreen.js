import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { OptionCard } from '../../components/form/OptionCard';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { SubmitAction } from '../../components/SubmitAction';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIdempotentWrite } from '../../hooks/useIdempotentWrite';
import { submitInvestorAnswers } from '../../services/api/investments';
import { getDeviceAdapters } from '../../services/deviceAdapters';
import { setQueryData } from '../../stores/queryCacheStore';

const QUESTION_COUNT = 8;
const ANSWER_OPTIONS = ['a', 'b', 'c'];
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks one question at a time. `route.params.orderParams` is the order to resume after the result. */
export function QuestionnaireScreen({ navigation, route }) {
  const { t } = useTranslation();
  const orderParams = route.params?.orderParams;
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState(Array(QUESTION_COUNT).fill(null));
  const questionNumber = questionIndex + 1;
  const isAnswered = answers[questionIndex] !== null;

  // The header's arrow, Android's Back and the iOS swipe all return to the previous question.
  usePreventRemove(questionIndex > 0, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setQuestionIndex(questionIndex - 1);
    } else {
      navigation.dispatch(action);
    }
  });

  const sendAnswers = useIdempotentWrite(submitInvestorAnswers);
  const submit = useAction(async () => {
    setQueryData('investorSuitability', await sendAnswers(answers));
    getDeviceAdapters().haptics.signalSuccess();
    navigation.popTo('InvestorProfile', { orderParams });
  });

  function selectAnswer(answer) {
    setAnswers(answers.map((previousAnswer, index) => (index === questionIndex ? answer : previousAnswer)));
  }

  const progressLabel = t('investorProfile.progress', { number: questionNumber, total: QUESTION_COUNT });
  const footer =
    questionNumber < QUESTION_COUNT ? (
      <Button label={t('common.continue')} disabled={!isAnswered} onPress={() => setQuestionIndex(questionIndex + 1)} />
    ) : (
      <SubmitAction action={submit} label={t('investorProfile.submit')} disabled={!isAnswered} />
    );

  return (
    // The key starts each question scrolled to the top.
    <Screen key={questionIndex} title={t('investorProfile.title')} footer={footer}>
      <ProgressBar progress={questionNumber / QUESTION_COUNT} label={progressLabel} />
      {orderParams && questionIndex === 0 && (
        <Notice message={t('investorProfile.requiredForOrder', { name: orderParams.product.name })} />
      )}
      <Question number={questionNumber} label={progressLabel} answer={answers[questionIndex]} onAnswer={selectAnswer} />
    </Screen>
  );
}

function Question({ number, label, answer, onAnswer }) {
  const { t } = useTranslation();
  const title = t(`investorProfile.questions.${number}.title`);
  useAnnouncement(title);
  return (
    <>
      <Column gap="sm">
        <Text variant="sectionLabel" color="accentText">
          {label}
        </Text>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </Column>
      <Column role="radiogroup" aria-label={title} gap="md">
        {ANSWER_OPTIONS.map((option) => (
          <OptionCard
            key={option}
            label={t(`investorProfile.questions.${number}.${option}`)}
            isSelected={option === answer}
            onPress={() => onAnswer(option)}
          />
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  // The longest question and its answers fit a small phone at this size.
  title: { fontSize: 22, lineHeight: 28 },
});
