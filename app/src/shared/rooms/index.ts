export { accessOf, termsOf, type Access } from './access';
export { AccessFields } from './AccessFields';
export { badgesOf, roomIcon, spokenBadges } from './badges';
export { failureText } from './failure-text';
export { distanceText, lengthText, spokenDistance } from './length-text';
export { PositionNeeded } from './PositionNeeded';
export { RoomBadges } from './RoomBadges';
export { rememberRoom, useRoom } from './use-room';
export { useRoomsInSight } from './use-rooms-in-sight';
