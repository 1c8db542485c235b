import type { AiFailure, AiFailureReason } from '../../types/ai';

export class AiError extends Error {
  readonly failure: AiFailure;

  constructor(reason: AiFailureReason, status?: number) {
    super(reason);
    this.failure = { reason, status };
  }
}

export const aiFailureOf = (error: unknown): AiFailure =>
  error instanceof AiError ? error.failure : { reason: 'failed' };

type Remedy = 'retry' | 'settings' | 'either';

const REMEDIES: Record<AiFailureReason, Remedy> = {
  noKey: 'settings',
  keyRejected: 'settings',
  workspaceKey: 'settings',
  dailyLimit: 'settings',
  notAllowed: 'settings',
  modelUnavailable: 'settings',
  noModelList: 'settings',
  redirected: 'settings',
  noCredit: 'either',
  timeout: 'either',
  refused: 'either',
  empty: 'either',
  cutShort: 'either',
  malformed: 'either',
  failed: 'either',
  busy: 'retry',
  offline: 'retry',
  unreachable: 'retry',
  stalled: 'retry',
  incomplete: 'retry',
  endless: 'retry',
  stopped: 'retry',
};

export const remedyFor = (failure?: AiFailure) =>
  failure ? REMEDIES[failure.reason] : 'retry';
