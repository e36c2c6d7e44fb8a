import sameContent from 'fast-deep-equal';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { Segmented } from '@/components/form/Segmented';
import { TextField } from '@/components/form/TextField';
import { HEMISPHERES, SYSTEMS } from '@/components/records/PositionFields/choices';
import {
  projectFormRules,
  type ProjectValues,
  withSystem,
  zoneSpanLabel,
} from '@/geology/project/projectForm';
import { useLeaveGuard } from '@/hooks/form/useLeaveGuard';
import { useWorkspace } from '@/hooks/project/useWorkspace';
import type { ProjectListScreenProps } from '@/navigation/routes';
import { BLANK_PROJECT, type ProjectFields } from '@/records/kinds/project';
import { fieldsOf } from '@/records/register';
import { notify } from '@/state/notify';
import { failureText } from '@/storage/files/failure';
import { readForm } from '@/util/formRules';

export function ProjectEditorScreen({
  navigation,
  route,
}: ProjectListScreenProps<'ProjectEditor'>): ReactElement | null {
  const { projectId } = route.params;
  const { library } = useWorkspace();
  const [start, setStart] = useState(projectId ? null : BLANK_PROJECT);

  useEffect(() => {
    if (!projectId) return;
    library.open(projectId).then(
      (project) => setStart(fieldsOf(project.settings)),
      (cause) => {
        notify.failed(failureText(cause));
        navigation.goBack();
      },
    );
    return () => void library.close(projectId).catch(() => undefined);
  }, [navigation, projectId, library]);

  async function store(fields: ProjectFields): Promise<void> {
    if (projectId) await (await library.open(projectId)).save('project', projectId, fields);
    else await library.create(fields);
  }

  const title = projectId ? 'Edit project' : 'New project';
  return start && <ProjectForm title={title} start={start} store={store} onBack={navigation.goBack} />;
}

interface FormProps {
  title: string;
  start: ProjectFields;
  store: (fields: ProjectFields) => Promise<void>;
  onBack: () => void;
}

function ProjectForm({ title, start, store, onBack }: FormProps): ReactElement {
  const rules = projectFormRules(start);
  const [values, setValues] = useState(() => rules.toValues(start));
  const [tried, setTried] = useState(false);
  const saving = useRef(false);
  const leave = useLeaveGuard(!sameContent(values, rules.toValues(start)));
  const reading = readForm(rules, start, values, 'm');
  const { zone } = reading.fields;
  const errors = tried ? reading.errors : {};
  const set = (patch: Partial<ProjectValues>): void => setValues({ ...values, ...patch });

  async function save(): Promise<void> {
    setTried(true);
    if (saving.current || Object.keys(reading.errors).length > 0) return;
    saving.current = true;
    try {
      await store(reading.fields);
      leave();
    } catch (cause) {
      saving.current = false;
      notify.failed(`Not saved. ${failureText(cause)}`);
    }
  }

  return (
    <FormScreen
      title={title}
      onBack={onBack}
      footer={
        <ButtonRow>
          <ActionButton kind="secondary" label="Cancel" onPress={onBack} />
          <ActionButton label="Save" onPress={save} />
        </ButtonRow>
      }
    >
      <TextField
        label="Project name"
        autoFocus={start.name === ''}
        value={values.name}
        onChangeText={(name) => set({ name })}
        error={errors.name}
      />
      <Segmented
        label="Coordinate system"
        hint="For typing, display and export. Changing it later moves nothing."
        options={SYSTEMS}
        value={values.crs}
        onChange={(crs) => setValues(withSystem(values, crs, start))}
      />
      {values.crs !== 'WGS84' && (
        <NumberField
          label="Zone"
          hint={
            zone === null
              ? 'Leave it blank and each position takes its own zone.'
              : `Covers ${zoneSpanLabel(values.crs, zone)}`
          }
          value={values.zone}
          onChangeText={(zone) => set({ zone })}
          error={errors.zone}
        />
      )}
      {values.crs === 'UTM' && values.zone.trim() !== '' && (
        <Segmented
          label="Hemisphere"
          options={HEMISPHERES}
          value={values.hemisphere}
          onChange={(hemisphere) => set({ hemisphere })}
          error={errors.hemisphere}
        />
      )}
    </FormScreen>
  );
}
