export type Plan = 'free' | 'vip';

export interface Entitlement {
  plan: Plan;
  /** ISO 8601. It stays set after VIP ends, which distinguishes a lapsed user from one who never subscribed. */
  vipExpiresAt: string | null;
  /** A signed JWT that the server verifies before smart entry. */
  proof: string | null;
}

export const FREE_ENTITLEMENT: Entitlement = { plan: 'free', vipExpiresAt: null, proof: null };

/** Archived ledgers count toward the limit. */
export const LEDGER_LIMITS: Record<Plan, number> = { free: 1, vip: 20 };

/** Returns the plan in force at `nowMs`, so that a cached entitlement expires without a connection. */
export function getActivePlan({ plan, vipExpiresAt }: Entitlement, nowMs: number): Plan {
  return plan === 'vip' && vipExpiresAt !== null && nowMs < Date.parse(vipExpiresAt) ? 'vip' : 'free';
}

export function isLedgerReadOnly(ledger: { isDefault: boolean }, plan: Plan): boolean {
  return plan === 'free' && !ledger.isDefault;
}
