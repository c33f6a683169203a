type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task after the previous task has settled. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}

export type EnqueueCoalescedTask = (task: () => Promise<void>) => Promise<void>;

/** Like `createTaskQueue`, but a call made while another task is queued shares that task's run. */
export function createCoalescingQueue(): EnqueueCoalescedTask {
  const enqueueTask = createTaskQueue();
  let queuedRun: Promise<void> | undefined;
  return (task) => {
    queuedRun ??= enqueueTask(() => {
      queuedRun = undefined;
      return task();
    });
    return queuedRun;
  };
}
