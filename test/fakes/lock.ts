export function createFakeLock() {
  const lock = {
    hasPasscode: true,
    /** Whether the next prompt is passed. */
    isOwner: true,
    isHiddenInSwitcher: false,
    isSetUp: async (): Promise<boolean> => lock.hasPasscode,
    verify: async (): Promise<boolean> => lock.isOwner,
    async hideInSwitcher(isHidden: boolean): Promise<void> {
      lock.isHiddenInSwitcher = isHidden;
    },
  };
  return lock;
}
