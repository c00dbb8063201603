import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { EmptyState } from '../ui/EmptyState';

export function NoMatches({ message }: { message: string }): ReactNode {
  return <EmptyState picture={SearchX} title={t('editor.noMatches.title')} message={message} />;
}
