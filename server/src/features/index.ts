import type { Feature, OperatorCommand } from '../feature';
import { accounts } from './accounts';
import { backups } from './backups';
import { libraryFeatures } from './library';
import { operations } from './operations';
import { socialFeatures } from './social';
import { uploading } from './uploads';
import { posting } from './videos';

export const FEATURES: Feature[] = [
  accounts,
  uploading,
  posting,
  ...libraryFeatures,
  ...socialFeatures,
  operations,
  backups,
];

export const OPERATOR_COMMANDS = FEATURES.flatMap((feature) => feature.commands ?? []);
export const commandName = ({ usage }: OperatorCommand): string => usage.replace(/ .*/, '');
