// How a project's records and files are shared among the parts of an archive, each within the limits.
import { strToU8 } from 'fflate';

import type { AnyRecord } from '@/records/register';
import { asciiJson } from '@/storage/files/format';
import type { CheckedFile } from '@/storage/media/fileCheck';
import { type OnProgress, progressTicker } from '@/util/progress';

import { badFieldOf } from './faults';
import { type ArchiveLimits, fitsOneEntry } from './limits';

/** Small enough for a phone to parse without holding up the screen. */
const ENTRY_LETTERS = 500_000;
const SEPARATOR = ',\n';
const VERSIONS_AT_ONCE = 100;

/** The records of one part, as JSON arrays. Only a project past the limits has more than one share. */
export class RecordShare {
  readonly entries: Uint8Array[] = [];
  /** Those that passed the check. */
  readonly sound: AnyRecord[] = [];
  count = 0;
  bytes = 0;
  private texts: string[] = [];
  private letters = 0;

  add(json: string): void {
    if (this.letters + json.length > ENTRY_LETTERS) this.endEntry();
    this.texts.push(json);
    this.letters += json.length;
    this.count++;
    // The brackets of an entry take as much as the separator that its last version lacks.
    this.bytes += json.length + SEPARATOR.length;
  }

  endEntry(): void {
    if (this.texts.length > 0) this.entries.push(strToU8(`[${this.texts.join(SEPARATOR)}]`));
    [this.texts, this.letters] = [[], 0];
  }
}

/** A version with a bad field is written all the same, since a person may yet mend it. */
export async function recordShares(
  versions: readonly AnyRecord[],
  limits: ArchiveLimits,
  onFault: (version: AnyRecord, fault: string) => void,
  onProgress: OnProgress,
): Promise<RecordShare[]> {
  const tick = progressTicker(onProgress);
  const shares = [new RecordShare()];
  let [share] = shares;
  for (let done = 0; done < versions.length; done++) {
    if (done % VERSIONS_AT_ONCE === 0) await tick(done, versions.length);
    const version = versions[done];
    const json = asciiJson(version);
    if (!fitsOneEntry(`[${json}]`)) {
      onFault(version, 'too large for an archive');
      continue;
    }
    if (share.count >= limits.versions || share.bytes + json.length + SEPARATOR.length > limits.recordBytes) {
      share.endEntry();
      shares.push((share = new RecordShare()));
      // Any part may be the first to reach a device.
      for (const settings of versions) if (settings.kind === 'project') share.add(asciiJson(settings));
    }
    share.add(json);
    const badField = badFieldOf(version);
    if (badField) onFault(version, `bad ${badField}`);
    else share.sound.push(version);
  }
  share.endEntry();
  return shares;
}

/** No file may be larger than `capacityBytes`. */
export function fileShares(
  files: readonly CheckedFile[],
  capacityBytes: number,
  mostFiles: number,
): CheckedFile[][] {
  const shares: CheckedFile[][] = [[]];
  let usedBytes = 0;
  for (const file of files) {
    if (usedBytes + file.size > capacityBytes || shares[shares.length - 1].length === mostFiles) {
      shares.push([]);
      usedBytes = 0;
    }
    shares[shares.length - 1].push(file);
    usedBytes += file.size;
  }
  return shares;
}
