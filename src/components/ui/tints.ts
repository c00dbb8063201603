/** Soft grounds, each with the ink that reads on it. */
export const TINTS = {
  neutral: { ground: 'bg-sunken', tone: 'muted' },
  accent: { ground: 'bg-accent-soft', tone: 'accent' },
  warning: { ground: 'bg-warning-soft', tone: 'warning' },
  danger: { ground: 'bg-danger-soft', tone: 'danger' },
} as const;

export type Tint = keyof typeof TINTS;
