import type { ColorName } from '@/shared/theme';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_STYLES: Record<Tone, { background: string; color: ColorName }> = {
  neutral: { background: 'bg-control', color: 'muted' },
  accent: { background: 'bg-accent-tint', color: 'accent' },
  success: { background: 'bg-success-tint', color: 'success' },
  warning: { background: 'bg-warning-tint', color: 'warning' },
  danger: { background: 'bg-danger-tint', color: 'danger' },
};
