import { z } from 'zod';
import { createBackup, restoreBackup } from '../adapters/backup-archive.ts';
import { formatCount } from '../domain/text.ts';
import { parseOptions, type Command } from './command.ts';

const directorySchema = z.string('is required').min(1, 'is required');

export const backupCommand: Command = {
  name: 'backup',
  usage: '--output-directory D',
  async run(args, dataDirectory) {
    const { 'output-directory': outputDirectory } = parseOptions(
      args,
      z.object({ 'output-directory': directorySchema }),
    );
    const { photoCount } = await createBackup(dataDirectory, outputDirectory);
    return `Backed up the database and ${formatCount(photoCount, 'photo')} to ${outputDirectory}.`;
  },
};

export const restoreCommand: Command = {
  name: 'restore',
  usage: '--input-directory D',
  async run(args, dataDirectory) {
    const options = parseOptions(args, z.object({ 'input-directory': directorySchema }));
    const { photoCount } = await restoreBackup(options['input-directory'], dataDirectory);
    return `Verified and restored the database and ${formatCount(photoCount, 'photo')} to ${dataDirectory}.`;
  },
};
