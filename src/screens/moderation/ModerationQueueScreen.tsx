import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../auth/useCurrentUser';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { EditorTabs } from './components/EditorTabs';

export function ModerationQueueScreen() {
  const { t } = useTranslation();
  const { isEditor } = useCurrentUser();
  return (
    <Screen header={<Header title={t('moderation.title')} />}>
      {isEditor ? (
        <EditorTabs />
      ) : (
        <EmptyState
          isAnnounced
          icon="lock-closed-outline"
          tone="neutral"
          title={t('moderation.forbidden.title')}
          message={t('moderation.forbidden.message')}
        />
      )}
    </Screen>
  );
}
