import type { AiFailureReason } from '../../types/ai';
import { AiError } from '../../utils/ai/failure';
import { textAt, valueAt } from '../../utils/json';

/** Every part that is given must match. `names` are the error's type, code, status and details. */
type Rule = [
  AiFailureReason,
  { status?: RegExp; names?: RegExp; message?: RegExp },
];

// The first match wins. "Quota" and "billing" in a message prove nothing:
// Gemini's ordinary rate limit uses both words.
const RULES: Rule[] = [
  ['redirected', { status: /^3/ }],
  ['keyRejected', { names: /API_KEY_INVALID|PERMISSION_DENIED/ }],
  ['workspaceKey', { status: /400/, message: /anthropic-workspace-id/ }],
  ['keyRejected', { status: /401/ }],
  ['keyRejected', { names: /authentication_error/ }],
  ['noCredit', { status: /402/ }],
  [
    'noCredit',
    {
      names:
        /billing_error|insufficient_quota|credit_balance_exhausted|(spend|usage)_limit_(exceeded|reached)/,
    },
  ],
  ['noCredit', { status: /400/, message: /credit balance|usage limits/ }],
  ['noCredit', { status: /429/, message: /prepayment credits/ }],
  ['dailyLimit', { status: /429/, names: /PerDay/ }],
  ['notAllowed', { status: /403/ }],
  ['notAllowed', { names: /FAILED_PRECONDITION/ }],
  ['modelUnavailable', { status: /404/ }],
  ['modelUnavailable', { names: /model_not_found/ }],
  ['timeout', { status: /408|504/ }],
  ['timeout', { names: /timeout_error/ }],
  ['busy', { status: /429|^5/ }],
  [
    'busy',
    { names: /rate_limit|(overloaded|api|server|service_unavailable)_error/ },
  ],
];

/** The error in a response or stream event, if it has one. Some hosts put it in a list. */
export const errorIn = (json: unknown) =>
  valueAt(json, 'error') ?? valueAt(json, 0, 'error');

/** In the middle of a stream there is no `httpStatus`, but the error may name one. */
export function toAiError(json: unknown, httpStatus?: number) {
  const error = errorIn(json) ?? json;
  const code = valueAt(error, 'code');
  const status = httpStatus ?? (typeof code === 'number' ? code : undefined);
  const names = JSON.stringify(
    ['type', 'code', 'status', 'details'].map(field => valueAt(error, field)),
  );
  const match = RULES.find(
    ([, rule]) =>
      (rule.status?.test(String(status)) ?? true) &&
      (rule.names?.test(names) ?? true) &&
      (rule.message?.test(textAt(error, 'message')) ?? true),
  );
  return new AiError(match?.[0] ?? 'failed', status);
}
