import { runSteps } from './build-step';
import { commandStep } from './command-step';
import { kernelsStep } from './kernels-step';
import { webStep } from './web-step';

export const buildAll = (): Promise<void> => runSteps(kernelsStep, webStep, commandStep);

/** All that `svs render` needs. */
export const buildWithoutWeb = (): Promise<void> => runSteps(kernelsStep, commandStep);
