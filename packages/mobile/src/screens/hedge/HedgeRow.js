import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatGoods } from './formatHedge';
import { HedgeStatusBadge } from './HedgeStatusBadge';
import { SYMBOLS } from './symbols';
import { Amount } from '../../components/Amount';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatDate } from '../../utils/dates';

/** `updatedAt` is when the list was fetched. The detail screen starts from this copy, so it opens offline. */
export function HedgeRow({ hedge, updatedAt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goods = formatGoods(hedge);
  const trailing = hedge.result ? (
    <>
      <Amount cents={hedge.result.amountCents} isSigned />
      <Text variant="caption" color="textSecondary">
        {t(`hedge.result.rowCaption.${hedge.status}`)}
      </Text>
    </>
  ) : (
    <HedgeStatusBadge hedge={hedge} isCompact />
  );

  return (
    <ListRow
      icon={hedge.status === 'quoted' ? 'timer-outline' : SYMBOLS[hedge.underlying].icon}
      iconColor={hedge.status === 'quoted' ? 'warning' : 'accentText'}
      title={hedge.kind === 'commodity' ? goods : `${t(`hedge.kind.${hedge.kind}`)} · ${goods}`}
      subtitle={`${t(`hedge.direction.${hedge.direction}`)} · ${formatDate(hedge.maturity)}`}
      trailing={trailing}
      onPress={() =>
        navigation.navigate('HedgeDetail', { hedgeId: hedge.id, initialEntry: { data: hedge, updatedAt } })
      }
    />
  );
}
