export { accessOf, termsOf, type Access } from './access';
export { AccessFields } from './AccessFields';
export { badgesOf, roomIcon, spokenBadges, type RoomBadge } from './badges';
export { distanceText, lengthText, spokenDistance } from './length-text';
export { RoomBadges } from './RoomBadges';
