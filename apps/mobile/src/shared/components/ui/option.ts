import type { LucideIcon } from 'lucide-react-native';

export type Option<Value extends string = string> = {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
};
