import { execa } from 'execa';

import { startEmulators } from './startEmulators';

/** Runs the command in the arguments against new emulators, or keeps them running when there is none. */
async function main(): Promise<void> {
  const [command, ...commandArguments] = process.argv.slice(2);
  const stopEmulators = await startEmulators({ isVerbose: !command });
  if (!command) {
    console.log('The emulators are ready. Press Ctrl-C to stop them.');
    return;
  }
  const { exitCode } = await execa(command, commandArguments, { stdio: 'inherit', reject: false });
  await stopEmulators();
  process.exit(exitCode ?? 1);
}

void main();
