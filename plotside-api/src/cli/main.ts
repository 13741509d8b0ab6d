import { nameSchema, parseInput } from '@plotside/core';
import { Command } from 'commander';
import {
  AdministratorsService,
  emailSchema,
  generatePassword,
} from '../auth/administrators.service.ts';
import { parseDatabaseUrl } from '../config/config.ts';
import { Database } from '../database/database.ts';
import { exitWithError } from '../operations/fatal-error.ts';
import { rotateServerEpoch } from '../sync/server-epoch.ts';
import { createOrganisation } from './create-organisation.ts';
import { publishTrial, type PublishTrialOptions } from './publish-trial.ts';

function printResult(result: object): void {
  console.log(JSON.stringify(result));
}

async function runDatabaseCommand(command: (database: Database) => Promise<object>): Promise<void> {
  const database = new Database(parseDatabaseUrl(process.env));
  try {
    await database.applyMigrations();
    printResult(await command(database));
  } finally {
    await database.close();
  }
}

const program = new Command('npm run cli --').description(
  'Administers a Plotside server. Each command prints one line of JSON.',
);

program
  .command('create-organisation')
  .description('create an organisation with its first administrator and API key')
  .requiredOption('--name <name>', "the organisation's name")
  .requiredOption('--admin-email <email>', "the administrator's email address")
  .action((options: { name: string; adminEmail: string }) => {
    const name = parseInput(nameSchema, options.name, '--name');
    const email = parseInput(emailSchema, options.adminEmail, '--admin-email');
    return runDatabaseCommand((database) => createOrganisation(database, name, email));
  });

program
  .command('reset-password')
  .description('give an administrator a new random password and end their sessions')
  .requiredOption('--email <email>', "the administrator's email address")
  .action((options: { email: string }) => {
    const email = parseInput(emailSchema, options.email, '--email');
    return runDatabaseCommand(async (database) => {
      const adminPassword = generatePassword();
      await new AdministratorsService(database).setPassword(email, adminPassword);
      return { email, adminPassword };
    });
  });

program
  .command('rotate-server-epoch')
  .description('after a restore from backup, make phones upload their entries again')
  .action(() =>
    runDatabaseCommand(async (database) => ({ serverEpoch: await rotateServerEpoch(database) })),
  );

program
  .command('publish-trial')
  .description('publish a trial to the server at PLOTSIDE_URL, with PLOTSIDE_API_KEY')
  .requiredOption('--trial <file>', 'JSON with id, name, season, traits and other trial fields')
  .requiredOption('--layout <file>', 'GeoJSON with one polygon per plot')
  .option('--basemap <file>', 'raster MBTiles')
  .option('--id <id>', "the trial's id, in place of the one in the trial file")
  .action(async (options: PublishTrialOptions) => printResult(await publishTrial(options)));

await program.parseAsync().catch(exitWithError);
