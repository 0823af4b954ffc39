import { useTranslation } from 'react-i18next';

import { useAmountSuffix } from './useAmountSuffix';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { CATEGORY_ICONS } from '../../constants/categoryIcons';
import { useOpenLink } from '../../hooks/useOpenLink';

const TONE_COLORS = { accent: 'accentText', warning: 'warning', negative: 'negative' };

/** What waits for the customer: a debt, an instalment, a quote. */
export function ActionItems({ actionItems, receivableCents }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const appendAmount = useAmountSuffix();
  if (actionItems.length === 0 && receivableCents === 0) {
    return null;
  }

  return (
    <ListCard>
      {receivableCents > 0 && (
        <ListRow
          icon="alert-circle-outline"
          iconColor="negative"
          title={t('home.receivableTitle')}
          subtitle={appendAmount(t('home.receivableSubtitle'), receivableCents)}
          onPress={() => openLink('hedge')}
        />
      )}
      {actionItems.map(({ category, tone, title, subtitle, amountCents, link }) => (
        <ListRow
          key={link + title}
          icon={CATEGORY_ICONS[category]}
          iconColor={TONE_COLORS[tone]}
          title={title}
          subtitle={appendAmount(subtitle, amountCents)}
          onPress={() => openLink(link)}
        />
      ))}
    </ListCard>
  );
}
