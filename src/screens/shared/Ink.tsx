import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { strokePath, type Stroke } from '../../domain/signature';
import { usePalette } from '../../ui/theme';

/** Dark in both themes, since it is always drawn on paper. */
export const Ink = memo(function Ink({ stroke }: { stroke: Stroke }): ReactNode {
  return (
    <Path
      d={strokePath(stroke)}
      stroke={usePalette().ink}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
});
