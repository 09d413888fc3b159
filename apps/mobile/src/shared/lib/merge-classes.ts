import { extendTailwindMerge } from 'tailwind-merge';

import { radii } from '@/shared/theme';

/** Joins class names, ignoring falsy values. Of two conflicting classes the later one wins. */
export const mergeClasses = extendTailwindMerge({
  extend: { theme: { borderRadius: Object.keys(radii) } },
});
