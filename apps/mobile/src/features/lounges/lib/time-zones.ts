import type { Option } from '@/shared/components/ui';

/** "America/Argentina/Buenos_Aires" becomes "Buenos Aires", described as "America, Argentina". */
export function describeTimeZone(name: string): Option {
  const parts = name.replaceAll('_', ' ').split('/');
  const label = parts.pop() ?? name;
  return { value: name, label, description: parts.join(', ') };
}
