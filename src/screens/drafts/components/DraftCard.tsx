import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { FailureBanner } from '../../../drafts/components/FailureBanner';
import { TransferStatus } from '../../../drafts/components/TransferStatus';
import { VerificationBanner } from '../../../drafts/components/VerificationBanner';
import { getPlaceName } from '../../../drafts/draft';
import type { Draft } from '../../../drafts/draftSchema';
import { spacing } from '../../../styles/tokens';
import { formatDuration, formatRelativeTime } from '../../../utils/formatTime';
import { joinMetadata } from '../../../utils/text';
import { useDraftActions } from '../hooks/useDraftActions';
import { DraftThumbnail } from './DraftThumbnail';

export function DraftCard({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { mainAction, editDraft, discardDraft, isVerifying, failure } =
    useDraftActions(draft);

  return (
    <Card variant="outline" style={styles.card}>
      <View style={styles.summary}>
        <DraftThumbnail draft={draft} />
        <DraftText draft={draft} />
        <View style={styles.discard}>
          <IconButton
            icon="trash-outline"
            label={t('common.discard')}
            onPress={() => void discardDraft()}
          />
        </View>
      </View>
      {draft.status === 'queued' && <TransferStatus draftId={draft.id} />}
      {failure && draft.status === 'expired' ? (
        <VerificationBanner failure={failure} />
      ) : (
        <FailureBanner draftId={draft.id} />
      )}
      {(editDraft ?? mainAction) && (
        <View style={styles.actions}>
          {editDraft && (
            <Button
              variant="soft"
              size="medium"
              label={t(
                draft.status === 'editing'
                  ? 'create.drafts.continue'
                  : 'common.edit',
              )}
              onPress={editDraft}
              style={styles.action}
            />
          )}
          {mainAction && (
            <Button
              {...mainAction}
              size="medium"
              isLoading={isVerifying}
              style={styles.action}
            />
          )}
        </View>
      )}
    </Card>
  );
}

function DraftText({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const caption = draft.caption.trim();
  const durationSec = Math.round(draft.media?.durationSec ?? 0);

  return (
    <View accessible style={styles.text}>
      <AppText
        variant="label"
        color={caption ? 'text' : 'textMuted'}
        numberOfLines={2}
      >
        {caption || t('create.drafts.noCaption')}
      </AppText>
      <AppText variant="metadata">
        {joinMetadata(
          t(`common.post.${draft.kind}`),
          durationSec > 0 && formatDuration(durationSec),
          formatRelativeTime(draft.createdAtMs, Date.now()),
        )}
      </AppText>
      <AppText variant="metadata" numberOfLines={2}>
        {joinMetadata(
          t(`common.visibility.${draft.visibility}`),
          getPlaceName(draft),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 1 },
  discard: {
    alignSelf: 'flex-start',
    margin: -spacing.xs,
    marginLeft: -spacing.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
