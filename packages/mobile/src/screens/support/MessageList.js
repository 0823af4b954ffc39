import { Chat, defaultTheme } from '@flyerhq/react-native-chat-ui';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MessageBubble } from './MessageBubble';
import { MessageCell } from './MessageCell';
import { SuggestedQuestions } from './SuggestedQuestions';
import { NextPageFooter } from '../../components/NextPageFooter';
import { spacing, typography } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useTheme } from '../../hooks/useTheme';
import { copyText } from '../../services/clipboard';
import { formatDate, formatRelativeDay } from '../../utils/dates';

const CUSTOMER_USER = { id: 'customer' };

function buildChatMessage(message) {
  return {
    type: 'text',
    // An outgoing message keeps its row when the server's copy replaces it.
    id: message.idempotencyKey ?? message.id,
    author: { id: message.isEvent ? 'event' : message.author },
    text: message.text,
    createdAt: message.sentAt && new Date(message.sentAt).getTime(),
    metadata: message,
  };
}

function listOutgoingMessages(outbox) {
  return outbox.entries.map((entry) => ({
    author: 'customer',
    idempotencyKey: entry.idempotencyKey,
    text: entry.request.text,
    delivery: {
      status: entry.status,
      error: entry.error,
      onResend: () => outbox.resendEntry(entry),
      onDiscard: () => outbox.discardEntry(entry),
    },
  }));
}

/** chat-ui uses a header's text as its list key, so the text needs the time as well as the day. */
function formatDateHeader(timestamp) {
  return i18next.t('support.dateHeader', { day: formatRelativeDay(timestamp), time: formatDate(timestamp, 'time') });
}

function buildChatTheme(colors) {
  return {
    ...defaultTheme,
    colors: { ...defaultTheme.colors, background: colors.background },
    fonts: { ...defaultTheme.fonts, dateDividerTextStyle: { ...typography.caption, color: colors.textSecondary } },
  };
}

/** The thread of a `usePagedQuery`, followed by the outgoing messages of a `useOutbox`. */
export function MessageList({ query, outbox }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const messages = [...listOutgoingMessages(outbox), ...query.items];
  useAnnouncement(messages[0].author === 'customer' ? null : messages[0].text);

  return (
    <Chat
      user={CUSTOMER_USER}
      messages={messages.map(buildChatMessage)}
      theme={buildChatTheme(colors)}
      customDateHeaderText={formatDateHeader}
      // The default bubble would turn addresses into links and fetch their previews.
      renderBubble={({ message }) => <MessageBubble message={message.metadata} />}
      // A screen reader treats a bubble as one element, so activating it has to open its link.
      onMessagePress={({ metadata }) => metadata.link && openLink(metadata.link)}
      onMessageLongPress={({ text }) => copyText(text)}
      // The default input would avoid the keyboard a second time, after Screen.
      customBottomComponent={() => null}
      isLastPage={!query.hasNextPage}
      onEndReached={query.loadNextPage}
      // The list is inverted: its header is at the bottom.
      flatListProps={{
        CellRendererComponent: MessageCell,
        ListHeaderComponent: (
          <SuggestedQuestions questions={query.data.conversation.suggestedQuestions} onSend={outbox.sendMessage} />
        ),
        ListHeaderComponentStyle: styles.listEdge,
        ListFooterComponent: <NextPageFooter query={query} label={t('support.earlierMessages')} />,
        ListFooterComponentStyle: styles.listEdge,
        contentContainerStyle: styles.content,
        keyboardShouldPersistTaps: 'handled',
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  listEdge: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
