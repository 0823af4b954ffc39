import { useTranslation } from 'react-i18next';

import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { StepHeading } from '../../components/StepHeading';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** The frame of one step of a `StepFlow`. */
export function StepScreen({ flow, heading, message, footer, children }) {
  const { t } = useTranslation();
  const { title, stepNumber, stepCount } = flow;
  const stepLabel = t('stepFlow.step', { stepNumber, stepCount });
  useAnnouncement(`${stepLabel}. ${heading}`);

  return (
    <Screen title={title} footer={footer}>
      <Column gap="sm">
        <ProgressBar progress={stepNumber / stepCount} label={stepLabel} />
        <Text variant="caption" color="textSecondary">
          {stepLabel}
        </Text>
      </Column>
      <StepHeading title={heading} message={message} />
      {children}
    </Screen>
  );
}
