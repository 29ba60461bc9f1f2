import { runBuildTool } from '../run-tool';
import type { BuildStep } from './build-step';

const SCRIPT = 'packages/render/scripts/build-kernels.ts';

export const kernelsStep: BuildStep = {
  title: 'the picture kernels',
  inputs: ['packages/render/assembly', SCRIPT],
  output: 'packages/render/assets/kernels.wasm',
  run: () => runBuildTool('tsx', [SCRIPT]),
};
