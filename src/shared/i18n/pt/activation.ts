import type { activation as english } from '../en/activation';

export const activation: typeof english = {};
