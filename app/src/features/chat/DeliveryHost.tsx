import { useEffect } from 'react';
import { ignore } from '@/shared/ignore';
import { useServerEvent } from '@/shared/realtime';
import { accountDelivery } from './api/account-delivery';
import { forgetGoneRooms } from './api/forget-gone-rooms';
import { recordRemoval } from './model/removals';

/** Opens the outbox at launch, so that what is queued goes out whichever screen is showing. */
export function DeliveryHost() {
  useEffect(() => {
    // If this fails, the next launch tries again.
    forgetGoneRooms(accountDelivery()).catch(ignore);
  }, []);
  useServerEvent('member:removed', ({ roomId, reason }) => recordRemoval(roomId, reason));
  return null;
}
