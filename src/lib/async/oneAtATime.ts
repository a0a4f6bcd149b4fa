/**
 * Runs `job` on request, never twice at once. Requests that arrive while a run is waiting to start
 * share that run. `job` must not reject.
 */
export function oneAtATime(job: () => Promise<void>) {
  let latestRun = Promise.resolve();
  let isWaiting = false;

  function request(): void {
    if (isWaiting) return;
    isWaiting = true;
    latestRun = latestRun.then(() => {
      isWaiting = false;
      return job();
    });
  }

  async function settled(): Promise<void> {
    const run = latestRun;
    await run;
    if (run !== latestRun) await settled();
  }

  return { request, settled };
}
