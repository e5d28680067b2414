import type { ParseKeys } from 'i18next';

import { LIMITS } from '@/constants/limits';
import { ProblemError } from '@/rules/problem-error';

import { i18n } from '.';

/** Translates a problem `key`. rules/ cannot type these keys, so a test checks that they exist. */
export function describeProblem(key: string, parameters?: ProblemError['parameters']): string {
  return i18n.t(key as ParseKeys, { replace: { ...LIMITS, ...parameters } });
}

/** Translates a `ProblemError`. Any other `error` yields the message for `fallbackKey`. */
export function describeError(error: unknown, fallbackKey: string): string {
  return error instanceof ProblemError
    ? describeProblem(error.problem, error.parameters)
    : describeProblem(fallbackKey);
}
