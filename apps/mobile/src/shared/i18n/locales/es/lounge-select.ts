import type { loungeSelect as english } from '../en/lounge-select';

export const loungeSelect: typeof english = {};
