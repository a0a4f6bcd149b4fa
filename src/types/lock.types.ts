/** The phone's own lock. Awhile has no secret of its own. */
export interface PhoneLock {
  /** False when the phone has neither a passcode nor biometrics. */
  isSetUp(): Promise<boolean>;
  /** Shows the system's prompt. */
  verify(): Promise<boolean>;
  hideInSwitcher(isHidden: boolean): Promise<void>;
}
