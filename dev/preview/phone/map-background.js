import Svg, { Circle, Defs, G, Path, Pattern, Rect } from "react-native-svg";

const ROUTE_PATH = "M150 600V420H270V300";

/** A drawn street grid. `routeColor` adds a route; it is an illustration, not the real one. */
export function MapBackground({ routeColor }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <Pattern id="streets" x={30} width={60} height={60} patternUnits="userSpaceOnUse">
          <Path d="M0 0H60V60H0Z" fill="#ECEFE7" stroke="#FFFFFF" strokeWidth={4} />
        </Pattern>
      </Defs>
      <G transform="rotate(-18 195 422)">
        <Rect x={-300} y={-300} width={1000} height={1400} fill="url(#streets)" />
        <Rect x={34} y={304} width={112} height={112} rx={14} fill="#CFE6C3" />
        <Path d="M-300 420H700M150-300V1100M-300 720H700" stroke="#FAE3A2" strokeWidth={13} />
        {routeColor && (
          <G stroke={routeColor} strokeLinejoin="round" fill="#FFFFFF">
            <Path d={ROUTE_PATH} fill="none" strokeWidth={8} />
            <Circle cx={150} cy={600} r={9} strokeWidth={5} />
            <Circle cx={270} cy={300} r={13} strokeWidth={10} />
          </G>
        )}
      </G>
    </Svg>
  );
}
