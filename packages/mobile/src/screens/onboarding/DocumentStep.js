import { useTranslation } from 'react-i18next';

import { getCustomerKind } from './applicationValues';
import { StepScreen } from './StepScreen';
import { useStepForm } from './useStepForm';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { PhotoField } from '../../components/form/PhotoField';
import { ListRow } from '../../components/ListRow';

const TIP_ICONS = { light: 'sunny-outline', framing: 'scan-outline' };

export function DocumentStep({ flow }) {
  const { t } = useTranslation();
  const form = useStepForm(flow);
  return (
    <StepScreen
      flow={flow}
      heading={t('onboarding.document.heading')}
      message={t(`onboarding.document.message.${getCustomerKind(flow.values.taxId)}`)}
      footer={<Button label={t('common.continue')} onPress={form.handleSubmit(flow.openNextStep)} />}
    >
      <PhotoField control={form.control} name="photo" label={t('onboarding.document.photo')} />
      <ListCard>
        {Object.entries(TIP_ICONS).map(([tip, icon]) => (
          <ListRow
            key={tip}
            icon={icon}
            title={t(`onboarding.document.${tip}.title`)}
            subtitle={t(`onboarding.document.${tip}.text`)}
          />
        ))}
      </ListCard>
    </StepScreen>
  );
}
