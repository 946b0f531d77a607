import { backupCommand, restoreCommand } from './commands/backup.ts';
import type { Command } from './commands/command.ts';
import { configureSsoCommand } from './commands/configure-sso.ts';
import { createOrganizationCommand } from './commands/create-organization.ts';
import { parseDataDirectory } from './config.ts';

const COMMANDS: Command[] = [
  createOrganizationCommand,
  configureSsoCommand,
  backupCommand,
  restoreCommand,
];

async function runCli([commandName, ...args]: string[]): Promise<string> {
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command) {
    const usages = COMMANDS.map(({ name, usage }) => `  ${name} ${usage}`);
    throw new Error(['Usage: npm run cli -- <command>', ...usages].join('\n'));
  }
  return command.run(args, parseDataDirectory(process.env));
}

runCli(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
