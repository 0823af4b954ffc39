import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Chips } from '../../components/Chips';
import { OptionSheet } from '../../components/form/OptionSheet';
import { Column, Row } from '../../components/Stack';

/** An empty `kind` or `region` matches every partner. */
export const NO_FILTER = { kind: '', region: '' };

/** Chooses a kind, and one of the regions that `partners` are in. */
export function PartnerFilters({ partners, filter, onChange }) {
  const { t } = useTranslation();
  const [isRegionSheetVisible, setIsRegionSheetVisible] = useState(false);
  const kindOptions = [
    { value: '', label: t('partners.allKinds') },
    { value: 'auction_house', label: t('partners.auctionHouses') },
    { value: 'association', label: t('partners.associations') },
  ];
  const regions = [...new Set(partners.map((partner) => partner.region))].sort((first, second) =>
    first.localeCompare(second),
  );
  const regionOptions = [
    { value: '', label: t('partners.allRegions') },
    ...regions.map((region) => ({ value: region, label: region })),
  ];

  return (
    <Column gap="xs">
      <Chips options={kindOptions} value={filter.kind} onChange={(kind) => onChange({ ...filter, kind })} />
      <Row>
        <Chip
          icon="location-outline"
          label={filter.region || t('partners.allRegions')}
          onPress={() => setIsRegionSheetVisible(true)}
        />
      </Row>
      <OptionSheet
        isVisible={isRegionSheetVisible}
        title={t('partners.region')}
        options={regionOptions}
        value={filter.region}
        onChange={(region) => onChange({ ...filter, region })}
        onClose={() => setIsRegionSheetVisible(false)}
      />
    </Column>
  );
}
