import { LOGO } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

export function Logo({ size = LOGO.side }: { size?: number }): ReactNode {
  const { accentFill, onAccent } = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO.side} ${LOGO.side}`}>
        <Rect width={LOGO.side} height={LOGO.side} rx={LOGO.cornerRadius} fill={accentFill} />
        <Path
          d={LOGO.frame}
          stroke={onAccent}
          strokeWidth={LOGO.frameWidth}
          strokeLinecap="round"
        />
        <Path d={LOGO.board} fill={onAccent} />
      </Svg>
    </View>
  );
}
