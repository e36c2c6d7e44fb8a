import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { Raised } from '@/components/controls/AppTheme/raised';
import { SlideUp } from '@/components/controls/SlideUp';
import { useProject } from '@/hooks/project/useProject';
import { useBackButton } from '@/hooks/useBackButton';
import { usePreparedLogs } from '@/hooks/visibility/usePreparedLogs';
import { useShownSet } from '@/hooks/visibility/useShownSet';
import type { RecordSource } from '@/records/register';
import type { Group } from '@/visibility/groups';
import { MARKER_KINDS, type MarkerKind } from '@/visibility/view';

import { DisplaySection } from './DisplaySection';
import { FiltersSection } from './FiltersSection';
import { FilterStatus } from './FilterStatus';
import { GroupsSection } from './GroupsSection';
import { KindTile } from './KindTile';
import { OpenGroup } from './OpenGroup';
import { type Section, SectionTabs } from './SectionTabs';
import { Toolbar } from './Toolbar';
import { ViewsSection } from './ViewsSection';

/** The part of its parent that the sheet covers, unless it is made taller. */
export const VISIBILITY_SHEET_SHARE = 0.62;

interface Props {
  visible: boolean;
  onClose: () => void;
  /** The kind that it opens on. Without one, the kind that was last chosen in it. */
  kind?: MarkerKind;
  /** A group of that kind to open on. */
  group?: Group;
  onZoomToShown?: () => void;
}

/** Leaves what is behind it usable. Make it the last child of a Screen that does not scroll. */
export function VisibilitySheet({ visible, ...sheet }: Props): ReactElement | null {
  return visible ? <OpenVisibilitySheet {...sheet} /> : null;
}

const lastKinds = new WeakMap<RecordSource, MarkerKind>();

function usualKind(source: RecordSource): MarkerKind {
  return source.all('point').length === 0 && source.all('hole').length > 0 ? 'hole' : 'point';
}

function useKeyboardIsUp(): boolean {
  const [up, setUp] = useState(false);
  useEffect(() => {
    Keyboard.dismiss();
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setUp(true)),
      Keyboard.addListener('keyboardDidHide', () => setUp(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return up;
}

function OpenVisibilitySheet({
  onClose,
  kind: firstKind,
  group: firstGroup,
  onZoomToShown,
}: Omit<Props, 'visible'>): ReactElement {
  const project = useProject();
  const [kind, setKind] = useState(() => firstKind ?? lastKinds.get(project) ?? usualKind(project));
  const [section, setSection] = useState<Section>('Groups');
  const [group, setGroup] = useState(firstGroup ?? null);
  const [tall, setTall] = useState(false);
  const typing = useKeyboardIsUp();
  const shownSet = useShownSet(kind);

  usePreparedLogs(kind);
  useBackButton(() => (group ? setGroup(null) : onClose()));

  function chooseKind(chosen: MarkerKind): void {
    lastKinds.set(project, chosen);
    setKind(chosen);
    setGroup(null);
  }

  function zoom(): void {
    setTall(false);
    Keyboard.dismiss();
    onZoomToShown?.();
  }

  return (
    <SlideUp
      role="dialog"
      aria-label="Visibility"
      onAccessibilityEscape={onClose}
      style={[styles.sheet, (tall || typing) && styles.tall]}
    >
      <Raised value>
        <View style={styles.kinds}>
          {MARKER_KINDS.map((each) => (
            <KindTile key={each} kind={each} chosen={each === kind} onChoose={() => chooseKind(each)} />
          ))}
        </View>
        <View key={kind} style={styles.body}>
          {group ? (
            <OpenGroup shownSet={shownSet} group={group} onFold={() => setGroup(null)} />
          ) : (
            <>
              <SectionTabs choices={shownSet.choices} section={section} onChange={setSection} />
              {section === 'Groups' && <GroupsSection shownSet={shownSet} onOpen={setGroup} />}
              {section === 'Filters' && <FiltersSection shownSet={shownSet} />}
              {section === 'Display' && <DisplaySection kind={kind} />}
              {section === 'Views' && <ViewsSection />}
            </>
          )}
        </View>
        <FilterStatus shownSet={shownSet} inFilters={section === 'Filters' && !group} openGroup={group} />
        <Toolbar tall={tall} onTall={setTall} onZoom={onZoomToShown && zoom} onClose={onClose} />
      </Raised>
    </SlideUp>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: `${VISIBILITY_SHEET_SHARE * 100}%`,
    overflow: 'hidden',
    borderTopLeftRadius: size.dialogRadius,
    borderTopRightRadius: size.dialogRadius,
    backgroundColor: palette.sheet,
    boxShadow: `0 -1px 0 ${palette.outline}, 0 -4px 16px ${palette.scrim}`,
  },
  tall: { height: '100%' },
  kinds: { flexDirection: 'row', backgroundColor: palette.bar },
  body: { flex: 1 },
});
