import { execa } from 'execa';

/** The app needs no Expo account or service to start or to build. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export async function runExpoExport(projectDirectory: string, options: string[]): Promise<void> {
  await execa('expo', ['export', ...options], {
    cwd: projectDirectory,
    env: EXPO_ENVIRONMENT,
    preferLocal: true,
    stdio: 'inherit',
  });
}
