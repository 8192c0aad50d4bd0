import { StyleSheet } from 'react-native';

import type { QueueItem } from '../../../api/moderationApi';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { i18n } from '../../../i18n';
import { radius, spacing } from '../../../styles/tokens';
import { joinMetadata } from '../../../utils/text';

type TextContent = Exclude<QueueItem['content'], { type: 'post' }>;

interface ContentText {
  title?: string;
  context?: string;
  paragraphs: string[];
}

function formatRules(rules: string): string {
  return rules && i18n.t('moderation.queue.rules', { rules });
}

function describeContent(content: TextContent): ContentText {
  switch (content.type) {
    case 'user':
      return {
        context: i18n.t(`moderation.queue.${content.bio ? 'bio' : 'noBio'}`),
        paragraphs: [content.bio],
      };
    case 'message':
      return {
        context:
          content.eventTitle === null
            ? i18n.t(`moderation.queue.untitledChat.${content.roomType}`)
            : i18n.t('moderation.queue.eventChat', {
                title: content.eventTitle,
              }),
        paragraphs: [content.text],
      };
    case 'layer':
      return {
        title: content.name,
        context: content.theme,
        paragraphs: [formatRules(content.rules)],
      };
    case 'event':
      return {
        title: content.title,
        context: joinMetadata(
          content.placeName,
          i18n.t(`common.visibility.${content.visibility}`),
        ),
        paragraphs: [content.description, formatRules(content.rules)],
      };
  }
}

/** The full text of a reported account, message, Layer or event. */
export function ReportedText({ content }: { content: TextContent }) {
  const { title, context, paragraphs } = describeContent(content);
  const text = paragraphs.filter(Boolean).join('\n\n');
  return (
    <Card style={styles.card}>
      {Boolean(title) && <AppText variant="label">{title}</AppText>}
      {Boolean(context) && <AppText variant="metadata">{context}</AppText>}
      {text !== '' && <AppText>{text}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.tile,
  },
});
