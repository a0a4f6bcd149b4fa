import { useThemeColor } from 'heroui-native/hooks';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

interface ArcProps extends PropsWithChildren {
  fraction: number;
  size: number;
  thickness: number;
  /** How much of the circle it spans. A gauge leaves the bottom quarter open. */
  span?: number;
}

/** A ring or gauge around its children. Decorative: put the figure that it shows in text. */
export function Arc({ fraction, size, thickness, span = 1, children }: ArcProps) {
  const [color, track] = useThemeColor(['accent', 'default']);
  const radius = (size - thickness) / 2;
  const round = 2 * Math.PI * radius;
  const startDegrees = span === 1 ? -90 : 270 - span * 180;

  const stroke = (share: number, paint: string) => (
    <Circle
      cx={size / 2}
      cy={size / 2}
      r={radius}
      fill="none"
      stroke={paint}
      strokeWidth={thickness}
      strokeLinecap="round"
      strokeDasharray={[round * span * Math.min(1, share), round]}
    />
  );

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View
        aria-hidden
        className="absolute"
        style={{ transform: [{ rotate: `${startDegrees}deg` }] }}
      >
        <Svg width={size} height={size}>
          {stroke(1, track)}
          {fraction > 0 && stroke(fraction, color)}
        </Svg>
      </View>
      {children}
    </View>
  );
}

/** An open ring around a screen's one large figure. */
export function Gauge({ fraction, children }: PropsWithChildren<{ fraction: number }>) {
  return (
    <View accessible className="-mb-7 items-center">
      <Arc fraction={fraction} size={228} thickness={13} span={0.75}>
        <View className="w-46 items-center">{children}</View>
      </Arc>
    </View>
  );
}
