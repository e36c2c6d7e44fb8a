import type { ReactElement } from 'react';

import { MANUAL_INDEX, manualPage } from '@/assets/manual';
import { Screen } from '@/components/Screen';
import type { HelpScreenProps } from '@/navigation/routes';

import { Blocks } from './components/Blocks';

export function ManualScreen({ navigation, route }: HelpScreenProps<'Manual'>): ReactElement {
  const [heading, ...blocks] = manualPage(route.params?.page ?? MANUAL_INDEX);
  return (
    <Screen scroll title={heading.type === 'heading' ? heading.text : 'Manual'} onBack={navigation.goBack}>
      <Blocks tokens={blocks} />
    </Screen>
  );
}
