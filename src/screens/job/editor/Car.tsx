import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { carParts, carSize, rotationArrow, tireAt, type CarPart } from '../../../domain/carDrawing';
import { isLeft, positions } from '../../../domain/corners';
import { cornerAt, type Corner } from '../../../domain/records/corner';
import { usePalette } from '../../../ui/theme';

const paint: Record<CarPart, { fill: string; stroke?: string }> = {
  body: { fill: '#CDD2D9' },
  roof: { fill: '#E9ECEF' },
  glass: { fill: '#2B323B' },
  headlamp: { fill: '#FFFFFF', stroke: '#8E96A1' },
  tailLamp: { fill: '#C8372D' },
  crease: { fill: 'none', stroke: '#A3AAB4' },
  arrow: { fill: '#2B323B' },
};

export function Car({ corners }: { corners: Corner[] }): ReactNode {
  const { accent, ink, outline } = usePalette();
  const arrows = corners
    .map(({ rotatedFrom, position }) => (rotatedFrom ? rotationArrow(rotatedFrom, position) : ''))
    .join('');
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${carSize.width} ${carSize.height}`}
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      {carParts.map(({ part, path }) => (
        <Path key={path} d={path} strokeWidth={1.5} {...paint[part]} />
      ))}
      {positions.map((position) => {
        const { radius, grooves, ...box } = tireAt(position);
        const recorded = !!cornerAt(corners, position);
        return (
          <G key={position} stroke={recorded ? accent : outline} strokeWidth={2.5}>
            <Path
              d={`M${box.x} ${box.y + box.height / 2}H${isLeft(position) ? 0 : carSize.width}`}
            />
            <Rect {...box} rx={radius} fill={recorded ? accent : ink} />
            <Path d={grooves} fill="none" stroke={recorded ? ink : outline} />
          </G>
        );
      })}
      {!!arrows && <Path d={arrows} fill="none" stroke={ink} strokeWidth={9} />}
      {!!arrows && <Path d={arrows} fill="none" stroke={accent} strokeWidth={4} />}
    </Svg>
  );
}
