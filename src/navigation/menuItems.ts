import type { IconName } from '@/components/controls/Icon';

import type { Routes } from './routes';

type RouteWithoutParams = {
  [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never;
}[keyof Routes];

export interface MenuItem {
  route: RouteWithoutParams;
  label: string;
  icon: IconName;
}

export const MENU_ITEMS: MenuItem[] = [
  { route: 'ExportMerge', label: 'Export/Merge', icon: 'swap-horizontal-outline' },
  { route: 'Stereonet', label: 'Stereonet', icon: 'globe-outline' },
  { route: 'Tracks', label: 'Tracks', icon: 'footsteps-outline' },
  { route: 'Tables', label: 'Tables', icon: 'grid-outline' },
  { route: 'MarkerStyles', label: 'Marker styles', icon: 'shapes-outline' },
  { route: 'Settings', label: 'Settings', icon: 'settings-outline' },
  { route: 'Deleted', label: 'Deleted records', icon: 'trash-outline' },
  { route: 'Manual', label: 'Tutorials and manual', icon: 'help-circle-outline' },
];
