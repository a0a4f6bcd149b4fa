/** The result of `work`, or null if it fails or takes longer than `ms`. */
export function orNullAfter<T>(ms: number, work: Promise<T>): Promise<T | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), ms);
    void work.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}
