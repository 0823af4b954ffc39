import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * One form, shown a step at a time. Back returns to the previous step, and asks before it discards
 * what was filled in.
 *
 * @param {object} props
 * @param {import('react').ComponentType<{flow: object}>[]} props.steps Each renders a `StepScreen`.
 * @param {(values: object, onProgress: (progress: number) => void) => Promise<void>} props.submitValues
 */
export function StepFlow({ title, steps, initialValues, submitValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  const [values, setValues] = useState(initialValues);
  const [exitAction, setExitAction] = useState(null);
  const hasChanges = Object.keys(initialValues).some((name) => values[name] !== initialValues[name]);

  usePreventRemove(stepIndex > 0 || hasChanges, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
    } else if (stepIndex > 0) {
      setStepIndex(stepIndex - 1);
    } else {
      setExitAction(action);
    }
  });

  function discardValues() {
    setExitAction(null);
    navigation.dispatch(exitAction);
  }

  const Step = steps[stepIndex];
  const flow = {
    title,
    values,
    setValues,
    submitValues,
    stepNumber: stepIndex + 1,
    stepCount: steps.length,
    openNextStep: () => setStepIndex(stepIndex + 1),
    openStep: (step) => setStepIndex(steps.indexOf(step)),
  };
  return (
    <>
      <Step flow={flow} />
      <Dialog
        isVisible={exitAction !== null}
        title={t('stepFlow.discardTitle')}
        message={t('stepFlow.discardMessage')}
        action={{ variant: 'destructive', label: t('stepFlow.discard'), onPress: discardValues }}
        closeLabel={t('stepFlow.keepEditing')}
        onClose={() => setExitAction(null)}
      />
    </>
  );
}
