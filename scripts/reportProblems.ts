/** Prints each problem in the form that Xcode's issue list recognizes, and fails the process if there is one. */
export function reportProblems(problems: string[]): void {
  for (const problem of problems) {
    console.error(`error: ${problem}`);
    process.exitCode = 1;
  }
}
