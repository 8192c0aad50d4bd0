import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEventPosts, type EventDetails } from '../../../../api/eventsApi';
import { Button } from '../../../../components/common/Button';
import { OfflineBar } from '../../../../components/common/OfflineBar';
import { UnderlineTabs } from '../../../../components/common/UnderlineTabs';
import { Screen } from '../../../../components/layout/Screen';
import { PostGrid } from '../../../../components/post/PostGrid';
import { useOpenCreate } from '../../../../navigation/useOpenCreate';
import { useShowOnMap } from '../../../../navigation/useShowOnMap';
import { sizes, spacing } from '../../../../styles/tokens';
import { collapseBlankLines } from '../../../../utils/text';
import { isEventOpen } from '../../eventRules';
import { useAttendance } from '../../hooks/useAttendance';
import { usePostingRestriction } from '../../hooks/usePostingRestriction';
import { AttendanceNotice } from './AttendanceNotice';
import { EventActions } from './EventActions';
import { EventDescription } from './EventDescription';
import { EventHeader } from './EventHeader';
import { EVENT_HERO_HEIGHT, EventHero } from './EventHero';
import { EventMenu } from './EventMenu';
import { EventRules } from './EventRules';
import { EventSummary } from './EventSummary';
import { NoEventPosts } from './NoEventPosts';

const tabs = ['posts', 'streams', 'rules'] as const;

interface EventViewProps {
  event: EventDetails;
  nowMs: number;
  onRefresh: () => Promise<unknown>;
}

export function EventView({ event, nowMs, onRefresh }: EventViewProps) {
  const { t } = useTranslation();
  const openCreate = useOpenCreate();
  const showOnMap = useShowOnMap();
  const toggleAttendance = useAttendance(event);
  const restriction = usePostingRestriction(event);
  const [tab, setTab] = useState<(typeof tabs)[number]>('posts');
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const category = tab === 'streams' ? 'streams' : 'posts';
  const postsQuery = useEventPosts(event.id, category);
  const { id: eventId, lat, lng } = event;
  const isOpen = isEventOpen(event);

  function showVenueOnMap() {
    showOnMap(
      isOpen
        ? { type: 'event', eventId, lat, lng }
        : { type: 'place', name: event.placeName, lat, lng },
    );
  }

  function renderMainAction() {
    if (isOpen && event.attendanceState !== 'joined') {
      return (
        <Button
          variant={restriction === 'banned' ? 'soft' : 'filled'}
          icon="add"
          label={t('events.detail.join')}
          onPress={toggleAttendance}
        />
      );
    }
    return (
      restriction === null && (
        <Button
          icon="camera"
          label={t('events.detail.post')}
          onPress={() => openCreate({ eventId })}
        />
      )
    );
  }

  return (
    <Screen edges={['bottom']} footer={renderMainAction()}>
      <PostGrid
        query={postsQuery}
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) =>
          setIsHeroHidden(
            nativeEvent.contentOffset.y > EVENT_HERO_HEIGHT - sizes.header,
          )
        }
        emptyState={<NoEventPosts category={category} isOpen={isOpen} />}
        replacement={
          tab === 'rules' ? <EventRules rules={event.rules} /> : undefined
        }
        header={
          <>
            <EventHero event={event} onPress={showVenueOnMap} />
            <View style={styles.panel}>
              <OfflineBar />
              <AttendanceNotice event={event} />
              <EventSummary
                event={event}
                nowMs={nowMs}
                onShowOnMap={showVenueOnMap}
                onLeave={toggleAttendance}
              />
              <EventActions event={event} restriction={restriction} />
              {event.description !== '' && (
                <EventDescription
                  text={collapseBlankLines(event.description)}
                />
              )}
              <UnderlineTabs
                options={tabs.map(value => ({
                  value,
                  label: t(`events.detail.${value}`),
                }))}
                value={tab}
                onChange={setTab}
              />
            </View>
          </>
        }
      />
      <EventHeader
        title={event.title}
        isSolid={isHeroHidden}
        onOpenMenu={() => setIsMenuVisible(true)}
      />
      <EventMenu
        event={event}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        onLeave={toggleAttendance}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 10, paddingBottom: spacing.md },
});
