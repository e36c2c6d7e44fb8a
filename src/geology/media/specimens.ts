// The rules of the collection and specimen editors.
import type { Fields, RecordSource, Specimen, Stored } from '@/records/register';
import type { FormRules } from '@/util/formRules';
import { addTo } from '@/util/groupBy';
import { namesakes } from '@/util/names';

type CollectionFields = Fields<'collection'>;
type SpecimenFields = Fields<'specimen'>;
type Photo = Stored<'media'> & { file: string };

export function collectionRules(
  records: RecordSource,
  ownId?: string,
): FormRules<CollectionFields, CollectionFields> {
  return {
    toValues: ({ name }) => ({ name }),
    parse: (_values, read) => ({ name: read.requiredText('name', 'Type a name for the collection') }),
    check: ({ name }) =>
      namesakes(records.all('collection'), name).some(({ id }) => id !== ownId)
        ? { warnings: { name: 'Another collection has this name' } }
        : {},
  };
}

export const SPECIMEN_RULES: FormRules<SpecimenFields, SpecimenFields> = {
  toValues: ({ collectionId, rockName, description, notes }) => ({
    collectionId,
    rockName,
    description,
    notes,
  }),
  parse: ({ collectionId }, read) => ({
    collectionId,
    rockName: read.requiredText('rockName', 'Type the name of the rock'),
    description: read.text('description'),
    notes: read.text('notes'),
  }),
};

export const specimenText = ({ rockName, description, notes }: Specimen): string =>
  `${rockName} ${description} ${notes}`;

export function rockNamesByCollection(specimens: readonly Specimen[]): Map<string, string[]> {
  const names = new Map<string, string[]>();
  for (const { collectionId, rockName } of specimens) addTo(names, collectionId, rockName);
  return names;
}

export function photosOf(records: RecordSource, ownerId: string): Photo[] {
  return records
    .childrenOf('media', ownerId)
    .filter((media): media is Photo => media.type === 'photo' && media.file !== null);
}
