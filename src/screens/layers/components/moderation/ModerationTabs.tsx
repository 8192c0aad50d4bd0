import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Layer } from '../../../../api/layersApi';
import { OfflineBar } from '../../../../components/common/OfflineBar';
import { UnderlineTabs } from '../../../../components/common/UnderlineTabs';
import { spacing } from '../../../../styles/tokens';
import { ApprovedPosts } from './ApprovedPosts';
import { ModeratorTeam } from './ModeratorTeam';
import { PendingQueue } from './PendingQueue';

const tabNames = ['pending', 'approved', 'team'] as const;

interface ModerationTabsProps {
  layer: Layer;
  onRefresh: () => Promise<unknown>;
}

export function ModerationTabs({ layer, onRefresh }: ModerationTabsProps) {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<(typeof tabNames)[number]>('pending');
  return (
    <>
      <UnderlineTabs
        options={tabNames.map(value => ({
          value,
          label: t(`layers.moderation.${value}`),
          badgeCount: value === 'pending' ? layer.pendingCount : 0,
        }))}
        value={tabName}
        onChange={setTabName}
        style={styles.tabs}
      />
      <OfflineBar />
      {tabName === 'pending' && (
        <PendingQueue layer={layer} onRefresh={onRefresh} />
      )}
      {tabName === 'approved' && <ApprovedPosts layer={layer} />}
      {tabName === 'team' && <ModeratorTeam layer={layer} />}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
