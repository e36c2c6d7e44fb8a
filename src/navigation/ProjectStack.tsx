import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ReactElement, useState } from 'react';

import { navigationTheme } from '@/components/controls/AppTheme';
import { useReadAhead } from '@/hooks/project/useReadAhead';
import { useHereFeed } from '@/hooks/visibility/useHereFeed';
import { ConflictScreen } from '@/screens/exchange/conflict';
import { ExportMergeScreen } from '@/screens/exchange/exportMerge';
import { MergeReviewScreen } from '@/screens/exchange/mergeReview';
import { TablesScreen } from '@/screens/exchange/tables';
import { ManualScreen } from '@/screens/help/manual';
import { TutorialScreen } from '@/screens/help/tutorial';
import { CoreBoxEditorScreen } from '@/screens/holes/coreBoxEditor';
import { DomainEditorScreen } from '@/screens/holes/domainEditor';
import { HoleEditorScreen } from '@/screens/holes/holeEditor';
import { HoleLogScreen } from '@/screens/holes/holeLog';
import { RunEditorScreen } from '@/screens/holes/runEditor';
import { StationEditorScreen } from '@/screens/holes/stationEditor';
import { TrayEditorScreen } from '@/screens/holes/trayEditor';
import { MarkerStyleEditorScreen } from '@/screens/map/markerStyleEditor';
import { MarkerStylesScreen } from '@/screens/map/markerStyleList';
import { OfflineScreen } from '@/screens/map/offlineDownload';
import { TracksScreen } from '@/screens/map/trackList';
import { TrackVerticesScreen } from '@/screens/map/trackVertices';
import { MarkEditorScreen } from '@/screens/media/markEditor';
import { MediaCaptureScreen } from '@/screens/media/mediaCapture';
import { MediaViewerScreen } from '@/screens/media/mediaViewer';
import { RecordMediaScreen } from '@/screens/media/recordMedia';
import { PointEditorScreen } from '@/screens/points/pointEditor';
import { DeletedScreen } from '@/screens/projects/deletedRecords';
import { MENU_OPTIONS, MenuScreen } from '@/screens/projects/menu';
import { CollectionScreen } from '@/screens/references/collection';
import { CollectionEditorScreen } from '@/screens/references/collectionEditor';
import { SimilarScreen } from '@/screens/references/findSimilar';
import { PhotoComparisonScreen } from '@/screens/references/photoComparison';
import { SpecimenEditorScreen } from '@/screens/references/specimenEditor';
import { SampleEditorScreen } from '@/screens/samples/sampleEditor';
import { CodeEditorScreen } from '@/screens/settings/codeEditor';
import { CodeListsScreen } from '@/screens/settings/codeLists';
import { DeclinationScreen } from '@/screens/settings/declination';
import { DeviceSettingsScreen } from '@/screens/settings/deviceSettings';
import { askingInitials } from '@/screens/settings/initials';
import { MapboxTokenScreen } from '@/screens/settings/mapboxToken';
import { PulkovoScreen } from '@/screens/settings/pulkovo';
import { SettingsScreen } from '@/screens/settings/settingsHome';
import { CompassScreen } from '@/screens/structures/compass';
import { StereonetScreen } from '@/screens/structures/stereonet';
import { StructureEditorScreen } from '@/screens/structures/structureEditor';
import { interruptedDraft } from '@/state/drafts';
import { store } from '@/state/store';

import { projectStackOptions } from './projectStackOptions';
import { ProjectTabs } from './ProjectTabs';
import type { Routes } from './routes';
import { FIXED_DOCUMENT_TITLE } from './stackOptions';

const Stack = createStackNavigator<Routes>();
const PointEditor = askingInitials<'PointEditor'>(PointEditorScreen, ({ pointId }) => !pointId);
const SampleEditor = askingInitials<'SampleEditor'>(SampleEditorScreen, ({ sampleId }) => !sampleId);

export function ProjectStack(): ReactElement {
  const [routes] = useState(() => interruptedDraft(store.getState().drafts)?.routes);
  useHereFeed();
  useReadAhead();
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={FIXED_DOCUMENT_TITLE}
      initialState={routes && { routes }}
    >
      <Stack.Navigator screenOptions={projectStackOptions}>
        <Stack.Screen name="Home" component={ProjectTabs} />
        <Stack.Screen name="PointEditor" component={PointEditor} />
        <Stack.Screen name="HoleEditor" component={HoleEditorScreen} />
        <Stack.Screen name="HoleLog" component={HoleLogScreen} />
        <Stack.Screen name="RunEditor" component={RunEditorScreen} />
        <Stack.Screen name="StationEditor" component={StationEditorScreen} />
        <Stack.Screen name="DomainEditor" component={DomainEditorScreen} />
        <Stack.Screen name="SampleEditor" component={SampleEditor} />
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
        <Stack.Screen name="Comparison" component={PhotoComparisonScreen} />
        <Stack.Screen name="ExportMerge" component={ExportMergeScreen} />
        <Stack.Screen name="Review" component={MergeReviewScreen} />
        <Stack.Screen name="Compare" component={ConflictScreen} />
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
