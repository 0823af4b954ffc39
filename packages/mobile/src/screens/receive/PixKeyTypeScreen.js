import { useTranslation } from 'react-i18next';

import { describePixKey } from './describePixKey';
import { useReceivingQuery } from './queries';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';

export function PixKeyTypeScreen({ navigation }) {
  const { t } = useTranslation();
  const receivingQuery = useReceivingQuery();

  function renderOption({ type, value, unavailableReason }) {
    const { icon, typeName, keyText } = describePixKey({ type, value });
    if (unavailableReason) {
      return (
        <ListRow
          key={type}
          icon={icon}
          title={typeName}
          iconColor="textSecondary"
          titleColor="textSecondary"
          subtitle={unavailableReason}
        />
      );
    }
    return (
      <ListRow
        key={type}
        icon={icon}
        title={typeName}
        subtitle={keyText ?? t(`pixKeys.typeHint.${type}`)}
        onPress={() =>
          type === 'email' ? navigation.navigate('PixKeyEmail') : navigation.navigate('PixKeyReview', { type, value })
        }
      />
    );
  }

  return (
    <Screen title={t('pixKeys.add')}>
      <StepHeading title={t('pixKeys.typeQuestion')} message={t('pixKeys.typeQuestionHint')} />
      <QueryBoundary query={receivingQuery}>
        {({ keyOptions }) => <ListCard>{keyOptions.map(renderOption)}</ListCard>}
      </QueryBoundary>
    </Screen>
  );
}
