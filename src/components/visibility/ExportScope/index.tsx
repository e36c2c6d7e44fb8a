import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { ConfirmDialog } from '@/components/controls/ConfirmDialog';
import { Icon } from '@/components/controls/Icon';
import { useProject } from '@/hooks/project/useProject';
import type { AnyRecord } from '@/records/register';
import { currentShownSets } from '@/state/shownSets';
import { counted, countText } from '@/util/wording';
import { withoutHidden } from '@/visibility/hiddenAmong';
import type { Marker } from '@/visibility/view';

export interface ExportScope {
  /** Which points and holes are exported, each with its child records. */
  includes: (marker: Marker) => boolean;
  /** A suffix for the file name, so that a partial export is not mistaken for a full one. */
  nameSuffix: '' | '-shown';
}

interface Question {
  total: number;
  shownCount: number;
  noun: string;
  /** Null cancels. */
  answer: (shownOnly: boolean | null) => void;
}

interface ExportScopeChooser {
  /**
   * `records` are all that the export could hold, and `isOff` marks those that another control hides, such as
   * tracks. It asks only where some are hidden. Null if cancelled.
   */
  chooseScope: (
    records: readonly AnyRecord[],
    noun: string,
    isOff?: (record: AnyRecord) => boolean,
  ) => Promise<ExportScope | null>;
  /** Render it anywhere in the screen. */
  scopeDialog: ReactElement | null;
}

const EVERYTHING: ExportScope = { includes: () => true, nameSuffix: '' };

function ScopeDialog({ total, shownCount, noun, answer }: Question): ReactElement {
  const [shownOnly, setShownOnly] = useState(false);
  const option = (value: boolean, label: string): ReactElement => (
    <ChoiceRow
      role="radio"
      label={label}
      checked={shownOnly === value}
      disabled={value && shownCount === 0}
      leading={
        <Icon
          name={shownOnly === value ? 'radio-button-on' : 'radio-button-off'}
          tone={shownOnly === value ? 'accent' : 'label'}
        />
      }
      onPress={() => setShownOnly(value)}
    />
  );
  return (
    <ConfirmDialog
      visible
      title={`All ${countText(total)}, or the ${countText(shownCount)} shown?`}
      message={`${counted(total - shownCount, `${noun} is`, `${noun}s are`)} hidden on this device.`}
      icon="eye-off-outline"
      confirmLabel="Export"
      onConfirm={() => answer(shownOnly)}
      onCancel={() => answer(null)}
    >
      <View role="radiogroup" aria-label="What to export">
        {option(false, `All ${countText(total)}`)}
        {option(true, `Only the ${countText(shownCount)} shown`)}
      </View>
    </ConfirmDialog>
  );
}

/** The question before any export but an archive, which always holds everything. */
export function useExportScope(): ExportScopeChooser {
  const project = useProject();
  const [question, setQuestion] = useState<Question | null>(null);

  const chooseScope: ExportScopeChooser['chooseScope'] = async (records, noun, isOff) => {
    const shownSets = currentShownSets(project);
    const shownCount = withoutHidden(records, shownSets).filter((record) => !isOff?.(record)).length;
    if (shownCount === records.length) return EVERYTHING;
    const shownOnly = await new Promise<boolean | null>((answer) =>
      setQuestion({ total: records.length, shownCount, noun, answer }),
    );
    setQuestion(null);
    if (shownOnly === null) return null;
    return shownOnly
      ? { includes: ({ kind, id }) => shownSets[kind].isShown(id), nameSuffix: '-shown' }
      : EVERYTHING;
  };

  return { chooseScope, scopeDialog: question && <ScopeDialog {...question} /> };
}
