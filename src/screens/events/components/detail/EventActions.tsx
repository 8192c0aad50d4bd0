import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventDetails } from '../../../../api/eventsApi';
import { AppText } from '../../../../components/common/AppText';
import { LIMITS } from '../../../../config/limits';
import { useOpenDirections } from '../../../../hooks/useOpenDirections';
import { useOpenCreate } from '../../../../navigation/useOpenCreate';
import { useShareLink } from '../../../../navigation/useShareLink';
import { usePlatform } from '../../../../platform/PlatformContext';
import { spacing } from '../../../../styles/tokens';
import { formatDistance } from '../../../../utils/formatDistance';
import {
  getSharePath,
  isEventOpen,
  type PostingRestriction,
} from '../../eventRules';
import { ActionTile } from './ActionTile';

interface EventActionsProps {
  event: EventDetails;
  restriction: PostingRestriction | null;
}

export function EventActions({ event, restriction }: EventActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceInfo } = usePlatform();
  const openDirections = useOpenDirections(event, event.placeName);
  const openCreate = useOpenCreate();
  const shareLink = useShareLink();
  const { id: eventId, title } = event;
  const sharePath = getSharePath(event);
  const isOpen = isEventOpen(event);
  // The state badge and the ban notice explain the other restrictions.
  const hasReason =
    restriction !== null &&
    restriction !== 'closed' &&
    restriction !== 'banned';

  return (
    <View style={styles.actions}>
      <View style={styles.tiles}>
        <ActionTile
          icon="navigate-outline"
          label={t('events.detail.directions')}
          onPress={openDirections}
        />
        <ActionTile
          icon="chatbubbles-outline"
          label={t('events.detail.chat')}
          onPress={() => navigation.navigate('EventChat', { eventId })}
        />
        {isOpen && (
          <ActionTile
            icon="radio-outline"
            label={t('events.detail.goLive')}
            isDisabled={restriction !== null}
            onPress={() => openCreate({ eventId, kind: 'live' })}
          />
        )}
        {sharePath !== null && (
          <ActionTile
            icon="share-outline"
            label={t(isOpen ? 'events.detail.invite' : 'common.share')}
            onPress={() => shareLink({ title, path: sharePath })}
          />
        )}
      </View>
      {hasReason && (
        <AppText variant="metadata" align="center">
          {t(`events.detail.restriction.${restriction}`, {
            distance: formatDistance(
              LIMITS.eventPostRadiusM,
              deviceInfo.usesMetricSystem,
            ),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
