import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { RADII } from '../../theme';

const LOGO_STYLE = { width: 64, height: 64, borderRadius: RADII.card };

export function Logo(): ReactNode {
  return <Image alt="Tezgah" source={require('../../../assets/logo.png')} style={LOGO_STYLE} />;
}
