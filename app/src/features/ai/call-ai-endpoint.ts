import { AI_ATTEMPT_COUNT, AI_TIMEOUT_MS } from '@triada/domain/ai/ai-method';
import type { Endpoint, EndpointOutput } from '@triada/domain/api/endpoint';
import type { EndpointRequest } from '../../api/send-request';
import type { Session } from '../../sync/session';

const TRANSFER_ALLOWANCE_MS = 20_000;

/** Calls an endpoint that uses the AI service. The outbox goes first, because the server reads synced records. */
export async function callAiEndpoint<Contract extends Endpoint>(
  session: Session,
  endpoint: Contract,
  request: EndpointRequest<Contract>,
): Promise<EndpointOutput<Contract>> {
  await session.synchronize();
  const timeoutMs = AI_ATTEMPT_COUNT * AI_TIMEOUT_MS + TRANSFER_ALLOWANCE_MS;
  return session.api.callEndpoint(endpoint, { ...request, timeoutMs });
}
