import { useTranslation } from 'react-i18next';

import {
  useModerationActionLog,
  type ModerationAction,
} from '../../../api/moderationApi';
import { EmptyState } from '../../../components/common/EmptyState';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { PagedList } from '../../../components/common/PagedList';
import { formatRelativeTime } from '../../../utils/formatTime';
import { joinMetadata } from '../../../utils/text';
import { formatTarget } from '../targetText';

const actionTiles = {
  dismiss: { icon: 'checkmark', tone: 'verified' },
  remove: { icon: 'trash-outline', tone: 'danger' },
  suspend: { icon: 'ban-outline', tone: 'danger' },
  pick: { icon: 'star', tone: 'warning' },
  unpick: { icon: 'star-outline', tone: 'neutral' },
} as const;

export function ActionLog() {
  const { t } = useTranslation();
  const query = useModerationActionLog();
  return (
    <PagedList
      query={query}
      getKey={action => action.id}
      renderItem={action => <ActionRow action={action} />}
      emptyState={
        <EmptyState
          icon="reader-outline"
          tone="neutral"
          title={t('moderation.log.emptyTitle')}
          message={t('moderation.log.emptyMessage')}
        />
      }
    />
  );
}

function ActionRow({ action }: { action: ModerationAction }) {
  const { t } = useTranslation();
  const { targetType, targetOwner, editor, reportCount } = action;
  const type =
    targetType === 'user' && action.type === 'remove' ? 'suspend' : action.type;
  const target = formatTarget(targetType, targetOwner);

  return (
    <ListRow
      leading={<IconTile {...actionTiles[type]} />}
      title={joinMetadata(t(`moderation.log.${type}`), target)}
      description={joinMetadata(
        editor ? `@${editor.handle}` : t('moderation.log.formerEditor'),
        reportCount > 0 &&
          t('moderation.queue.reportCount', { count: reportCount }),
        formatRelativeTime(action.createdAt),
      )}
    />
  );
}
