import { useTranslation } from 'react-i18next';

import { LargeFigure } from '../../components/Amount';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DocumentSections } from '../../components/DocumentSections';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { StatusTimeline } from '../../components/StatusTimeline';
import { Text } from '../../components/Text';
import { copyText } from '../../services/clipboard';
import { formatDate } from '../../utils/dates';

/** A claim notice's protocol number and progress. */
export function ClaimScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { type, claim } = route.params;
  const formatTime = (time) => time && t('common.brasiliaTime', { time: formatDate(time, 'dateTime') });

  const steps = [
    { title: t('insurance.claim.steps.received'), subtitle: formatTime(claim.createdAt), state: 'done' },
    {
      title: t('insurance.claim.steps.forwarding'),
      subtitle: formatTime(claim.forwardedAt),
      state: claim.forwardedAt ? 'done' : 'current',
    },
    { title: t('insurance.claim.steps.contact'), state: claim.forwardedAt ? 'current' : 'upcoming' },
  ];
  const rows = [
    { label: t('insurance.claim.event'), value: t(`insurance.claim.events.${claim.event}`) },
    { label: t('insurance.claim.eventDate'), value: formatDate(claim.eventDate) },
    { label: t('insurance.claim.insurerReference'), value: claim.insurerReference },
  ].filter((row) => row.value);

  return (
    <Screen
      title={t('insurance.claim.title')}
      onClose={navigation.goBack}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <Column gap="sm" align="center">
        <IconTile name="checkmark" color="positive" size={60} isRound />
        <Text variant="sectionLabel" color="accentText">
          {t('insurance.claim.protocol')}
        </Text>
        <LargeFigure value={claim.protocolNumber} selectable />
        <Button
          variant="pill"
          icon="copy-outline"
          label={t('insurance.claim.copyProtocol')}
          onPress={() => copyText(claim.protocolNumber)}
        />
      </Column>
      <Notice message={t(`insurance.types.${type}.claimAdvice`)} />
      <Card>
        <StatusTimeline steps={steps} />
      </Card>
      <DocumentSections sections={[{ rows }, { title: t('common.description'), paragraphs: [claim.description] }]} />
    </Screen>
  );
}
