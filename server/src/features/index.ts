import type { Feature } from '../feature';
import { accounts } from './accounts';
import { libraryFeatures } from './library';
import { socialFeatures } from './social';

export const FEATURES: Feature[] = [accounts, ...libraryFeatures, ...socialFeatures];
