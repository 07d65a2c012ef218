import type { Archive } from '../api/archives';
import type { PickedFile } from '../api/files';
import type { Services } from '../api/services';
import {
  LARGEST_BACKUP_BYTES,
  nameIn,
  problemWithEntries,
  readBackup,
  type Backup,
  type BackupProblem,
} from '../utils/backup/backupFile';
import { LARGEST_FORMAT_1_BYTES, readFormat1Backup } from '../utils/backup/format1/readBackup';
import { answered, type Reading } from '../utils/forms/reading';

/** A checked backup whose files are ready to be taken, one at a time. */
export type OpenBackup = Backup & {
  hasFile(name: string): boolean;
  restoreFile(name: string): Promise<void>;
};

type Opening = Promise<Reading<OpenBackup, BackupProblem>>;

export async function openBackup(services: Services, file: PickedFile): Opening {
  if (file.bytes > LARGEST_BACKUP_BYTES) return { problem: 'TOO_LARGE' };
  const { value: archive, problem } = await services.archives.open(file);
  if (problem === 'NOT_A_ZIP') return openFormat1(services, file);
  return problem ? { problem } : openZip(services, archive);
}

async function openZip({ attachments, errors }: Services, archive: Archive): Opening {
  const problem = problemWithEntries(archive.entries);
  if (problem) return { problem };

  const unpacked = await archive.unpack().catch(error => errors.report('FILES', error));
  if (!unpacked) return { problem: 'NOT_UNPACKED' };

  const files = new Map([...unpacked].map(([path, file]) => [nameIn(path), file]));
  const backup = await readBackup(files);
  if (backup.problem) return { problem: backup.problem };
  return {
    value: {
      ...backup.value,
      hasFile: name => files.has(name),
      restoreFile: name => attachments.moveIn(name, answered(files.get(name))),
    },
  };
}

async function openFormat1({ attachments }: Services, file: PickedFile): Opening {
  if (file.bytes > LARGEST_FORMAT_1_BYTES) return { problem: 'NOT_A_BACKUP' };
  const { value, problem } = readFormat1Backup(await file.readText());
  if (problem) return { problem };

  const { claims, photos } = value;
  return {
    value: {
      claims,
      settings: null,
      hasFile: name => name in photos,
      restoreFile: name => attachments.write(name, answered(photos[name])),
    },
  };
}
