import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { Intro } from '@/components/ui/Intro';
import { Row } from '@/components/ui/Row';
import { Page, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { settings } from '@/lib/settings';
import { messageAssistant } from '@/store/chat/openThread';
import { attempt } from '@/store/feedback';

const TOPICS = [
  'plan',
  'guests',
  'chats',
  'published',
  'payments',
  'services',
  'deletion',
] as const;

function contactSupport(): void {
  if (settings.supportEmail) attempt(Linking.openURL(`mailto:${settings.supportEmail}`));
  else messageAssistant();
}

export default function PrivacyRoute(): ReactNode {
  return (
    <Screen title={t('privacy.title')}>
      <Page>
        <Intro heading={t('privacy.heading')} message={t('privacy.summary')} />
        <RowGroup>
          <Row
            icon={LifeBuoy}
            tint="accent"
            title={t('privacy.contact')}
            caption={settings.supportEmail || t('privacy.contactByChat')}
            onPress={contactSupport}
          />
        </RowGroup>
        <RowGroup>
          {TOPICS.map((topic) => (
            <View key={topic} className="gap-1 p-4">
              <Text variant="section" level={2}>
                {t(`privacy.topics.${topic}.title`)}
              </Text>
              <Text tone="muted">{t(`privacy.topics.${topic}.text`)}</Text>
            </View>
          ))}
        </RowGroup>
      </Page>
    </Screen>
  );
}
