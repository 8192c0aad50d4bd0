import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { StatusPill } from '../../components/common/StatusPill';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Draft } from '../draftSchema';
import { selectDrafts } from '../DraftStore';
import { useDraftsState } from '../useDrafts';

function useStatusCount(...statuses: Draft['status'][]): number {
  return useDraftsState(
    state =>
      selectDrafts(state).filter(({ status }) => statuses.includes(status))
        .length,
  );
}

/** Shows that a submitted post is not on the map yet, and opens Drafts. */
export function DraftsPill({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const queuedCount = useStatusCount('queued');
  const failedCount = useStatusCount('expired', 'refused');
  const pillProps = { style, onPress: () => navigation.navigate('Drafts') };

  if (failedCount > 0) {
    const label = t('create.pill.failed', { count: failedCount });
    return <StatusPill {...pillProps} icon="alert-circle" label={label} />;
  }
  if (queuedCount > 0) {
    return (
      <StatusPill
        {...pillProps}
        icon="cloud-upload-outline"
        isLoading={isOnline}
        label={t(isOnline ? 'create.pill.uploading' : 'create.pill.waiting', {
          count: queuedCount,
        })}
      />
    );
  }
  return null;
}
