import type { reference as english } from '../en/reference';

export const reference: typeof english = {};
