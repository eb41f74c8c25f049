export { RoomPreviewPanel } from './RoomPreviewPanel';
