import { router } from 'expo-router';
import { useDevice } from '../device';
import { gate } from '../gate';
import { isStaff } from '../plan';

/** Opens the assistant thread, with a vendor's card ready to send. Staff get their inbox. */
export function messageAssistant(vendorId?: string): void {
  gate('account', () => {
    const id = useDevice.getState().identity?.id ?? '';
    if (isStaff()) router.push('/staff/chats');
    else router.push(vendorId ? `/thread/${id}?vendor=${vendorId}` : `/thread/${id}`);
  });
}

export function messageSeller(listingId: string): void {
  gate('account', () => router.push(`/thread/dress/${listingId}`));
}

export function openThread(id: string): void {
  router.push(`/thread/${id}`);
}
