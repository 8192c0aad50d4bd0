import type { MapScreenState } from '../../hooks/useMapScreen';
import { CardStrip } from './CardStrip';
import { DraggableSheet, type SheetLayoutProps } from './DraggableSheet';
import { SheetHeader } from './SheetHeader';
import { ViewList } from './ViewList';
import { ZoomControls } from './ZoomControls';

interface ViewSheetProps extends SheetLayoutProps {
  state: MapScreenState;
}

/** Lists what is in view, which also makes it the map's accessible form. */
export function ViewSheet({ state, ...layoutProps }: ViewSheetProps) {
  const { area, view, detent, setDetent } = state;
  const { viewport, moveCamera } = state.camera;
  return (
    <DraggableSheet
      {...layoutProps}
      detent={detent}
      onDetentChange={setDetent}
      header={<SheetHeader state={state} />}
      cards={<CardStrip view={view} onSeeAll={() => setDetent('list')} />}
      list={
        <>
          {viewport && (
            <ZoomControls
              viewport={viewport}
              isLocal={area.localCenter !== null}
              onZoomChange={zoom =>
                moveCamera({ center: viewport.center, zoom })
              }
            />
          )}
          <ViewList view={view} />
        </>
      }
    />
  );
}
