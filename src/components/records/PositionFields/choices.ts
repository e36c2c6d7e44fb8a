import { type Crs, CRS_LABELS } from '@/coordinates/system';

export const SYSTEMS = (Object.keys(CRS_LABELS) as Crs[]).map((value) => ({
  value,
  label: CRS_LABELS[value],
}));

export const HEMISPHERES = [
  { value: 'N', label: 'North' },
  { value: 'S', label: 'South' },
] as const;
