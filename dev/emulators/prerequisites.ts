import { execa } from 'execa';

const PREREQUISITES = [
  { command: 'java', argument: '-version', advice: 'Install Java 17 or later.' },
  { command: 'firebase', argument: '--version', advice: 'Run `npm install --global firebase-tools@14`.' },
];

/** Exits with a message that names each missing program. */
export async function checkPrerequisites(): Promise<void> {
  const results = await Promise.all(
    PREREQUISITES.map(({ command, argument }) => execa(command, [argument], { reject: false })),
  );
  const missing = PREREQUISITES.filter((_, index) => results[index]?.failed);
  for (const { command, advice } of missing) console.error(`Missing prerequisite: ${command}. ${advice}`);
  if (missing.length > 0) process.exit(1);
}
