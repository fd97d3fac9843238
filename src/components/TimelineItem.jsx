import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {spacing} from '../theme/metrics';
import Column from './Column';
import Row from './Row';

/** One event of a vertical timeline; a line joins its marker to the next one. */
function TimelineItem({marker, isLast = false, children}) {
  const {colors} = useTheme();

  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        {marker}
        {!isLast && (
          <View style={[styles.line, {backgroundColor: colors.border}]} />
        )}
      </Column>
      <Column isFlexible style={!isLast && styles.spaced}>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {flex: 1, width: 2},
  spaced: {paddingBottom: spacing.xl},
});

export default TimelineItem;
