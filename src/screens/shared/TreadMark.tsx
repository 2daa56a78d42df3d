import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../ui/theme';

const chevrons = Array.from(
  { length: 90 },
  (_, index) => `M${index * 16 - 8} 0h8l6 6l-6 6h-8l6-6z`,
).join('');

/** The app's signature: a strip of tire track. */
export const TreadMark = (): ReactNode => (
  <Svg width="100%" height={12} aria-hidden>
    <Path d={chevrons} fill={usePalette().accent} />
  </Svg>
);
