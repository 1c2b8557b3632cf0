import Svg, {Path} from 'react-native-svg';

import type {Glyph} from '../Icon';

/** Returns a solid icon for `pathData` on Lucide's 24 × 24 grid. */
export function createFilledGlyph(pathData: string): Glyph {
  return function FilledGlyph({size, color}) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={pathData}
          fill={color}
          fillRule="evenodd"
          stroke={color}
          strokeWidth={0.6}
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}
