import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fetchPlaceBoundary } from '../../../../api/placesApi';
import { Button } from '../../../../components/common/Button';
import { IconButton } from '../../../../components/common/IconButton';
import { showErrorToast } from '../../../../components/common/toast';
import { Header } from '../../../../components/layout/Header';
import { Screen } from '../../../../components/layout/Screen';
import { useMapCamera } from '../../../../components/map/useMapCamera';
import { PlacePickerSheet } from '../../../../components/place/PlacePickerSheet';
import { useBackAction } from '../../../../navigation/useBackAction';
import { spacing } from '../../../../styles/tokens';
import {
  createBoundaryDraft,
  findBoundaryProblem,
  getDraftBounds,
  type Boundary,
} from '../../boundary';
import type { BoundaryHistory } from '../../hooks/useBoundaryHistory';
import { BoundaryHint } from './BoundaryHint';
import { BoundaryMap } from './BoundaryMap';
import { BoundaryTools } from './BoundaryTools';

interface BoundaryEditorProps {
  history: BoundaryHistory;
  startsWithSearch: boolean;
  /** Every edit is already in `history`, so closing loses nothing. */
  onClose: () => void;
}

/** Takes the whole screen in place of the Layer form. */
export function BoundaryEditor({
  history,
  startsWithSearch,
  onClose,
}: BoundaryEditorProps) {
  const { t } = useTranslation();
  const camera = useMapCamera();
  const [isSearchVisible, setIsSearchVisible] = useState(startsWithSearch);
  const placeBoundary = useMutation({ mutationFn: fetchPlaceBoundary });
  useBackAction(true, onClose);

  function showBoundary({ boundary }: { boundary: Boundary }) {
    const draft = createBoundaryDraft(boundary);
    const bounds = getDraftBounds(draft);
    history.changeDraft(draft);
    if (bounds) {
      camera.showBounds(bounds);
    }
  }

  return (
    <Screen
      header={
        <Header
          title={t('layers.boundary.title')}
          onLeadingPress={onClose}
          trailing={
            <IconButton
              icon="search"
              label={t('layers.boundary.search')}
              onPress={() => setIsSearchVisible(true)}
            />
          }
        />
      }
      footer={
        <>
          <BoundaryTools history={history} />
          <Button
            label={t('layers.boundary.confirm')}
            isLoading={placeBoundary.isPending}
            isDisabled={findBoundaryProblem(history.draft) !== null}
            onPress={onClose}
          />
        </>
      }
    >
      <BoundaryMap history={history} camera={camera} />
      <View style={styles.hint}>
        <BoundaryHint
          draft={history.draft}
          isLoading={placeBoundary.isPending}
        />
      </View>
      <PlacePickerSheet
        title={t('layers.boundary.search')}
        isVisible={isSearchVisible}
        onClose={() => setIsSearchVisible(false)}
        onSelect={place =>
          placeBoundary.mutate(place.id, {
            onSuccess: showBoundary,
            onError: showErrorToast,
          })
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.md, pointerEvents: 'none' },
});
