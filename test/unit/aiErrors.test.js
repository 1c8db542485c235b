import { toAiError } from '../../src/services/ai/errors';

// The commonest errors of each provider are in test/ai, against the stand-in.
test.each([
  [307, undefined, 'redirected'],
  [403, { status: 'PERMISSION_DENIED' }, 'keyRejected'],
  [400, { message: 'Set anthropic-workspace-id' }, 'workspaceKey'],
  [401, 'Unauthorized', 'keyRejected'],
  [429, { code: 'credit_balance_exhausted' }, 'noCredit'],
  [429, { code: 'project_spend_limit_exceeded' }, 'noCredit'],
  [429, { details: { error_code: 'spend_limit_reached' } }, 'noCredit'],
  [429, { message: 'No prepayment credits are left' }, 'noCredit'],
  [429, { details: [{ violations: [{ quotaId: 'PerDay' }] }] }, 'dailyLimit'],
  [400, { code: 'model_not_found' }, 'modelUnavailable'],
  [504, undefined, 'timeout'],
  [529, undefined, 'busy'],
  [422, { message: { detail: [] } }, 'failed'],
  [undefined, { code: 402 }, 'noCredit'],
  [undefined, { type: 'authentication_error' }, 'keyRejected'],
  [undefined, { type: 'timeout_error' }, 'timeout'],
  [undefined, { type: 'overloaded_error' }, 'busy'],
])('status %s with %j is %s', (status, error, reason) => {
  for (const body of [{ error }, [{ error }], error])
    expect(toAiError(body, status).failure.reason).toBe(reason);
});

test('an error keeps none of the provider’s words', () => {
  const error = toAiError({ error: { message: 'sk-123 is suspended' } }, 401);
  expect([error.message, { ...error }]).toEqual([
    'keyRejected',
    { failure: { reason: 'keyRejected', status: 401 } },
  ]);
});
