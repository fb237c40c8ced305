import type { swaps as english } from '../en/swaps';

export const swaps: typeof english = {};
