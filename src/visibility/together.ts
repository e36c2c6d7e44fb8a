// Some choices are asked of one part of a record together. "Granite with sericite" is one domain, not granite
// here and sericite there; "today, by me" is one piece of work.
import type { Domain, Point, RecordSource } from '@/records/register';

import { appliedFilters, filterOf, type PlaceAndDay } from './filters';
import { choiceText, hasAnyOn, keepsToValues, meets } from './groupChoice';
import { type Group, GROUPS } from './groups';
import { depthWindowOf } from './logs/depthWindow';
import type { ChosenRock, Reach, Work } from './logs/markerLog';
import type { Choices, GroupChoice, MarkerKind } from './view';

interface Condition<Part> {
  group: Group;
  choice: GroupChoice;
  valuesOf: (part: Part) => readonly string[];
}

export class Together<Part> {
  readonly conditions: Condition<Part>[];

  constructor(
    kind: MarkerKind,
    choices: Choices,
    readerOf: (group: Group) => Condition<Part>['valuesOf'] | undefined,
    private readonly tests: ((part: Part) => boolean)[] = [],
  ) {
    this.conditions = GROUPS[kind].flatMap((group) => {
      const [choice, valuesOf] = [choices.groups[group.key], readerOf(group)];
      return choice && valuesOf ? { group, choice, valuesOf } : [];
    });
  }

  /** False where each group and filter on its own has already given the whole answer. */
  get addsToSingleChoices(): boolean {
    const { conditions, tests } = this;
    return (
      conditions.length + tests.length > 1 ||
      conditions.some(({ group, choice }) => group.assemblage && choice.mode === 'all')
    );
  }

  matching<P extends Part>(parts: readonly P[]): P[] {
    return parts.filter(
      (part) =>
        this.tests.every((passes) => passes(part)) &&
        this.conditions.every(({ group, choice, valuesOf }) =>
          (group.assemblage ? meets : hasAnyOn)(choice, valuesOf(part)),
        ),
    );
  }

  /** A record with one part, or none, was fully judged by the single choices. */
  holdsIn(parts: readonly Part[]): boolean {
    if (parts.length < 2) return true;
    const matching = this.matching(parts);
    return (
      matching.length > 0 &&
      this.conditions.every(
        ({ choice, valuesOf }) => choice.mode !== 'all' || meets(choice, matching.flatMap(valuesOf)),
      )
    );
  }
}

export function rockTogether(kind: MarkerKind, choices: Choices): Together<Domain | Point> {
  return new Together(kind, choices, (group) => group.valuesOfRock);
}

/** Null while no group of a hole's rock codes or strength has a choice. */
export function chosenRockOf(choices: Choices, source: RecordSource): ChosenRock | null {
  const rock = rockTogether('hole', choices);
  if (rock.conditions.length === 0) return null;
  const names = rock.conditions.map(({ group, choice }) => {
    const values = choiceText(group, choice, source);
    if (!keepsToValues(choice)) return `${group.title.toLowerCase()} other than ${values}`;
    return values || `no ${group.title.toLowerCase()} on`;
  });
  return {
    key: JSON.stringify(rock.conditions.map(({ group, choice }) => [group.key, choice])),
    label: names.join(' with '),
    among: (domains) => rock.matching(domains),
  };
}

export function reachOf(kind: MarkerKind, choices: Choices, source: RecordSource): Reach {
  const inChosenRock = appliedFilters(kind, choices).includes('inChosenRock');
  return {
    source,
    window: kind === 'hole' ? depthWindowOf(choices) : null,
    chosenRock: inChosenRock ? chosenRockOf(choices, source) : null,
    ownFieldsOnly: !!choices.ownFieldsOnly,
  };
}

export function workTogether(kind: MarkerKind, choices: Choices, placeAndDay: PlaceAndDay): Together<Work> {
  const tests = appliedFilters(kind, choices).flatMap(
    (key) => filterOf(key).workTestFor?.(choices.filters[key], placeAndDay) ?? [],
  );
  return new Together(kind, choices, (group) => group.valuesOfWork, tests);
}
