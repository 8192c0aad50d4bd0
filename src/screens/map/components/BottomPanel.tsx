import type { Dispatch, SetStateAction } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '../../../components/common/Card';
import { spacing } from '../../../styles/tokens';
import type { MapScreenState } from '../hooks/useMapScreen';
import { trackHeight } from '../trackHeight';
import { EmptyViewState } from './EmptyViewState';
import { MapButtons } from './MapButtons';
import { SelectionCard } from './SelectionCard';
import { ViewSheet } from './sheet/ViewSheet';

/** With large text a card scrolls rather than cover more than this much of the map. */
const MAX_CARD_HEIGHT_RATIO = 0.7;

interface BottomPanelProps {
  state: MapScreenState;
  /** The space beneath the chips. */
  maxHeight: number;
  /** The part of `maxHeight` that a card must leave uncovered. */
  bannerHeight: number;
  /** Receives how much of the map the panel covers at rest. */
  setCoveredHeight: Dispatch<SetStateAction<number>>;
}

/** The selected pin's card, the reason for an empty view, or the sheet of what is in view. */
export function BottomPanel({
  state,
  maxHeight,
  bannerHeight,
  setCoveredHeight,
}: BottomPanelProps) {
  const { selection, emptyView } = state;
  const buttons = (
    <MapButtons
      place={state.area.place}
      onRecenter={state.navigation.recenterMap}
    />
  );
  const cardContent = selection ? (
    <SelectionCard selection={selection} onClose={state.clearSelection} />
  ) : (
    emptyView && <EmptyViewState emptyView={emptyView} state={state} />
  );

  if (!cardContent) {
    return (
      <ViewSheet
        state={state}
        maxHeight={maxHeight}
        accessory={buttons}
        onRestingHeightChange={setCoveredHeight}
      />
    );
  }
  return (
    <View style={styles.panel}>
      {buttons}
      <View
        // A card never uncovers more of the map, which could reveal a pin and so dismiss that card.
        onLayout={trackHeight(height =>
          setCoveredHeight(coveredHeight => Math.max(coveredHeight, height)),
        )}
        style={styles.cardFrame}
      >
        <Card variant="floating" style={styles.card}>
          <ScrollView
            alwaysBounceVertical={false}
            style={{
              maxHeight: (maxHeight - bannerHeight) * MAX_CARD_HEIGHT_RATIO,
            }}
          >
            {cardContent}
          </ScrollView>
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  cardFrame: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  card: { padding: 0 },
});
