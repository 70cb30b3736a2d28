import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colorsByScheme } from '../theme';

// The mark matches the app icon, so it keeps its colors in both themes.
const { primary, onPrimary, accent } = colorsByScheme.light;

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-8 -8 64 64">
      <Rect x={-8} y={-8} width={64} height={64} rx={16} fill={primary} />
      <G fill="none" stroke={onPrimary} strokeLinecap="round">
        <Path d="M41 24A17 17 0 1 1 24 7" strokeWidth={4} />
        <Path d="M17 18.5v11M24 18.5v11M31 18.5v11" strokeWidth={3.5} />
      </G>
      <Circle cx={36} cy={12} r={3.6} fill={accent} />
    </Svg>
  );
}
