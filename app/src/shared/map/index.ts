export { BesideMap, MapFrame } from './BesideMap';
export { movedBy, offsetFrom, withinReach, type Offset } from './model/ground';
export type { Inset, MapRoom, RoomMapProps } from './props';
export { RoomMap } from './RoomMap';
