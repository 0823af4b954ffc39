import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeRow } from './CodeRow';
import { buildVerificationCommand, verifyDraw } from './verifyDraw';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { copyText } from '../../../services/clipboard';

export function VerificationSection({ draw }) {
  const { t } = useTranslation();
  const [result, setResult] = useState(null);
  const verification = useAction(async () => setResult((await verifyDraw(draw)) ? 'success' : 'error'));

  return (
    <Section title={t('draws.verification')}>
      <Text variant="caption" color="textSecondary">
        {t('draws.verificationHint')}
      </Text>
      <ListCard>
        <CodeRow label={t('draws.commitment')} code={draw.commitment} />
        <CodeRow label={t('draws.seed')} code={draw.seed} />
      </ListCard>
      <ErrorNotice error={verification.error} />
      {result ? (
        <Notice tone={result} message={t(`draws.verificationResult.${result}`)} />
      ) : (
        <Button
          variant="secondary"
          icon="shield-checkmark-outline"
          label={t('draws.verify')}
          isLoading={verification.isRunning}
          onPress={verification.run}
        />
      )}
      <Button
        variant="link"
        icon="terminal-outline"
        label={t('draws.copyCommand')}
        onPress={() => copyText(buildVerificationCommand(draw))}
      />
    </Section>
  );
}
