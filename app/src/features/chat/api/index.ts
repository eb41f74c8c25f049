export { prefetchHistory } from './account-delivery';
