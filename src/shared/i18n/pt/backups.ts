import type { backups as english } from '../en/backups';

export const backups: typeof english = {};
