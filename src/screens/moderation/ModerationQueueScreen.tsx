import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useModerationQueueLength } from '../../api/moderationApi';
import { UnderlineTabs } from '../../components/common/UnderlineTabs';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { spacing } from '../../styles/tokens';
import { ActionLog } from './components/ActionLog';
import { PickList } from './components/PickList';
import { ReportList } from './components/ReportList';

const TABS = ['reports', 'picks', 'log'] as const;

export function ModerationQueueScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('reports');
  const queueLength = useModerationQueueLength();

  return (
    <Screen header={<Header title={t('moderation.title')} />}>
      <UnderlineTabs
        options={TABS.map(value => ({
          value,
          label: t(`moderation.tabs.${value}`),
          badgeCount: value === 'reports' ? queueLength : 0,
        }))}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      {tab === 'reports' && <ReportList />}
      {tab === 'picks' && <PickList />}
      {tab === 'log' && <ActionLog />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
