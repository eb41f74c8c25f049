// Each export is a screen of the stack, under its name in StackParams.

// export { RoomPreviewScreen as RoomPreview } from '@/features/room-preview/RoomPreviewScreen';

// export { CreateRoomScreen as CreateRoom } from '@/features/create-room/CreateRoomScreen';

// export { ChatScreen as Chat } from '@/features/chat/ChatScreen';

// export { RoomInfoScreen as RoomInfo } from '@/features/room-info/RoomInfoScreen';

export { Tabs } from './Tabs';
