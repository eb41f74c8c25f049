import type { Room } from '@hereabouts/contract';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { BesideMap, MapFrame, RoomMap } from '@/shared/map';
import { usePosition } from '@/shared/position';
import { useStack, type ScreenProps, type StackParams } from '@/shared/routes';
import { Header, Screen, useLayout } from '@/shared/ui';
import type { JoinCase } from './model/join-case';
import { usePreview } from './model/use-preview';
import { JoinBar } from './ui/JoinBar';
import { JoiningTerms } from './ui/JoiningTerms';
import { NoRoom } from './ui/NoRoom';
import { RoomDescription } from './ui/RoomDescription';
import { RoomFacts } from './ui/RoomFacts';
import { CreatorRow, RoomHeading } from './ui/RoomHeading';

function BoundaryMap({ room }: { room: Room }) {
  const me = usePosition((position) => position.fix);
  return <RoomMap still me={me} rooms={[room]} selectedId={room.id} />;
}

function Details({ room, joinCase }: { room: Room; joinCase: JoinCase }) {
  const { compact, medium } = useLayout();
  const map = (
    <MapFrame className="min-h-[160px] grow">
      <BoundaryMap room={room} />
    </MapFrame>
  );
  if (medium) {
    return (
      <>
        <View className="flex-row gap-4">
          <View className="flex-1 gap-3">
            <RoomHeading room={room} />
            <CreatorRow room={room} />
            <RoomDescription room={room} />
          </View>
          <View className="flex-1 gap-3">
            <RoomFacts room={room} />
            <JoiningTerms room={room} joinCase={joinCase} />
          </View>
        </View>
        {map}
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
      <JoiningTerms room={room} joinCase={joinCase} />
    </>
  );
}

function RoomPreview({ roomId, ask }: StackParams['RoomPreview']) {
  const { t } = useTranslation();
  const stack = useStack();
  // Chat takes the preview's place, or is returned to if a guest came here from it.
  const preview = usePreview(roomId, () => stack.popTo('Chat', { roomId }), ask === 'password');
  const { room, joinCase } = preview;

  return (
    <Screen testID="room-preview" header={<Header title={t('roomPreview.title')} />}>
      {room && joinCase ? (
        <BesideMap footer={<JoinBar preview={preview} joinCase={joinCase} />} map={<BoundaryMap room={room} />}>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-3 px-4 py-3">
            <Details room={room} joinCase={joinCase} />
          </ScrollView>
        </BesideMap>
      ) : (
        <NoRoom preview={preview} onLeave={() => stack.popTo('Tabs', { screen: 'Nearby' })} />
      )}
    </Screen>
  );
}

export function RoomPreviewScreen({ route: { params } }: ScreenProps<'RoomPreview'>) {
  return <RoomPreview key={params.roomId} {...params} />;
}
