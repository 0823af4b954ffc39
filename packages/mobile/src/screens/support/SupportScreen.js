import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Composer } from './Composer';
import { HandoffBar } from './HandoffBar';
import { MessageList } from './MessageList';
import { SuggestedQuestions } from './SuggestedQuestions';
import { SupportHeader } from './SupportHeader';
import { fetchThreadPage, THREAD_KEY } from './threadQuery';
import { useOutbox } from './useOutbox';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary, StaleDataNotice } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { spacing } from '../../constants/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';

function ThreadSkeleton() {
  return ['55%', '70%'].map((questionWidth) => (
    <Column key={questionWidth} gap="lg">
      <Column align="flex-end">
        <SkeletonBlock width={questionWidth} height={44} />
      </Column>
      <SkeletonBlock width="77%" height={104} />
    </Column>
  ));
}

export function SupportScreen() {
  const { t } = useTranslation();
  const query = usePagedQuery(THREAD_KEY, fetchThreadPage, { isPolling: true });
  const outbox = useOutbox(query.data);
  const conversation = query.data?.conversation;
  const hasMessages = query.items.length > 0 || outbox.entries.length > 0;
  const header = <SupportHeader conversation={conversation} />;
  const footer = conversation && (
    <View>
      <HandoffBar status={conversation.status} onSend={outbox.sendMessage} />
      <Composer onSend={outbox.sendMessage} />
    </View>
  );

  if (conversation && hasMessages) {
    return (
      <Screen header={header} footer={footer} isScrollable={false}>
        <Column gap="sm" style={styles.notices}>
          <StaleDataNotice query={query} />
        </Column>
        <MessageList query={query} outbox={outbox} />
      </Screen>
    );
  }

  // chat-ui's own empty state undoes only a vertical inversion, so Android would show it mirrored.
  return (
    <Screen header={header} footer={footer}>
      <QueryBoundary query={query} skeleton={<ThreadSkeleton />}>
        {() => (
          <Column gap="md" style={styles.welcome}>
            <EmptyState
              isCompact
              icon="chatbubbles-outline"
              title={t('support.welcomeTitle')}
              message={t('support.welcomeMessage')}
            />
            <SuggestedQuestions isList questions={conversation.suggestedQuestions} onSend={outbox.sendMessage} />
          </Column>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  welcome: { flexGrow: 1, justifyContent: 'center' },
});
