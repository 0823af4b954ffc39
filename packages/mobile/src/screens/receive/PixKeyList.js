import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CopyAndShareButtons } from './CopyAndShareButtons';
import { describePixKey } from './describePixKey';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { copyText } from '../../services/clipboard';

/** A key is copied with its punctuation, which tells the payer's app a CPF from a phone number. */
export function PixKeyList({ keys, onDelete }) {
  return (
    <ListCard>
      {keys.map((pixKey) => (
        <PixKeyRow key={pixKey.id} pixKey={pixKey} onDelete={() => onDelete(pixKey)} />
      ))}
    </ListCard>
  );
}

function PixKeyRow({ pixKey, onDelete }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, typeName, keyText } = describePixKey(pixKey);

  function copyKey() {
    setIsSheetOpen(false);
    copyText(keyText);
  }

  function deleteKey() {
    setIsSheetOpen(false);
    onDelete();
  }

  return (
    <Row gap="xs">
      <Column isFlexible>
        <ListRow
          icon={icon}
          title={typeName}
          subtitle={keyText}
          hasChevron={false}
          onPress={() => setIsSheetOpen(true)}
        />
      </Column>
      <IconButton
        icon="copy-outline"
        label={clsx(t('pixKeys.copy'), keyText)}
        onPress={copyKey}
        style={styles.copyButton}
      />
      <BottomSheet isVisible={isSheetOpen} title={typeName} onClose={() => setIsSheetOpen(false)}>
        <Card>
          <Text variant="heading" align="center" selectable>
            {keyText}
          </Text>
        </Card>
        <CopyAndShareButtons text={keyText} label={t('pixKeys.copy')} onPress={copyKey} />
        <Button
          requiresConnection
          variant="destructive"
          icon="trash-outline"
          label={t('pixKeys.delete')}
          onPress={deleteKey}
        />
      </BottomSheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  copyButton: { marginRight: -spacing.md },
});
