import type { traffic as english } from '../en/traffic';

export const traffic: typeof english = {};
