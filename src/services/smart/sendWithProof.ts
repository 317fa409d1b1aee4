import { useEntitlementStore } from '@/src/store/entitlementStore';

import { hasErrorCode, RequestError } from '../api/requestError';
import type { Billing } from '../billing';
import { refreshEntitlement } from '../subscription';

/** Calls `sendRequest` with the cached proof. A proof that is missing or rejected is refreshed through `billing` once. */
export async function sendWithProof<Result>(
  billing: Billing | undefined,
  sendRequest: (proof: string) => Promise<Result>
): Promise<Result> {
  const cachedProof = useEntitlementStore.getState().proof;
  try {
    if (cachedProof) return await sendRequest(cachedProof);
  } catch (error) {
    if (!hasErrorCode(error, 'entitlement_required')) throw error;
  }

  const { proof } = await refreshEntitlement(billing);
  if (!proof || proof === cachedProof) throw new RequestError('entitlement_required', 'Billing returned no new proof');
  return sendRequest(proof);
}
