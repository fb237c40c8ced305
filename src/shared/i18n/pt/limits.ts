import type { limits as english } from '../en/limits';

export const limits: typeof english = {};
