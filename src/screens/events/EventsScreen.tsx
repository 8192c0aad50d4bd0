import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { eventKeys } from '../../api/eventsApi';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { OfflineBar } from '../../components/common/OfflineBar';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useActiveRefresh } from '../../navigation/useActiveRefresh';
import { spacing } from '../../styles/tokens';
import { JoinedEvents } from './components/list/JoinedEvents';
import { NearbyEvents } from './components/list/NearbyEvents';

const listNames = ['nearby', 'current', 'past'] as const;

export function EventsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Only the joined events are stored on the device.
  const [listName, setListName] = useState<(typeof listNames)[number]>(
    useIsOnline() ? 'nearby' : 'current',
  );
  useActiveRefresh(eventKeys.lists);

  return (
    <Screen
      edges={['top']}
      header={
        <TabHeader
          title={t('events.title')}
          trailing={
            <Button
              variant="soft"
              size="medium"
              icon="add"
              label={t('events.new')}
              accessibilityLabel={t('events.newEvent')}
              onPress={() => navigation.navigate('EditEvent')}
            />
          }
        />
      }
    >
      <ChipRow style={styles.chips}>
        {listNames.map(name => (
          <Chip
            key={name}
            role="radio"
            label={t(`events.list.${name}`)}
            isSelected={name === listName}
            onPress={() => setListName(name)}
          />
        ))}
      </ChipRow>
      <OfflineBar />
      {listName === 'nearby' ? (
        <NearbyEvents />
      ) : (
        <JoinedEvents
          key={listName}
          period={listName}
          onBrowse={() => setListName('nearby')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { marginBottom: spacing.sm } });
