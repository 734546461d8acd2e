import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, {
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from "react-native-svg";

// The picture is a dim room in both colour schemes, so its colours are not the theme's.
const ROOM = "#17130E";
const GLOW = "#FFB224";
const BULB = "#FFF6E0";
const MIN_HEIGHT_SHARE = 0.2;

const FRAME_PATH =
  "M70 70V54a14 14 0 0 1 14-14h16M220 40h16a14 14 0 0 1 14 14v16M250 170v16a14 14 0 0 1-14 14h-16M100 200H84a14 14 0 0 1-14-14v-16";

/** A lit pendant inside a camera's frame. It fills the height that its card has left. */
export function Viewfinder() {
  const { height } = useWindowDimensions();
  return (
    <View
      aria-hidden
      className="grow overflow-hidden"
      style={{ minHeight: height * MIN_HEIGHT_SHARE, backgroundColor: ROOM }}
    >
      <Svg viewBox="40 20 240 200" style={StyleSheet.absoluteFill} width="100%" height="100%">
        <Defs>
          <RadialGradient id="viewfinderGlow">
            <Stop offset={0} stopColor={GLOW} stopOpacity={0.55} />
            <Stop offset={0.45} stopColor={GLOW} stopOpacity={0.16} />
            <Stop offset={1} stopColor={GLOW} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id="viewfinderShade">
            <Stop offset={0} stopColor="#8A5300" />
            <Stop offset={0.32} stopColor="#F7C761" />
            <Stop offset={0.6} stopColor="#C58A22" />
            <Stop offset={1} stopColor="#5C3A08" />
          </LinearGradient>
        </Defs>
        <Ellipse cx={160} cy={165} rx={190} ry={150} fill="url(#viewfinderGlow)" />
        <Rect x={159} y={-300} width={2} height={378} fill="#8C8374" />
        <Path d="M155 74h10l3 18h-16z" fill="url(#viewfinderShade)" />
        <Path d="M98 150a62 60 0 0 1 124 0z" fill="url(#viewfinderShade)" />
        <Ellipse cx={160} cy={150} rx={62} ry={9} fill={BULB} />
        <Path d={FRAME_PATH} fill="none" stroke={BULB} strokeWidth={3} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
