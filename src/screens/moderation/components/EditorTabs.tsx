import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useModerationQueueLength } from '../../../api/moderationApi';
import { OfflineBar } from '../../../components/common/OfflineBar';
import { UnderlineTabs } from '../../../components/common/UnderlineTabs';
import { spacing } from '../../../styles/tokens';
import { ActionLog } from './ActionLog';
import { PickList } from './PickList';
import { ReportList } from './ReportList';

const tabNames = ['reports', 'picks', 'log'] as const;

export function EditorTabs() {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<(typeof tabNames)[number]>('reports');
  const queueLength = useModerationQueueLength();
  return (
    <>
      <UnderlineTabs
        options={tabNames.map(value => ({
          value,
          label: t(`moderation.tabs.${value}`),
          badgeCount: value === 'reports' ? queueLength : 0,
        }))}
        value={tabName}
        onChange={setTabName}
        style={styles.tabs}
      />
      <OfflineBar />
      {tabName === 'reports' && <ReportList />}
      {tabName === 'picks' && <PickList />}
      {tabName === 'log' && <ActionLog />}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
