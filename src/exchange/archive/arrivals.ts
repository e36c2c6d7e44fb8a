// What an archive's versions add to those of a device.
import { hasSeen } from '@/records/fieldChanges';
import { isPurgedBy, refilled } from '@/records/purgedVersions';
import type { AnyRecord, Kind } from '@/records/register';
import type { RecordIndex } from '@/storage/project/recordIndex';

import { badFieldOf, versionFault } from './faults';

/** Takes an archive's versions one by one, and holds on only to those that bring something. */
export class Arrivals {
  /** The ids of the records that arrived as this device shows them. */
  readonly sameIds: string[] = [];
  /** The kind of each other record that was taken, by id. One with several heads may be in both. */
  readonly records = new Map<string, Kind>();
  /** To store. */
  readonly news: AnyRecord[] = [];
  /** Content for what this device purged. It is stored only where it is needed. */
  readonly refills: AnyRecord[] = [];
  private readonly refused: [version: AnyRecord, fault: string][] = [];

  constructor(
    private readonly held: RecordIndex,
    private readonly projectId: string,
    private readonly deviceId: string,
  ) {}

  take(arrived: AnyRecord): void {
    const { kind, id } = arrived;
    // Into another project, the archive's own settings are left out.
    if (kind === 'project' && id !== this.projectId) return;
    // Nearly all of a daily archive is here already, and needs no check.
    const known = this.held.latest(kind, id);
    if (
      known &&
      known.version === arrived.version &&
      !arrived.deleted &&
      kind !== 'project' &&
      kind !== 'device'
    ) {
      this.sameIds.push(known.id);
      return;
    }

    const badField = badFieldOf(arrived);
    const heldKind = known?.kind ?? this.records.get(id) ?? this.held.find(id)?.kind ?? kind;
    if (badField || heldKind !== kind) {
      this.refused.push([arrived, badField ? `bad ${badField}` : `it has the id of a ${heldKind}`]);
      return;
    }
    this.records.set(id, kind);
    const { projectId } = this;
    this.weigh(arrived.projectId === projectId ? arrived : { ...arrived, projectId });
  }

  /** A line for each version that was refused. */
  faults(index: RecordIndex): string[] {
    return this.refused.map(([version, fault]) => versionFault(version, fault, index));
  }

  private weigh(version: AnyRecord): void {
    const heads = this.held.headsOf(version.kind, version.id);
    const later = heads.filter((head) => hasSeen(head, version.version));
    // Another device's purge takes no content from this one.
    if (later.length === 0) this.news.push(refilled(version, heads));
    for (const head of later) {
      const fuller = refilled(head, [version]);
      if (fuller !== head) (isPurgedBy(this.deviceId, head) ? this.refills : this.news).push(fuller);
    }
  }
}
