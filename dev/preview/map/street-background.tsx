import { type ReactNode, useId } from 'react';

import type { ColorScheme } from '@/lib/theme';

const MAP_COLORS = {
  light: {
    land: '#E9EDF0',
    street: '#FFFFFF',
    building: '#D9DEE5',
    park: '#CDE8D2',
    water: '#B7DAF5',
  },
  dark: {
    land: '#1B2433',
    street: '#39455B',
    building: '#263145',
    park: '#1E3630',
    water: '#12304A',
  },
};

const BLOCK = { width: 180, height: 132 };
const BUILDINGS = [
  { x: 20, y: 22, width: 22, height: 16 },
  { x: 58, y: 26, width: 18, height: 18 },
  { x: 94, y: 20, width: 26, height: 15 },
  { x: 142, y: 24, width: 20, height: 19 },
  { x: 24, y: 62, width: 17, height: 17 },
  { x: 108, y: 60, width: 20, height: 14 },
  { x: 146, y: 66, width: 18, height: 16 },
  { x: 22, y: 102, width: 24, height: 16 },
  { x: 66, y: 98, width: 19, height: 20 },
  { x: 132, y: 104, width: 25, height: 15 },
];

interface StreetBackgroundProps {
  colorScheme: ColorScheme;
}

/** Decoration that resembles a street map. It depicts no real location. */
export const StreetBackground = ({ colorScheme }: StreetBackgroundProps): ReactNode => {
  const patternId = useId();
  const colors = MAP_COLORS[colorScheme];

  return (
    <g transform="rotate(-12)">
      <pattern id={patternId} x={-80} y={0} {...BLOCK} patternUnits="userSpaceOnUse">
        <rect {...BLOCK} fill={colors.street} />
        <rect {...BLOCK} x={9} y={9} fill={colors.land} />
        {BUILDINGS.map((building, index) => (
          <rect key={index} {...building} rx={2} fill={colors.building} />
        ))}
      </pattern>
      <rect x={-500} width={1500} height={2500} fill={`url(#${patternId})`} />
      <rect x={-71} y={9} width={171} height={123} fill={colors.park} />
      <ellipse cx={10} cy={88} rx={52} ry={26} fill={colors.water} />
      <rect x={109} y={405} width={171} height={123} fill={colors.park} />
    </g>
  );
};
