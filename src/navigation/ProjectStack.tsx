import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ReactElement, useState } from 'react';

import { navigationTheme } from '@/components/AppTheme';
import { useHereFeed } from '@/hooks/useHereFeed';
import { CodeEditorScreen } from '@/screens/codeEditor';
import { CodeListsScreen } from '@/screens/codeLists';
import { CollectionScreen } from '@/screens/collection';
import { CollectionEditorScreen } from '@/screens/collectionEditor';
import { CompareScreen } from '@/screens/compare';
import { ComparisonScreen } from '@/screens/comparison';
import { CompassScreen } from '@/screens/compass';
import { CoreBoxEditorScreen } from '@/screens/coreBoxEditor';
import { DeclinationScreen } from '@/screens/declination';
import { DeletedScreen } from '@/screens/deleted';
import { DeviceSettingsScreen } from '@/screens/deviceSettings';
import { DomainEditorScreen } from '@/screens/domainEditor';
import { ExportMergeScreen } from '@/screens/exportMerge';
import { HoleEditorScreen } from '@/screens/holeEditor';
import { HoleLogScreen } from '@/screens/holeLog';
import { ManualScreen } from '@/screens/manual';
import { MapboxTokenScreen } from '@/screens/mapboxToken';
import { MarkEditorScreen } from '@/screens/markEditor';
import { MarkerStyleEditorScreen } from '@/screens/markerStyleEditor';
import { MarkerStylesScreen } from '@/screens/markerStyles';
import { MediaCaptureScreen } from '@/screens/mediaCapture';
import { MediaViewerScreen } from '@/screens/mediaViewer';
import { MENU_OPTIONS, MenuScreen } from '@/screens/menu';
import { OfflineScreen } from '@/screens/offline';
import { PointEditorScreen } from '@/screens/pointEditor';
import { PulkovoScreen } from '@/screens/pulkovo';
import { RecordMediaScreen } from '@/screens/recordMedia';
import { ReviewScreen } from '@/screens/review';
import { RunEditorScreen } from '@/screens/runEditor';
import { SampleEditorScreen } from '@/screens/sampleEditor';
import { SettingsScreen } from '@/screens/settings';
import { SimilarScreen } from '@/screens/similar';
import { SpecimenEditorScreen } from '@/screens/specimenEditor';
import { StereonetScreen } from '@/screens/stereonet';
import { StructureEditorScreen } from '@/screens/structureEditor';
import { TablesScreen } from '@/screens/tables';
import { TracksScreen } from '@/screens/tracks';
import { TrackVerticesScreen } from '@/screens/trackVertices';
import { TrayEditorScreen } from '@/screens/trayEditor';
import { TutorialScreen } from '@/screens/tutorial';
import { interruptedDraft } from '@/state/drafts';
import { store } from '@/state/store';

import { projectStackOptions } from './projectStackOptions';
import { ProjectTabs } from './ProjectTabs';
import type { Routes } from './routes';
import { FIXED_DOCUMENT_TITLE } from './stackOptions';

const Stack = createStackNavigator<Routes>();

export function ProjectStack(): ReactElement {
  const [routes] = useState(() => interruptedDraft(store.getState().drafts)?.routes);
  useHereFeed();
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={FIXED_DOCUMENT_TITLE}
      initialState={routes && { routes }}
    >
      <Stack.Navigator screenOptions={projectStackOptions}>
        <Stack.Screen name="Home" component={ProjectTabs} />
        <Stack.Screen name="PointEditor" component={PointEditorScreen} />
        <Stack.Screen name="HoleEditor" component={HoleEditorScreen} />
        <Stack.Screen name="HoleLog" component={HoleLogScreen} />
        <Stack.Screen name="RunEditor" component={RunEditorScreen} />
        <Stack.Screen name="DomainEditor" component={DomainEditorScreen} />
        <Stack.Screen name="SampleEditor" component={SampleEditorScreen} />
        <Stack.Screen name="CoreBoxEditor" component={CoreBoxEditorScreen} />
        <Stack.Screen name="MarkEditor" component={MarkEditorScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="TrayEditor" component={TrayEditorScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="MediaCapture" component={MediaCaptureScreen} />
        <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
        <Stack.Screen name="RecordMedia" component={RecordMediaScreen} />
        <Stack.Screen name="Menu" component={MenuScreen} options={MENU_OPTIONS} />
        <Stack.Screen name="Manual" component={ManualScreen} />
        <Stack.Screen name="Tutorial" component={TutorialScreen} />
        <Stack.Screen name="Collection" component={CollectionScreen} />
        <Stack.Screen name="CollectionEditor" component={CollectionEditorScreen} />
        <Stack.Screen name="SpecimenEditor" component={SpecimenEditorScreen} />
        <Stack.Screen name="Similar" component={SimilarScreen} />
        <Stack.Screen name="Comparison" component={ComparisonScreen} />
        <Stack.Screen name="ExportMerge" component={ExportMergeScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Deleted" component={DeletedScreen} />
        <Stack.Screen name="StructureEditor" component={StructureEditorScreen} />
        <Stack.Screen name="CodeEditor" component={CodeEditorScreen} />
        <Stack.Screen name="CodeLists" component={CodeListsScreen} />
        <Stack.Screen name="Compass" component={CompassScreen} />
        <Stack.Screen name="Declination" component={DeclinationScreen} />
        <Stack.Screen name="DeviceSettings" component={DeviceSettingsScreen} />
        <Stack.Screen name="MapboxToken" component={MapboxTokenScreen} />
        <Stack.Screen name="Pulkovo" component={PulkovoScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Stereonet" component={StereonetScreen} />
        <Stack.Screen name="Offline" component={OfflineScreen} />
        <Stack.Screen name="Tables" component={TablesScreen} />
        <Stack.Screen name="Tracks" component={TracksScreen} />
        <Stack.Screen name="TrackVertices" component={TrackVerticesScreen} />
        <Stack.Screen name="MarkerStyles" component={MarkerStylesScreen} />
        <Stack.Screen name="MarkerStyleEditor" component={MarkerStyleEditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
