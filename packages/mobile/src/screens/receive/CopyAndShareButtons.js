import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useAction } from '../../hooks/useAction';
import { copyText } from '../../services/clipboard';
import { getDeviceAdapters } from '../../services/deviceAdapters';

/** Passes `text` to a payer. Other props go to the copy button. */
export function CopyAndShareButtons({ text, ...copyButtonProps }) {
  const { t } = useTranslation();
  const share = useAction(() => getDeviceAdapters().sharing.shareText(text));
  return (
    <>
      <ErrorNotice error={share.error} />
      <ButtonRow>
        <Button variant="secondary" icon="share-outline" label={t('receive.share')} onPress={share.run} />
        <Button icon="copy-outline" onPress={() => copyText(text)} {...copyButtonProps} />
      </ButtonRow>
    </>
  );
}
