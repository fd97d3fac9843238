import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';
import {useTheme} from '../context/ThemeContext';

const THICKNESS_RATIO = 0.15;
const GAP_LENGTH = 3;
const MINIMUM_ARC_LENGTH = 2;

/** Adds offset and length to each segment whose value is above 0. Every arc stays visible. */
function layOutArcs(segments, circumference) {
  const drawnSegments = segments.filter(segment => segment.value > 0);
  const total = drawnSegments.reduce((sum, segment) => sum + segment.value, 0);
  const gapLength = drawnSegments.length > 1 ? GAP_LENGTH : 0;
  const sharedLength =
    circumference - drawnSegments.length * (gapLength + MINIMUM_ARC_LENGTH);
  let nextOffset = gapLength / 2;

  return drawnSegments.map(segment => {
    const offset = nextOffset;
    const length = MINIMUM_ARC_LENGTH + (segment.value / total) * sharedLength;
    nextOffset += length + gapLength;
    return {...segment, offset, length};
  });
}

/**
 * A ring that runs clockwise from the top. A segment is {key, value, color},
 * with a color value. label is spoken for the whole chart; children go in the center.
 */
function DonutChart({segments, label, size = 132, children}) {
  const {colors} = useTheme();
  const center = size / 2;
  const thickness = size * THICKNESS_RATIO;
  const radius = (size - thickness) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcs = layOutArcs(segments, circumference);
  const ringProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: thickness,
  };

  return (
    <View role="img" aria-label={label} accessible>
      <Svg width={size} height={size}>
        {arcs.length === 0 && <Circle {...ringProps} stroke={colors.border} />}
        <G transform={`rotate(-90 ${center} ${center})`}>
          {arcs.map(({key, color, offset, length}) => (
            <Circle
              key={key}
              {...ringProps}
              stroke={color}
              strokeDasharray={[length, circumference - length]}
              strokeDashoffset={circumference - offset}
            />
          ))}
        </G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: {alignItems: 'center', justifyContent: 'center'},
});

export default DonutChart;
