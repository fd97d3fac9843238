import Svg, {Path, Rect} from 'react-native-svg';

/** A perfume bottle in the style of the Lucide icons. */
function BottleGlyph({size, color, strokeWidth, style}) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      style={style}>
      <Rect x={9} y={2.5} width={6} height={4} rx={1} />
      <Rect x={4.5} y={9.5} width={15} height={12} rx={3} />
      <Path d="M10.5 6.5v3M13.5 6.5v3M9.5 15.5h5" />
    </Svg>
  );
}

export default BottleGlyph;
