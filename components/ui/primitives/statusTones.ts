import type { TextTone } from '@/components/ui/primitives/Text';

export type StatusTone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const STATUS_TONES: Record<StatusTone, { backgroundClass: string; textTone: TextTone }> = {
  neutral: { backgroundClass: 'bg-fill', textTone: 'secondary' },
  info: { backgroundClass: 'bg-accent-wash', textTone: 'accent' },
  success: { backgroundClass: 'bg-success-wash', textTone: 'success' },
  warning: { backgroundClass: 'bg-warning-wash', textTone: 'warning' },
  danger: { backgroundClass: 'bg-danger-wash', textTone: 'danger' },
};
