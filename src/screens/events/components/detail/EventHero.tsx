import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EventDetails } from '../../../../api/eventsApi';
import { DiscMarker } from '../../../../components/map/DiscMarker';
import { MiniMap } from '../../../../components/map/MiniMap';
import { createThemedStyles } from '../../../../styles/theme';
import { isEventOpen } from '../../eventRules';
import { EventArea } from '../EventArea';

/** The height below the status bar, down to the top of the panel. */
export const EVENT_HERO_HEIGHT = 166;

/** Fits the posting radius across the screen at middle latitudes. */
const ZOOM = 14.4;
const PIN_HEADROOM = 24;
const PANEL_OVERLAP = 22;

/** The map at the top of an event, with the rounded edge of the panel over it. */
export function EventHero({
  event,
  onPress,
}: {
  event: EventDetails;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isOpen = isEventOpen(event);
  return (
    <View style={styles.hero}>
      <MiniMap
        center={event}
        zoom={ZOOM}
        label={t('common.location.map', { name: event.placeName })}
        padding={{
          top: top + PIN_HEADROOM,
          right: 0,
          bottom: PANEL_OVERLAP,
          left: 0,
        }}
        onPress={onPress}
        style={[
          styles.map,
          { height: top + EVENT_HERO_HEIGHT + PANEL_OVERLAP },
          !isOpen && styles.fadedMap,
        ]}
      >
        {isOpen && <EventArea center={event} />}
        <DiscMarker
          variant="event"
          id={event.id}
          lat={event.lat}
          lng={event.lng}
          label={event.title}
        />
      </MiniMap>
      <View style={styles.panelEdge} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  hero: { marginHorizontal: -spacing.screen },
  map: { borderRadius: 0 },
  fadedMap: { opacity: 0.55 },
  panelEdge: {
    height: PANEL_OVERLAP,
    marginTop: -PANEL_OVERLAP,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
