import MailQuestion from 'lucide-react-native/icons/mail-question-mark';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RsvpLink } from '@/domain/invitation';
import { isProblem } from '@/domain/problem';
import { useInvitation } from '@/hooks/rsvp/useInvitation';
import { t } from '@/i18n';
import { Art } from '../ui/Art';
import { EmptyState } from '../ui/EmptyState';
import { OfflineBanner } from '../ui/OfflineBanner';
import { QueryView } from '../ui/QueryView';
import { Bone } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { InvitationCard } from './InvitationCard';

const OUTLINE = (
  <View className="items-center gap-3 px-5 pt-3">
    <Bone className="h-9 w-3/4" />
    <Bone className="h-4 w-2/3" />
    <Bone className="mt-4 h-16 w-full rounded-2xl" />
  </View>
);

/** Also served alone on the web, so it must not import the router, Paper or the plan. */
export function RsvpScreen({ link, exit }: { link: RsvpLink; exit?: ReactNode }): ReactNode {
  const query = useInvitation(link);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: bottom }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow justify-center md:p-8"
        >
          <View className="w-full max-w-[520px] grow self-center overflow-hidden border-line md:min-h-[600px] md:max-w-[960px] md:grow-0 md:flex-row md:rounded-sheet md:border">
            <Art scene="beach" className="min-h-[228px] md:w-1/2" />
            <View className="-mt-7 grow rounded-t-sheet bg-surface pb-5 md:mt-0 md:w-1/2 md:rounded-t-none md:px-3 md:pt-4">
              {query.isLoading && (
                <Text variant="label" level={1} className="pt-6 text-center text-[12px]">
                  {t('rsvp.opening')}
                </Text>
              )}
              {isProblem(query.error, 'invitation_not_found', 'invalid_input') ? (
                <EmptyState
                  level={1}
                  picture={MailQuestion}
                  title={t('rsvp.notFound.title')}
                  message={t('rsvp.notFound.message')}
                />
              ) : (
                <QueryView query={query} skeleton={OUTLINE} level={1}>
                  {(invitation) => <InvitationCard link={link} invitation={invitation} />}
                </QueryView>
              )}
            </View>
          </View>
        </ScrollView>
        {query.data && <OfflineBanner />}
      </KeyboardAvoidingView>
      <View className="absolute left-3" style={{ top: top + 8 }}>
        {exit}
      </View>
    </View>
  );
}
