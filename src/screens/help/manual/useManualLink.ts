import { useNavigation, useRoute } from '@react-navigation/native';
import type { Tokens } from 'marked';

import { inManual, MANUAL_INDEX } from '@/assets/manual';
import type { HelpScreenProps } from '@/navigation/routes';

export const isVideo = ({ href }: Tokens.Link): boolean => href.endsWith('.mp4');

/** What a tap on a link does. Nothing for one that leaves the manual: there may be no network. */
export function useManualLink(link: Tokens.Link): (() => void) | undefined {
  const navigation = useNavigation<HelpScreenProps<'Manual'>['navigation']>();
  const { params } = useRoute<HelpScreenProps<'Manual'>['route']>();
  const [file, anchor] = link.href.split('#');
  const path = file || (params?.page ?? MANUAL_INDEX);
  if (!inManual(path)) return undefined;
  if (isVideo(link)) return () => navigation.navigate('Tutorial', { video: path, title: link.text });
  return () => navigation.push('Manual', { page: path, anchor });
}
