import { renderCommand } from '@svs/render/command';
import { Command } from 'commander';

// eslint-disable-next-line import/no-relative-packages -- The root package is the one that ships.
import shipped from '../../../package.json' with { type: 'json' };
import type { CommandInput, OperatorCommand } from '../feature';
import { commandName, OPERATOR_COMMANDS } from '../features';
import { openInstallation } from '../installation';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { connectToHolder, requireDatabaseIn } from './data-folder';
import { OperatorError } from './operator-error';
import { askHolder, runCommand } from './run-command';
import { isServedElsewhere } from './running-servers';

const SETTINGS_HELP = `
Settings are environment variables. The usual ones:
  PORT          plain HTTP, on loopback only (default 8080)
  HTTPS_PORT    TLS (default 8443)
  DATA_DIR      the database, media and certificates (default ./data)
  PUBLIC_URL    the https address that people use
  DATABASE_URL  PostgreSQL, in place of the embedded database
  S3_BUCKET     an S3-compatible store, in place of the disk
docs/operations.md, in the package, has them all.`;

/** Runs in the server if that holds the embedded database, and otherwise here. */
async function runOperatorCommand(command: OperatorCommand, input: CommandInput): Promise<string> {
  const name = commandName(command);
  const settings = readSettings(process.env);
  const holder = settings.DATABASE_URL ? null : await connectToHolder(settings.DATA_DIR);
  if (holder && command.fillsInstallation) throw new OperatorError('Stop the server first.');
  if (holder) return askHolder(holder, { name, input });
  if (!settings.DATABASE_URL && !command.fillsInstallation) requireDatabaseIn(settings.DATA_DIR);
  const services = await openInstallation(settings, createLog('warn', process.stderr));
  try {
    // One that ran on would keep the old token key, and sign everybody out.
    if (settings.DATABASE_URL && command.fillsInstallation && (await isServedElsewhere(services))) {
      throw new OperatorError('Stop every server and worker on DATABASE_URL first.');
    }
    return await runCommand(services, { name, input });
  } finally {
    await services.close();
  }
}

export function createProgram(): Command {
  const program = new Command('svs')
    .description('Short Video Sharing: the server, its workers and the tools to run them')
    .version(shipped.version)
    .addHelpText('after', SETTINGS_HELP);

  program
    .command('serve')
    .description('run the API, the web app and a render worker')
    .option('--lan', 'open the TLS port to the local network, and show a QR code for phones')
    .option('--demo', 'add sample creators and videos')
    .action(async (options) =>
      (await import('../serve')).serve(readSettings(process.env), options),
    );
  program
    .command('worker')
    .description('only render and run jobs, beside servers that share DATABASE_URL')
    .action(async () => (await import('../serve')).work(readSettings(process.env)));
  program.addCommand(renderCommand());

  for (const each of OPERATOR_COMMANDS) {
    const command = program.command(each.usage).description(each.description);
    for (const [flags, description] of Object.entries(each.options ?? {})) {
      command.option(flags, description);
    }
    command.action(async () => {
      const input = { args: command.args, options: command.opts(), cwd: process.cwd() };
      console.log(await runOperatorCommand(each, input));
    });
  }
  return program;
}
