import type { ReactElement } from 'react';

import { VISIBILITY_SHEET_SHARE, VisibilitySheet } from '@/components/visibility/VisibilitySheet';
import { type GpsState, retryGps } from '@/device/sensors/location';
import { useAppNavigation } from '@/navigation/routes';

import { DrawChooser } from '@/screens/map/layers/DrawChooser';
import { LayersPanel } from '@/screens/map/layers/LayersPanel';
import type { StackedLayer } from '@/screens/map/layers/useLayerStack';
import { notify } from '@/state/notify';
import type { CompassLock } from '../useCompassLock';
import type { MapCamera } from '../useMapCamera';
import { LAYERS_SHARE, type MapFocus } from '../useMapFocus';
import { BoxSelection } from './BoxSelection';
import { MapButton, MapButtons } from './MapButtons';
import { MarkerCard } from './MarkerCard';
import { PlaceCard } from './PlaceCard';
import { StackChooser } from './StackChooser';
import { TrackButton } from './TrackButton';

interface Props {
  stack: readonly StackedLayer[];
  mapFocus: MapFocus;
  camera: MapCamera;
  lock: CompassLock;
  gps: GpsState;
}

/** The buttons, or the one card, sheet or bar that stands in their place. */
export function MapFooter({
  mapFocus: { focus, changeFocus, onBox },
  camera,
  stack,
  lock,
  gps,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const close = (): void => changeFocus({ on: 'map' });

  function zoomToShown(cover?: number): void {
    if (!camera.zoomToShown(cover)) notify.info('No point or drillhole is shown to zoom to.');
  }

  function locate(): void {
    if (gps.problem) retryGps();
    if (gps.fix) camera.goTo(gps.fix);
    else if (gps.problem === 'denied') notify.info('Allow location for this app in the phone’s settings.');
    else notify.info('No GPS fix yet. Check that location is on, and stand under open sky.');
  }

  switch (focus.on) {
    case 'map':
      return (
        <MapButtons
          tools={
            <>
              <MapButton icon="pencil" label="Draw" onPress={() => changeFocus({ on: 'draw' })} />
              <MapButton
                icon="crop"
                label="Select with a box"
                onPress={() => changeFocus({ on: 'selection', markers: [], boxing: true })}
              />
              <MapButton
                icon="cloud-download-outline"
                label="Offline download"
                onPress={() => navigation.navigate('Offline', { viewport: camera.viewportNow() })}
              />
            </>
          }
        >
          <MapButton icon="eye" label="Visibility" onPress={() => changeFocus({ on: 'visibility' })} />
          <MapButton icon="layers" label="Layers" onPress={() => changeFocus({ on: 'layers' })} />
          <MapButton icon="locate" label="Locate me" onPress={locate} />
          <MapButton
            icon={lock.declinationDeg === null ? 'compass-outline' : 'compass'}
            label={lock.declinationDeg === null ? 'Compass lock' : 'North up'}
            onPress={lock.toggle}
          />
          <TrackButton />
          <MapButton icon="scan" label="Zoom to shown" onPress={zoomToShown} />
        </MapButtons>
      );
    case 'visibility':
      return (
        <VisibilitySheet
          visible
          kind={focus.kind}
          onClose={close}
          onZoomToShown={() => zoomToShown(VISIBILITY_SHEET_SHARE)}
        />
      );
    case 'layers':
      return (
        <LayersPanel
          stack={stack}
          onFrame={(places) => camera.showAll(places, LAYERS_SHARE)}
          onVisibility={(kind) => changeFocus({ on: 'visibility', kind })}
          onClose={close}
        />
      );
    case 'draw':
      return <DrawChooser onClose={close} />;
    case 'marker':
      return <MarkerCard chosen={focus.marker} gps={gps} onClose={close} />;
    case 'stack':
      return (
        <StackChooser
          markers={focus.markers}
          onChoose={(marker) => changeFocus({ on: 'marker', marker })}
          onClose={close}
        />
      );
    case 'place':
      return <PlaceCard place={focus.place} gps={gps} onClose={close} />;
    case 'selection':
      return (
        <BoxSelection
          markers={focus.markers}
          boxing={focus.boxing}
          onBox={onBox}
          onAnotherBox={() => changeFocus({ ...focus, boxing: true })}
          onDone={close}
        />
      );
  }
}
