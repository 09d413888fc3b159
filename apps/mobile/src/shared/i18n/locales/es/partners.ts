import type { partners as english } from '../en/partners';

export const partners: typeof english = {};
