// The register of a hole's tabs. Each fills the screen under the tab bar.
import type { ComponentType } from 'react';

import { HoleSamples } from '@/components/records/SampleList';
import { StructureList } from '@/components/records/StructureList';
import type { Interval } from '@/geology/intervals/intervals';
import type { ItemToCheck } from '@/geology/recordChecks';

import { SurveyTab } from '../surveyTab';
import { ToCheck } from '../toCheck';
import { CoreBoxesTab } from './components/CoreBoxesTab';
import { DomainsTab } from './components/DomainsTab';
import { HoleMediaTab } from './components/HoleMediaTab';
import { RunsTab } from './components/RunsTab';
import { StripTab } from './strip/StripTab';

export interface HoleTab {
  label: string;
  Content: ComponentType<{ holeId: string; toCheck: readonly ItemToCheck[]; depths?: Interval }>;
}

export const STRIP_TAB: HoleTab = { label: 'Log', Content: StripTab };
export const RUNS_TAB: HoleTab = { label: 'Runs', Content: RunsTab };
export const TO_CHECK_TAB: HoleTab = { label: 'To check', Content: ToCheck };

export const HOLE_TABS: readonly HoleTab[] = [
  STRIP_TAB,
  RUNS_TAB,
  { label: 'Structures', Content: StructureList },
  { label: 'Domains', Content: DomainsTab },
  { label: 'Samples', Content: HoleSamples },
  { label: 'Survey', Content: SurveyTab },
  { label: 'Core boxes', Content: CoreBoxesTab },
  { label: 'Media', Content: HoleMediaTab },
];
