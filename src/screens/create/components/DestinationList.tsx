import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePostableEvents } from '../../../api/eventsApi';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { OptionRow } from '../../../components/common/OptionRow';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { LayerPickerList } from '../../../components/layer/LayerPickerList';
import { LIMITS } from '../../../config/limits';
import type { DestinationType } from '../../../drafts/draft';
import type { Destination } from '../../../drafts/draftSchema';
import { useDraftValue } from '../../../drafts/useDrafts';
import { usePlatform } from '../../../platform/PlatformContext';
import { formatDistance } from '../../../utils/formatDistance';
import type { Coordinate } from '../../../utils/geoTypes';
import { useDraftPosition } from '../hooks/useDraftPosition';

interface DestinationListProps {
  draftId: string;
  onChoose: (type: DestinationType, destination: Destination) => void;
}

export function DestinationList(props: DestinationListProps) {
  // Fixed while the sheet is open, so that walking does not reload the lists.
  const [position] = useState(useDraftPosition(props.draftId));
  const layerId = useDraftValue(props.draftId, draft => draft.layer?.id);
  return (
    <LayerPickerList
      coordinate={position}
      selectedId={layerId}
      onSelect={({ id, name }) => props.onChoose('layer', { id, name })}
      header={<EventOptions {...props} position={position} />}
    />
  );
}

/** The ongoing events that the user has joined. It renders nothing when there are none. */
function EventOptions({
  draftId,
  position,
  onChoose,
}: DestinationListProps & { position: Coordinate | null }) {
  const { t } = useTranslation();
  const { usesMetricSystem } = usePlatform().deviceInfo;
  const selectedId = useDraftValue(draftId, draft => draft.event?.id);
  const { data: options = [], error, refetch } = usePostableEvents(position);

  if (options.length === 0 && !error) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('create.destination.events')} />
      <ErrorBanner error={error} onRetry={() => void refetch()} />
      {options.map(({ event, distanceM, isInRange }) => (
        <OptionRow
          key={event.id}
          icon="calendar-outline"
          title={event.title}
          description={t(
            `create.destination.${isInRange ? 'inRange' : 'outOfRange'}`,
            {
              distance: formatDistance(distanceM, usesMetricSystem),
              limit: formatDistance(LIMITS.eventPostRadiusM, usesMetricSystem),
            },
          )}
          numberOfLines={2}
          isSelected={event.id === selectedId}
          isDisabled={!isInRange}
          onPress={() => onChoose('event', { id: event.id, name: event.title })}
        />
      ))}
      <SectionHeader title={t('create.destination.layers')} />
    </View>
  );
}
