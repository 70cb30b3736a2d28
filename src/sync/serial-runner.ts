/** Runs `task` after every earlier task has settled, and returns its result. */
export type SerialRunner = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createSerialRunner(): SerialRunner {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
