/** Returns a function that runs each task after the previous one has settled. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve()
  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task)
    lastTask = result
    return result
  }
}
