import { useTranslation } from 'react-i18next';

import { PIX_KEY_ICONS } from './pixKeyIcons';
import { useReceivingQuery } from './queries';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';
import { formatPixKey } from '../../utils/pixKey';

export function PixKeyTypeScreen({ navigation }) {
  const { t } = useTranslation();
  const receivingQuery = useReceivingQuery();

  function renderOption({ type, value, unavailableReason }) {
    const rowProps = { icon: PIX_KEY_ICONS[type], title: t(`pixKeys.type.${type}`) };
    if (unavailableReason) {
      return (
        <ListRow
          key={type}
          {...rowProps}
          iconColor="textSecondary"
          titleColor="textSecondary"
          subtitle={unavailableReason}
        />
      );
    }
    return (
      <ListRow
        key={type}
        {...rowProps}
        subtitle={value ? formatPixKey(value) : t(`pixKeys.typeHint.${type}`)}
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
