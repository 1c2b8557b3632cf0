const MAX_BYTECODE_BYTES = 6_000_000;

const FORBIDDEN_MODULE =
  /^(dev|test|server|bench|scripts)\/|\.test\.tsx?$|(^|\/)node_modules\/(react-native-web|@gilnoon\/server)\//;

export interface Bundle {
  platform: string;
  bytecodeBytes: number;
  /** Relative to the repository root, with forward slashes. */
  modulePaths: string[];
}

export function findBundleProblems({
  platform,
  bytecodeBytes,
  modulePaths,
}: Bundle): string[] {
  const problems = modulePaths
    .filter(modulePath => FORBIDDEN_MODULE.test(modulePath))
    .map(modulePath => `The ${platform} bundle contains ${modulePath}.`);
  // Without this, a change in the source map's path format would disable the check above.
  if (!modulePaths.includes('index.js')) {
    problems.push(`The ${platform} source map does not list index.js.`);
  }
  if (bytecodeBytes >= MAX_BYTECODE_BYTES) {
    problems.push(
      `The ${platform} bundle has ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
    );
  }
  return problems;
}
