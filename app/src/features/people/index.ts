export { closeProfile, openProfile } from './model/open-profile';
export { ProfileSheet } from './ProfileSheet';
