// The register of what else can be done with a photo. Each is a button in the viewer's footer.
import type { ComponentType } from 'react';

import type { Media } from '@/geology/records';
import { FindSimilar } from '@/screens/similar/components/FindSimilar';

export const PHOTO_ACTIONS: readonly ComponentType<{ photo: Media }>[] = [FindSimilar];
