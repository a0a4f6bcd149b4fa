/** The result of `work`, which fails if it takes longer than `ms`. */
export function withTimeout<T>(ms: number, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No answer within ${ms} ms.`)), ms);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** For a call to the system that waits for neither the user nor the network. */
export const inTime = <T>(call: Promise<T>) => withTimeout(10_000, call);
