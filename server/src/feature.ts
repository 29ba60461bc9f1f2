import type { Api } from './http/api';
import type { Services } from './services';

/** An `svs` subcommand. It runs inside the server while that holds the embedded database. */
export interface OperatorCommand {
  /** In commander's notation, such as `grant-moderator <account>`. */
  usage: string;
  description: string;
  /** By flag in commander's notation, such as `--title <text>`, each with its description. */
  options?: Record<string, string>;
  /** It fills a new installation, so it needs none to exist, and refuses one that is serving. */
  fillsInstallation?: boolean;
  /** Returns what to print. An `OperatorError` is printed as one line. */
  run(services: Services, input: CommandInput): Promise<string>;
}

export interface CommandInput {
  args: string[];
  options: Record<string, string | boolean | undefined>;
  /** Where the operator typed the command, which relative paths start from. */
  cwd: string;
}

export interface Feature {
  routes?(api: Api, services: Services): void | Promise<void>;
  /** Jobs by unique name. Each runs once an hour, on one machine, and must be safe to repeat. */
  hourly?: Record<string, (services: Services) => Promise<unknown>>;
  commands?: OperatorCommand[];
}
