import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../../components/common/Icon';
import { LocationDot } from '../../../components/map/LocationDot';
import { Pin, pinSizes } from '../../../components/map/Pin';
import { BridgeScene, ConcertScene, KiteScene, SunsetScene } from './scenes';
import { StreetBackdrop } from './StreetBackdrop';

/** The height at which the pins have their full size. */
const FULL_HEIGHT = 340;
const MIN_PIN_AREA_HEIGHT = 90;

/** The decorative map of onboarding. It takes the space that the form leaves. */
export function MapHero({ centerpiece }: { centerpiece: 'live' | 'user' }) {
  const topInset = useSafeAreaInsets().top;
  const [height, setHeight] = useState(0);
  const scale = Math.min(1, Math.max(0.6, height / FULL_HEIGHT));
  const scaled = { transform: [{ scale }] };

  return (
    <View aria-hidden style={[styles.hero, { paddingTop: topInset }]}>
      <StreetBackdrop />
      <View
        style={styles.pinArea}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
      >
        {height >= MIN_PIN_AREA_HEIGHT && (
          <>
            <View style={[styles.slot, styles.topLeft, scaled]}>
              <Pin size={72}>
                <BridgeScene />
              </Pin>
            </View>
            <View style={[styles.slot, styles.topRight, scaled]}>
              <Pin size={84} isPick>
                <SunsetScene />
              </Pin>
            </View>
            <View style={[styles.slot, styles.center, scaled]}>
              {centerpiece === 'live' ? (
                <Pin size={76} isLive>
                  <ConcertScene />
                </Pin>
              ) : (
                <LocationDot />
              )}
            </View>
            <View style={[styles.slot, styles.bottomLeft, scaled]}>
              <Pin size={pinSizes.disc} discColor="event">
                <Icon name="calendar" size={18} color="onFill" />
              </Pin>
            </View>
            <View style={[styles.slot, styles.bottomRight, scaled]}>
              <Pin size={56}>
                <KiteScene />
              </Pin>
            </View>
          </>
        )}
      </View>
    </View>
  );
}

const SLOT_SIZE = 108;

const styles = StyleSheet.create({
  hero: { flexGrow: 1, overflow: 'hidden' },
  pinArea: { flexGrow: 1 },
  slot: {
    position: 'absolute',
    width: SLOT_SIZE,
    height: SLOT_SIZE,
    marginLeft: -SLOT_SIZE / 2,
    marginTop: -SLOT_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  topLeft: { left: '21%', top: '27%' },
  topRight: { left: '75%', top: '23%' },
  center: { left: '48%', top: '54%' },
  bottomLeft: { left: '20%', top: '70%' },
  bottomRight: { left: '81%', top: '69%' },
});
