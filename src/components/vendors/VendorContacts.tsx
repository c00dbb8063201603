import { setStringAsync } from 'expo-clipboard';
import AtSign from 'lucide-react-native/icons/at-sign';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { contactsOf, type Contact } from '@/domain/contacts';
import { t } from '@/i18n';
import { attempt, offer } from '@/store/feedback';
import type { Vendor } from '@/types/catalogue';
import { Chip } from '../ui/Chip';

const ICONS = {
  phone: Phone,
  whatsapp: MessageCircle,
  email: Mail,
  website: Globe,
  instagram: AtSign,
};

async function open({ url, detail }: Contact): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    if (await offer(t('vendors.noAppFor', { detail }), t('vendors.copy')))
      await setStringAsync(detail);
  }
}

export function VendorContacts({ vendor }: { vendor: Vendor }): ReactNode {
  const contacts = contactsOf(vendor, t('vendors.greeting'));
  if (contacts.length === 0) return null;
  return (
    <View className="-my-1 flex-row flex-wrap gap-x-1.5">
      {contacts.map((contact) => (
        <Chip
          key={contact.kind}
          icon={ICONS[contact.kind]}
          label={t(`vendors.contacts.${contact.kind}`)}
          onPress={() => attempt(open(contact))}
        />
      ))}
    </View>
  );
}
