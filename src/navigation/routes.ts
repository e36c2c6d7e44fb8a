// Params must survive JSON: a form's draft stores them, to reopen the form after a kill.
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { Position } from '@/coordinates/position';
import type { Interval } from '@/geology/intervals/intervals';
import type { CompassReading } from '@/geology/structures/compass';
import type { Viewport } from '@/mapping/viewport';
import type { CodeField } from '@/records/kinds/code';

/** In both stacks. Paths are relative to docs/manual. */
type HelpRoutes = {
  Manual: { page: string; anchor?: string } | undefined;
  Tutorial: { video: string; title: string };
};

/** The screens outside any project. */
export type ProjectListRoutes = HelpRoutes & {
  Projects: undefined;
  ProjectEditor: { projectId?: string };
};

export type TabRoutes = {
  Map: undefined;
  Points: undefined;
  Drillholes: undefined;
  Samples: undefined;
  References: undefined;
  Media: undefined;
};

/** The screens of the open project. */
export type Routes = HelpRoutes & {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Menu: undefined;
  Deleted: undefined;
  ExportMerge: undefined;
  Review: undefined;
  Compare: { recordId: string };
  Collection: { collectionId: string };
  CollectionEditor: { collectionId?: string };
  SpecimenEditor: { collectionId: string; specimenId?: string };
  Similar: { mediaId: string };
  /** `photoId` is the specimen's photo that `mediaId` scored against. */
  Comparison: { mediaId: string; photoId: string; score: number };
  PointEditor: { pointId?: string; position?: Position };
  HoleEditor: { holeId?: string };
  /** With `depths`, it opens on the strip log, zoomed to them. */
  HoleLog: { holeId: string; depths?: Interval };
  RunEditor: { holeId: string; runId?: string; gap?: Interval };
  StationEditor: { holeId: string; stationId?: string };
  StructureEditor: { pointId?: string; holeId?: string; structureId?: string; reading?: CompassReading };
  /** `overForm`: opened from a structure form, to which it goes back. */
  Compass: { pointId: string; overForm?: boolean };
  Settings: undefined;
  Declination: undefined;
  Pulkovo: undefined;
  DeviceSettings: undefined;
  MapboxToken: undefined;
  CodeLists: undefined;
  /** A `code` with no `codeId` is a built-in one. */
  CodeEditor: { field: CodeField; code?: string; codeId?: string };
  Stereonet: { holeId?: string; pointId?: string } | undefined;
  DomainEditor: { holeId: string; domainId?: string };
  /** With none of these, a new sample whose form asks for its hole or point. */
  SampleEditor: { sampleId?: string; holeId?: string; pointId?: string };
  CoreBoxEditor: { holeId: string; boxId?: string };
  RecordMedia: { ownerId: string };
  MediaCapture: { ownerId: string; type: 'photo' | 'video' | 'audio' };
  MediaViewer: { mediaId: string };
  /** With no `mediaId`, a new sketch. */
  MarkEditor: { ownerId: string; mediaId?: string };
  TrayEditor: { mediaId: string };
  Tables: undefined;
  Tracks: undefined;
  TrackVertices: { trackId: string };
  Offline: { viewport: Viewport };
  MarkerStyles: undefined;
  /** An id that no style has makes a new one. */
  MarkerStyleEditor: { styleId: string };
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;
export type HelpScreenProps<Name extends keyof HelpRoutes> = StackScreenProps<HelpRoutes, Name>;
export type ProjectListScreenProps<Name extends keyof ProjectListRoutes> = StackScreenProps<
  ProjectListRoutes,
  Name
>;

export function useAppNavigation(): StackNavigationProp<Routes> {
  return useNavigation<StackNavigationProp<Routes>>();
}

// Types `useNavigation()` for shared controls, which may not import from this folder.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
