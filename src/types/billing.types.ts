/** Only `pro` and `free` are definite answers. The others leave the plan as it is. */
export type BillingResult = 'pro' | 'free' | 'pending' | 'cancelled' | 'failed' | 'unavailable';

/** No method rejects. */
export interface Billing {
  getStatus(): Promise<BillingResult>;
  purchase(): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  /** The yearly price as the store writes it, or null when the store cannot be reached. */
  getPrice(): Promise<string | null>;
}
