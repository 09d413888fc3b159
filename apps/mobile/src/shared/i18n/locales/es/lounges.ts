import type { lounges as english } from '../en/lounges';

export const lounges: typeof english = {};
