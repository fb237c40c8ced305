import type { day as english } from '../en/day';

export const day: typeof english = {};
