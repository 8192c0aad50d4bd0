import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { useTheme } from '../../../styles/theme';

const BLOCK_WIDTH = 74;
const BLOCK_HEIGHT = 52;
const COLUMN_COUNT = 8;
const ROW_COUNT = 11;

/** Footprints as x, y, width and height within a block. Neighbouring blocks take different layouts. */
const blockLayouts = [
  [
    [8, 8, 26, 15],
    [38, 8, 28, 11],
    [8, 27, 16, 17],
    [28, 29, 38, 15],
  ],
  [
    [8, 8, 14, 36],
    [26, 8, 40, 14],
    [26, 30, 18, 14],
    [48, 26, 18, 18],
  ],
  [
    [8, 8, 36, 12],
    [48, 8, 18, 24],
    [8, 24, 22, 20],
    [34, 36, 32, 8],
  ],
] as const;

function buildGridPaths() {
  let buildings = '';
  let streets = '';
  for (let row = 0; row < ROW_COUNT; row++) {
    for (let column = 0; column < COLUMN_COUNT; column++) {
      const left = column * BLOCK_WIDTH;
      const top = row * BLOCK_HEIGHT;
      streets += `M${left} ${top + BLOCK_HEIGHT}V${top}h${BLOCK_WIDTH}`;
      for (const [x, y, width, height] of blockLayouts[
        (row * row + column * 2) % blockLayouts.length
      ] ?? []) {
        buildings += `M${left + x} ${top + y}h${width}v${height}h${-width}Z`;
      }
    }
  }
  return { buildings, streets };
}

const gridPaths = buildGridPaths();
const HILL_PARK =
  'M246 282c26-10 52-4 78-14s48-4 80 8v190H282c-22-30 0-58-8-92s-34-58-28-92Z';
const HILL_TRAILS =
  'M262 292c30 10 26 44 60 44s40-30 76-22M290 400c10-40 50-30 62-56s-10-50 4-72M300 430c30-30 60-10 96-50';

/** A drawn neighbourhood that fades into the screen's background. It needs no network. */
export function StreetBackdrop() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="0 0 390 440"
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={390} height={440} fill={colors.mapLand} />
        <G transform="rotate(-9 195 220) translate(-90 -52)">
          <Path d={gridPaths.buildings} fill={colors.mapBuilding} />
          <Path
            d={gridPaths.streets}
            stroke={colors.mapRoad}
            strokeWidth={5}
            fill="none"
          />
          <Path
            d="M0 208h600v52H0Z"
            fill={colors.mapPark}
            stroke={colors.mapRoad}
            strokeWidth={8}
          />
          <Path
            d="M0 226c80 20 120-8 200 8s140-14 220 0 120 6 180-6"
            stroke={colors.mapRoad}
            strokeWidth={1.5}
            fill="none"
          />
        </G>
        <Path
          d={HILL_PARK}
          fill={colors.mapPark}
          stroke={colors.mapRoad}
          strokeWidth={6}
        />
        <Path
          d={HILL_TRAILS}
          stroke={colors.mapRoad}
          strokeWidth={1.5}
          fill="none"
        />
      </Svg>
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.68} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.99} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </>
  );
}
