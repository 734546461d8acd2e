/** Runs `task` after every task that was passed earlier has settled. */
export type Mutex = <Result>(task: () => Result | Promise<Result>) => Promise<Result>;

export function createMutex(): Mutex {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
