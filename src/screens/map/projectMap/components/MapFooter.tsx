import type { ReactElement } from 'react';

import { askToStopTrack } from '@/components/records/RecordingStrip';
import { VISIBILITY_SHEET_SHARE, VisibilitySheet } from '@/components/visibility/VisibilitySheet';
import { type GpsState, retryGps } from '@/device/sensors/location';
import { useProject } from '@/hooks/project/useProject';
import { useRecording } from '@/hooks/sensors/useTracks';
import { useAppNavigation } from '@/navigation/routes';

import { DrawChooser } from '@/screens/map/layers/DrawChooser';
import { LayersPanel } from '@/screens/map/layers/LayersPanel';
import { ShapeCard } from '@/screens/map/layers/ShapeCard';
import type { StackedLayer } from '@/screens/map/layers/useLayerStack';
import { notify } from '@/state/notify';
import { startTrack } from '@/state/trackRecording';
import type { CompassLock } from '../useCompassLock';
import type { MapCamera } from '../useMapCamera';
import { LAYERS_SHARE, type MapFocus } from '../useMapFocus';
import { BoxSelection } from './BoxSelection';
import { type MapAction, MapButton, MapButtons } from './MapButtons';
import { MapTools } from './MapTools';
import { MarkerCard } from './MarkerCard';
import { PlaceCard } from './PlaceCard';
import { StackChooser } from './StackChooser';

interface Props {
  stack: readonly StackedLayer[];
  mapFocus: MapFocus;
  camera: MapCamera;
  lock: CompassLock;
  gps: GpsState;
}

/** The buttons, or the one card, sheet or bar that stands in their place. */
export function MapFooter({
  mapFocus: { focus, changeFocus, selectedIds, onBox },
  camera,
  stack,
  lock,
  gps,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const project = useProject();
  const recording = useRecording();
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

  const tools: MapAction[] = [
    { icon: 'scan', label: 'Zoom to shown', onPress: zoomToShown },
    { icon: 'layers', label: 'Layers', onPress: () => changeFocus({ on: 'layers' }) },
    {
      icon: 'compass',
      label: lock.declinationDeg === null ? 'Compass lock' : 'North up',
      onPress: lock.toggle,
    },
    recording
      ? { icon: 'stop', label: 'Stop recording', onPress: askToStopTrack }
      : { icon: 'footsteps', label: 'Record a track', onPress: () => startTrack(project) },
    {
      icon: 'crop',
      label: 'Select with a box',
      onPress: () => changeFocus({ on: 'selection', ids: [], boxing: true }),
    },
    { icon: 'pencil', label: 'Draw', onPress: () => changeFocus({ on: 'draw' }) },
    {
      icon: 'cloud-download',
      label: 'Offline download',
      onPress: () => navigation.navigate('Offline', { viewport: camera.viewportNow() }),
    },
  ];

  switch (focus.on) {
    case 'map':
      return (
        <MapButtons>
          <MapButton icon="eye" label="Visibility" onPress={() => changeFocus({ on: 'visibility' })} />
          <MapButton icon="locate" label="Locate me" onPress={locate} />
          <MapTools tools={tools} />
        </MapButtons>
      );
    case 'visibility':
      return (
        <VisibilitySheet
          visible
          kind={focus.kind}
          group={focus.group}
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
    case 'shape':
      return <ShapeCard key={focus.shape.id} shape={focus.shape} onClose={close} />;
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
          ids={selectedIds}
          boxing={focus.boxing}
          onBox={onBox}
          onAnotherBox={() => changeFocus({ ...focus, boxing: true })}
          onDone={close}
        />
      );
  }
}
