import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../../components/ErrorNotice';
import { PickerField } from '../../../components/form/PickerField';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { listPartners } from '../../../services/api/partners';

/** The form field `partnerId`: one of the partner auction houses. */
export function PartnerField({ control }) {
  const { t } = useTranslation();
  const partnersQuery = useCachedQuery('partners', listPartners);
  const options = (partnersQuery.data ?? [])
    .filter(({ kind }) => kind === 'auction_house')
    .map(({ id, name }) => ({ value: id, label: name }));
  const hasNoPartners = partnersQuery.data && options.length === 0;

  return (
    <>
      <PickerField
        control={control}
        name="partnerId"
        label={t('disbursements.partner')}
        hint={t(hasNoPartners ? 'disbursements.noPartners' : 'disbursements.partnerHint')}
        icon="gavel"
        options={options}
      />
      {!partnersQuery.data && (
        <ErrorNotice
          error={partnersQuery.error}
          action={{ label: t('common.tryAgain'), onPress: partnersQuery.refetch }}
        />
      )}
    </>
  );
}
