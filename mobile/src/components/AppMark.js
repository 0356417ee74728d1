import { Image } from 'react-native';

import mark from '../../assets/mark.png';

export default function AppMark({ size }) {
  return <Image source={mark} style={{ width: size, height: size }} aria-hidden />;
}
