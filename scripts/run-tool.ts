import { execa } from 'execa';

/** Expo asks its own servers for nothing, and reports nothing to them. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs an installed tool with its output in view, and ends this process too if it fails. */
export async function runTool(command: string, args: string[], cwd = '.'): Promise<void> {
  const { failed, exitCode } = await execa(command, args, {
    cwd,
    env: EXPO_ENV,
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  if (failed) process.exit(exitCode ?? 1);
}
