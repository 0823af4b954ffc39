import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TYPE_ICONS } from './describeProposal';
import { RiskList } from './RiskList';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';

/** Says what a type of insurance is for, and opens a sheet with its usual cover and exclusions. */
export function TypeIntroduction({ type }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const getText = (name) => t(`insurance.types.${type}.${name}`);

  return (
    <>
      <SummaryCard>
        <Row>
          <IconTile name={TYPE_ICONS[type]} />
          <Column isFlexible>
            <Text variant="heading">{getText('headline')}</Text>
          </Column>
        </Row>
        <Text color="textSecondary">{getText('summary')}</Text>
        <Button
          variant="link"
          icon="information-circle-outline"
          label={t('insurance.explanation.open')}
          onPress={() => setIsSheetVisible(true)}
          style={styles.link}
        />
      </SummaryCard>
      <BottomSheet isVisible={isSheetVisible} title={getText('title')} onClose={() => setIsSheetVisible(false)}>
        <Section title={t('insurance.explanation.covered')}>
          <RiskList risks={[1, 2, 3].map((number) => getText(`covered${number}`))} />
        </Section>
        <Section title={t('insurance.explanation.excluded')}>
          <RiskList isExcluded risks={[1, 2].map((number) => getText(`excluded${number}`))} />
        </Section>
        <Section title={t('insurance.explanation.processTitle')}>
          <Text color="textSecondary">{t('insurance.explanation.process')}</Text>
        </Section>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -spacing.md },
});
