import { Image } from 'expo-image';
import mark from '../../../../assets/splash.png';

export const Logo = ({ size }: { size: number }) => (
  <Image source={mark} accessibilityLabel="" style={{ width: size, height: size }} />
);
