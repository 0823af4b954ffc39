import { StyleSheet } from 'react-native';

import { LargeAmount } from './Amount';
import { ConfirmAction } from './ConfirmAction';
import { Screen } from './Screen';
import { Column } from './Stack';
import { Text } from './Text';
import { spacing } from '../constants/theme';

/** The last step of a money move: the amount, the details as children, and the passkey button. */
export function ReviewLayout({
  title,
  amountLabel,
  amountCents,
  mutation,
  confirmLabel,
  refusalActions,
  isConfirmDisabled,
  children,
}) {
  return (
    <Screen
      title={title}
      footer={
        <ConfirmAction
          mutation={mutation}
          label={confirmLabel}
          refusalActions={refusalActions}
          disabled={isConfirmDisabled}
        />
      }
    >
      <Column gap="sm" style={styles.headline}>
        <Text variant="sectionLabel" color="accentText" align="center">
          {amountLabel}
        </Text>
        <LargeAmount cents={amountCents} align="center" />
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { paddingVertical: spacing.xl },
});
