/** Returns `enqueueTask(task)`, which runs `task` after all earlier tasks have settled and returns its promise. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
