import { useState, type ComponentProps, type ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Text } from './Text';

/** A screen reader reads it out when it changes, and an `alert` also when it appears. */
export function LiveText(
  props: ComponentProps<typeof Text> & { children: string | number },
): ReactNode {
  const words = String(props.children);
  const [unspoken, setUnspoken] = useState(props.role === 'alert' ? null : words);
  if (unspoken !== null && unspoken !== words) setUnspoken(null);
  useAnnouncement(unspoken === null && words);
  // On a phone, only a View understands `aria-live`.
  return <Text accessibilityLiveRegion="polite" {...props} />;
}
