import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { CHARGE_APPEARANCES } from './chargeAppearances';
import { cacheCharge } from './queries';
import { Amount } from '../../components/Amount';
import { ListRow } from '../../components/ListRow';
import { formatRelativeDay } from '../../utils/dates';
import { formatCents } from '../../utils/formatNumber';

/** @param {{charge: import('../../services/api/schema').PixCharge}} props */
export function ChargeRow({ charge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, amountCents, description, createdAt, transaction } = charge;
  const { icon, color } = CHARGE_APPEARANCES[status];
  const title = description || (transaction?.payer.name ?? t('charges.charge'));
  const subtitle = `${t(`charges.status.${status}`)} · ${formatRelativeDay(transaction?.createdAt ?? createdAt)}`;

  return (
    <ListRow
      aria-label={clsx(title, subtitle, formatCents(amountCents))}
      icon={icon}
      iconColor={color}
      title={title}
      subtitle={subtitle}
      trailing={<Amount cents={amountCents} color={status === 'open' ? 'text' : color} />}
      onPress={() => navigation.navigate('Charge', cacheCharge(charge))}
    />
  );
}
