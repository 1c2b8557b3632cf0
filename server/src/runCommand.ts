import {UserError} from './UserError';

/** Runs the body of a command-line entry point and exits with status 1 if it rejects. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(
      error instanceof UserError ? `Error: ${error.message}` : error,
    );
    process.exit(1);
  });
}
