import type { Room } from '@hereabouts/contract';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { BesideMap, MapFrame, RoomMap } from '@/shared/map';
import { usePosition } from '@/shared/position';
import { useStack, type ScreenProps } from '@/shared/routes';
import { Header, Screen, useLayout } from '@/shared/ui';
import { usePreview } from './model/use-preview';
import { EntryConditions } from './ui/EntryConditions';
import { JoinBar } from './ui/JoinBar';
import { NoRoom } from './ui/NoRoom';
import { RoleMeanings } from './ui/RoleMeanings';
import { RoomDescription } from './ui/RoomDescription';
import { RoomFacts } from './ui/RoomFacts';
import { CreatorRow, RoomHeading } from './ui/RoomHeading';

function BoundaryMap({ room }: { room: Room }) {
  const me = usePosition((position) => position.fix);
  return <RoomMap still me={me} rooms={[room]} selectedId={room.id} />;
}

function Details({ room }: { room: Room }) {
  const { compact, medium } = useLayout();
  const map = (
    <MapFrame className="min-h-[160px] grow">
      <BoundaryMap room={room} />
    </MapFrame>
  );
  if (medium) {
    return (
      <>
        {map}
        <RoomHeading room={room} />
        <View className="flex-row gap-4">
          <View className="flex-1 gap-3">
            <CreatorRow room={room} />
            <RoomFacts room={room} />
            <RoomDescription room={room} />
          </View>
          <View className="flex-1 gap-3">
            <EntryConditions room={room} />
            <RoleMeanings room={room} />
          </View>
        </View>
      </>
    );
  }
  return (
    <>
      <RoomHeading room={room} />
      <CreatorRow room={room} />
      <RoomFacts room={room} />
      <RoomDescription room={room} />
      {compact && map}
      <EntryConditions room={room} />
      <RoleMeanings room={room} />
    </>
  );
}

function RoomPreview({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const stack = useStack();
  // Chat takes the preview's place, or is returned to if a guest came here from it.
  const preview = usePreview(roomId, () => stack.popTo('Chat', { roomId }));
  const { room, joinCase } = preview;

  return (
    <Screen testID="room-preview" header={<Header title={t('roomPreview.title')} />}>
      {room && joinCase ? (
        <BesideMap footer={<JoinBar preview={preview} joinCase={joinCase} />} map={<BoundaryMap room={room} />}>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-3 px-4 py-3">
            <Details room={room} />
          </ScrollView>
        </BesideMap>
      ) : (
        <NoRoom preview={preview} onLeave={() => stack.popTo('Tabs', { screen: 'Nearby' })} />
      )}
    </Screen>
  );
}

export function RoomPreviewScreen({ route: { params } }: ScreenProps<'RoomPreview'>) {
  return <RoomPreview key={params.roomId} roomId={params.roomId} />;
}
