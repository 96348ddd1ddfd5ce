/** Runs `task` at intervals, one run at a time, until the result is called. */
export function repeat(everyMs: number, task: () => Promise<unknown>) {
  let running: Promise<unknown> = Promise.resolve();
  const timer = setInterval(() => {
    running = running.then(task).catch(console.error);
  }, everyMs);
  return () => {
    clearInterval(timer);
    return running;
  };
}
