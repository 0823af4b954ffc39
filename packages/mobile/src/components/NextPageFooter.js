import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Column } from './Stack';
import { spacing } from '../constants/theme';

/** Ends the list of a `usePagedQuery`: shows the next page's progress, and resumes after a failure. */
export function NextPageFooter({ query, label }) {
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Column gap="md" style={styles.footer}>
      <ErrorNotice error={query.nextPageError} />
      <Button
        requiresConnection
        variant="secondary"
        label={label}
        isLoading={query.isLoadingNextPage}
        onPress={query.loadNextPage}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.lg },
});
