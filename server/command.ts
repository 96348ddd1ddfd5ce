import { existsSync } from 'node:fs';

/** Runs a command with the settings of `.env`, and reports a failure in words. */
export async function runCommand(
  failure: string,
  command: () => Promise<void>,
): Promise<void> {
  try {
    if (existsSync('.env')) {
      process.loadEnvFile();
    }
    await command();
  } catch (error) {
    console.error(`${failure}\n${(error as Error).message}`);
    process.exit(1);
  }
}
