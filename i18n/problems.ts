import type { ParseKeys } from 'i18next';

import { LIMITS } from '@/constants/limits';

import { i18n } from '.';

/** Words a schema's message. These are keys that rules/ cannot type, so a test checks them. */
export function describeProblem(key: string): string {
  return i18n.t(key as ParseKeys, { replace: LIMITS });
}
