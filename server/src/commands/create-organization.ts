import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../domain/limits.ts';
import { emailSchema, requiredText, timeZoneSchema } from '../schemas/fields.ts';
import { createOrganization } from '../services/organization-setup.ts';
import { parseOptions, withDatabase, type Command } from './command.ts';

const optionsSchema = z.object({
  name: requiredText(MAX_NAME_LENGTH, 'is required'),
  'time-zone': timeZoneSchema,
  'coordinator-name': requiredText(MAX_NAME_LENGTH, 'is required'),
  'coordinator-email': emailSchema,
});

export const createOrganizationCommand: Command = {
  name: 'create-organization',
  usage: '--name N --time-zone Z --coordinator-name C --coordinator-email E',
  async run(args, dataDirectory) {
    const options = parseOptions(args, optionsSchema);
    const { organization, coordinator } = await withDatabase(dataDirectory, (context) =>
      createOrganization(context, {
        name: options.name,
        timeZone: options['time-zone'],
        coordinatorName: options['coordinator-name'],
        coordinatorEmail: options['coordinator-email'],
      }),
    );
    return `Created organization ${organization.id}. ${coordinator.email} can sign in as its coordinator.`;
  },
};
