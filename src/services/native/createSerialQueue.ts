export type EnqueueTask = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Runs each task after the previous one has settled. */
export function createSerialQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
