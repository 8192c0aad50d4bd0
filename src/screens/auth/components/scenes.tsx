import type { ReactNode } from 'react';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { illustrationColors as colors } from '../../../styles/illustrationColors';

interface SceneProps {
  gradientId: string;
  /** From top to bottom. */
  skyColors: string[];
  children: ReactNode;
}

function Scene({ gradientId, skyColors, children }: SceneProps) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 80 80">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.7">
          {skyColors.map((color, index) => (
            <Stop
              key={color}
              offset={index / (skyColors.length - 1)}
              stopColor={color}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={80} height={80} fill={`url(#${gradientId})`} />
      {children}
    </Svg>
  );
}

export function SunsetScene() {
  return (
    <Scene
      gradientId="dusk"
      skyColors={[colors.duskTop, colors.duskMiddle, colors.duskBottom]}
    >
      <Circle cx={44} cy={45} r={11} fill={colors.sun} />
      <Path
        d="M0 36 10 31l12 11 8 3 8 7H0Zm80 2-9 2-10 7-9 5h28Z"
        fill={colors.ridge}
      />
      <Path d="M0 52h80v28H0Z" fill={colors.lake} />
      <Path
        d="M33 56h22M37 61h15M40 66h9M43 71h4"
        stroke={colors.duskBottom}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path
        d="M10 66h17l-3 4H13Zm9-1V48l8 17Zm-1.5 0V53L12 65Z"
        fill={colors.sun}
      />
    </Scene>
  );
}

export function BridgeScene() {
  return (
    <Scene gradientId="bay" skyColors={[colors.dayTop, colors.dayBottom]}>
      <Path d="M0 44c14-10 26-6 40 4s26-6 40-2v20H0Z" fill={colors.hillFar} />
      <Path d="M0 58h80v22H0Z" fill={colors.bay} />
      <G stroke={colors.bridge} fill="none">
        <Path d="M23 18v48M30 18v48M0 53h80" strokeWidth={3} />
        <Path
          d="M23 21h7M23 31h7M23 41h7M-4 48c14-4 22-16 27-29m7 0c10 28 34 34 54 22"
          strokeWidth={1.8}
        />
        <Path
          d="M8 42v11M15 34v19M38 33v20M46 41v12M54 44v9M62 46v7M70 46v7"
          strokeWidth={0.8}
        />
      </G>
      <Ellipse
        cx={62}
        cy={18}
        rx={12}
        ry={4}
        fill={colors.cloud}
        opacity={0.85}
      />
    </Scene>
  );
}

export function ConcertScene() {
  return (
    <Scene gradientId="night" skyColors={[colors.nightTop, colors.nightBottom]}>
      <Path d="M14 0 30 70h30Z" fill={colors.kiteWarm} opacity={0.45} />
      <Path d="M68 0 14 70h30Z" fill={colors.dayBottom} opacity={0.4} />
      <Path d="M41 0 30 70h22Z" fill={colors.cloud} opacity={0.25} />
      <G fill={colors.crowd}>
        {[6, 23, 41, 59, 75].map((x, index) => (
          <G key={x} transform={`translate(${x} ${index % 2 === 0 ? 61 : 57})`}>
            <Circle r={5.5} />
            <Ellipse cy={19} rx={12} ry={14} />
          </G>
        ))}
      </G>
      <Path
        d="m16 67-4-22m18 22 4-24m32 24 3-23"
        stroke={colors.crowd}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Scene>
  );
}

export function KiteScene() {
  return (
    <Scene gradientId="day" skyColors={[colors.dayTop, colors.dayBottom]}>
      <Ellipse
        cx={16}
        cy={24}
        rx={13}
        ry={5}
        fill={colors.cloud}
        opacity={0.85}
      />
      <Path d="M0 62c24-14 50-10 80 4v14H0Z" fill={colors.hillFar} />
      <Path d="M0 78c30-14 56-18 80-14v16H0Z" fill={colors.hillNear} />
      <Path
        d="M42 46c-8 2-2 10-10 12s-8 4-10 10"
        stroke={colors.cloud}
        strokeWidth={1.5}
        fill="none"
      />
      <Path d="m58 10 6 19-22 17-2-27Z" fill={colors.kiteWarm} />
      <Path d="m58 10-6 14-12-5Zm-6 14 12 5-22 17Z" fill={colors.kiteHot} />
    </Scene>
  );
}
