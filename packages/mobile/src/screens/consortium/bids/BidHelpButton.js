import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';

const TOPIC_ICONS = {
  free: 'wallet-outline',
  embedded: 'ribbon-outline',
  outcome: 'gavel',
  effectiveCost: 'calculator-outline',
};

export function BidHelpButton() {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton icon="help-circle-outline" label={t('bids.helpTitle')} onPress={() => setIsVisible(true)} />
      <BottomSheet isVisible={isVisible} title={t('bids.helpTitle')} onClose={() => setIsVisible(false)}>
        <View>
          {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
            <ListRow
              key={topic}
              icon={icon}
              title={t(`bids.help.${topic}.title`)}
              subtitle={t(`bids.help.${topic}.text`)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
