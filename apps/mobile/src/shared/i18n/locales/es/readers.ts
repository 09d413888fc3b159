import type { readers as english } from '../en/readers';

export const readers: typeof english = {};
