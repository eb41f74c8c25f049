import { Image } from 'expo-image';
import mark from '../../../../assets/splash.png';

export const Logo = ({ size }: { size: number }) => (
  <Image source={mark} alt="" style={{ width: size, height: size }} />
);
