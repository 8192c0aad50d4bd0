import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EventDetails } from '../../../../api/eventsApi';
import { OfflineBar } from '../../../../components/common/OfflineBar';
import { UnderlineTabs } from '../../../../components/common/UnderlineTabs';
import { Screen } from '../../../../components/layout/Screen';
import { spacing } from '../../../../styles/tokens';
import { useRulesDraft } from '../../hooks/useRulesDraft';
import { ModeratedAttendees } from './ModeratedAttendees';
import { ModeratedPosts } from './ModeratedPosts';
import { ModerationMenu, type ModerationTarget } from './ModerationMenu';
import { ModerationSettings } from './ModerationSettings';

const tabs = ['joined', 'posts', 'banned', 'settings'] as const;

export function ModerationView({
  event,
  header,
}: {
  event: EventDetails;
  header: ReactNode;
}) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof tabs)[number]>('joined');
  // The target outlives the menu's visibility, because an action runs after the menu has closed.
  const [target, setTarget] = useState<ModerationTarget | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const rulesDraft = useRulesDraft(event);

  function openMenu(nextTarget: ModerationTarget) {
    setTarget(nextTarget);
    setIsMenuVisible(true);
  }

  return (
    <Screen avoidsKeyboard header={header}>
      <UnderlineTabs
        options={tabs.map(value => ({
          value,
          label: t(`events.moderation.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      <OfflineBar />
      {(tab === 'joined' || tab === 'banned') && (
        <ModeratedAttendees
          key={tab}
          event={event}
          state={tab}
          onSelect={openMenu}
        />
      )}
      {tab === 'posts' && <ModeratedPosts event={event} onSelect={openMenu} />}
      {tab === 'settings' && (
        <ModerationSettings event={event} rulesDraft={rulesDraft} />
      )}
      {target && (
        <ModerationMenu
          event={event}
          target={target}
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
