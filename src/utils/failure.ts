import type { Failure } from '../types/failure';

export class FailureError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.reason);
  }
}

export function failureOf(error: unknown): Failure {
  if (error instanceof FailureError) return error.failure;
  return {
    reason: 'unknown',
    detail: error instanceof Error ? error.message : undefined,
  };
}

/** Stops waiting after `ms`. The work itself goes on, and may still succeed. */
export function withPatience<T>(work: Promise<T>, ms: number) {
  return new Promise<T>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new FailureError({ reason: 'noAnswer' })),
      ms,
    );
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Resolves with the work's failure, or with nothing when it succeeds. */
export const attempt = (work: Promise<unknown>) =>
  work.then(() => undefined, failureOf);
