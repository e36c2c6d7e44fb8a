import { type ComponentType, type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { loggerRules } from '@/geology/project/loggerForm';
import { useInterruptedDraft } from '@/hooks/form/useDraft';
import { useProject } from '@/hooks/project/useProject';
import { useAppDispatch } from '@/hooks/useAppState';
import { useSettings } from '@/hooks/useSettings';
import type { Routes, ScreenProps } from '@/navigation/routes';
import type { Kind } from '@/records/register';
import { settingsChanged } from '@/state/settings';
import type { OpenProject } from '@/storage/project/openProject';
import { readForm } from '@/util/formRules';

/** A team that shares out ranges of numbers needs no initials. It is asked again when the project is next opened. */
const declined = new WeakSet<OpenProject>();

function InitialsScreen({ onBack, onDone }: { onBack: () => void; onDone: () => void }): ReactElement {
  const project = useProject();
  const dispatch = useAppDispatch();
  const settings = useSettings();
  const [initials, setInitials] = useState('');
  const [error, setError] = useState<string>();

  function save(): void {
    const rules = loggerRules(settings.lengthUnit);
    const values = { ...rules.toValues(settings), initials };
    const { fields, errors } = readForm(rules, settings, values, settings.lengthUnit);
    if (errors.initials || !fields.initials) return setError(errors.initials ?? 'Type your initials');
    dispatch(settingsChanged({ initials: fields.initials }));
    onDone();
  }
  function decline(): void {
    declined.add(project);
    onDone();
  }

  return (
    <FormScreen
      title="Your initials"
      onBack={onBack}
      footer={
        <ButtonRow>
          <ActionButton kind="secondary" label="Not now" onPress={decline} />
          <ActionButton label="Continue" onPress={save} />
        </ButtonRow>
      }
    >
      <AppText>
        Others log in this project too. Without initials, you and they will be given the same point and sample
        IDs.
      </AppText>
      <TextField
        label="Initials"
        hint="AB gives AB-P-001. You can change them in Settings."
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        value={initials}
        onChangeText={setInitials}
        onSubmitEditing={save}
        error={error}
      />
    </FormScreen>
  );
}

/** An imported collection brings its author's device too, which gives no IDs here. */
function hasOtherLoggers(project: OpenProject): boolean {
  const byAnother = ({ createdBy }: { createdBy: string }): boolean => createdBy !== project.author.deviceId;
  const hasTheirs = (kind: Kind): boolean => project.all(kind).some(byAnother);
  return (
    byAnother(project.settings) ||
    (hasTheirs('device') && (['point', 'hole', 'sample'] as const).some(hasTheirs))
  );
}

/** An editor that gives auto IDs. In a project with another device's work, it first asks for missing initials. */
export function askingInitials<Name extends keyof Routes>(
  Editor: ComponentType<ScreenProps<Name>>,
  isNew: (params: Routes[Name]) => boolean,
): ComponentType<ScreenProps<Name>> {
  return function EditorAskingInitials(props) {
    const project = useProject();
    const { initials } = useSettings();
    const draft = useInterruptedDraft();
    const [asking, setAsking] = useState(
      () =>
        !initials &&
        !draft &&
        !declined.has(project) &&
        isNew(props.route.params as Routes[Name]) &&
        hasOtherLoggers(project),
    );
    if (!asking) return <Editor {...props} />;
    return <InitialsScreen onBack={props.navigation.goBack} onDone={() => setAsking(false)} />;
  };
}
