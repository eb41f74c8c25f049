import { LIMITS } from '@hereabouts/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { ApiError } from '@/shared/api';

/** Twice what the server keeps, so that its own scaling has detail to work from. */
const SIDE = 2 * LIMITS.avatar.side;

const refusal = (problem: 'not_an_image' | 'too_many_pixels') =>
  new ApiError('invalid', { problems: { image: problem } });

/** The middle of an image as a small JPEG. Redrawing it also turns HEIC into JPEG and drops its GPS tags. */
async function squareJpeg(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be 0, or from before the image was turned upright.
  const { width, height } = await context.renderAsync();
  const side = Math.min(width, height);
  const size = { width: Math.min(side, SIDE), height: Math.min(side, SIDE) };
  context
    .crop({
      originX: Math.floor((width - side) / 2),
      originY: Math.floor((height - side) / 2),
      width: side,
      height: side,
    })
    .resize(size);
  // A canvas would turn transparency black.
  if (Platform.OS === 'web') context.extent({ ...size, backgroundColor: 'white' });
  const image = await context.renderAsync();
  const { base64 = '' } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9, base64: true });
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/** Opens the system's photo picker, which needs no permission. Null if the user backs out. */
export async function pickAvatar(): Promise<Uint8Array<ArrayBuffer> | null> {
  const unreadable = () => Promise.reject(refusal('not_an_image'));
  const picked = await launchImageLibraryAsync({ mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] }).catch(
    unreadable,
  );
  const photo = picked.assets?.[0];
  if (!photo) return null;
  if ((photo.fileSize ?? 0) > LIMITS.avatar.bytes) throw new ApiError('too_large');
  if (photo.width * photo.height > LIMITS.avatar.pixels) throw refusal('too_many_pixels');
  return squareJpeg(photo.uri).catch(unreadable);
}
