import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { getDeviceAdapters } from '../../services/deviceAdapters';
import { showToast } from '../../stores/toastStore';

const KIND_ICONS = {
  auction_house: { icon: 'gavel', iconColor: 'accentText' },
  association: { icon: 'people-outline', iconColor: 'chartPrimary' },
};

/** A partner. With an HTTPS website, the row opens it in the in-app browser. */
export function PartnerRow({ partner: { kind, name, region, websiteUrl } }) {
  const { t } = useTranslation();
  const openWebsite = useAction(() => getDeviceAdapters().browser.openUrl(websiteUrl), {
    onError: () => showToast(t('partners.browserFailed')),
  });
  const rowProps = { ...KIND_ICONS[kind], title: name, subtitle: `${t(`partners.kinds.${kind}`)} · ${region}` };

  if (!websiteUrl?.startsWith('https://')) {
    return <ListRow {...rowProps} />;
  }
  return (
    <ListRow
      {...rowProps}
      role="link"
      accessibilityHint={t('partners.opensWebsite')}
      trailing={<Icon name="open-outline" size={20} />}
      onPress={openWebsite.run}
    />
  );
}
