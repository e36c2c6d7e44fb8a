// The register of a hole's tabs. Each fills the screen under the tab bar, and has its own add button.
import type { ComponentType } from 'react';

import { HoleSamples } from '@/components/records/SampleList';
import { StructureList } from '@/components/records/StructureList';

import { CoreBoxesTab } from './components/CoreBoxesTab';
import { DomainsTab } from './components/DomainsTab';
import { HoleMediaTab } from './components/HoleMediaTab';
import { RunsTab } from './components/RunsTab';

interface HoleTab {
  label: string;
  Content: ComponentType<{ holeId: string }>;
}

export const HOLE_TABS: readonly HoleTab[] = [
  { label: 'Runs', Content: RunsTab },
  { label: 'Structures', Content: StructureList },
  { label: 'Domains', Content: DomainsTab },
  { label: 'Samples', Content: HoleSamples },
  { label: 'Core boxes', Content: CoreBoxesTab },
  { label: 'Media', Content: HoleMediaTab },
];
