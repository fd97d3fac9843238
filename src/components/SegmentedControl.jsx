import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, spacing, TOUCH_TARGET} from '../theme/metrics';
import AppText from './AppText';
import Touchable from './Touchable';

function SegmentedControl({options, getTitle, value, onChange}) {
  const {colors} = useTheme();

  return (
    <View
      role="tablist"
      style={[styles.track, {backgroundColor: colors.surface}]}>
      {options.map(option => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option)}
            style={[
              styles.segment,
              isSelected
                ? {backgroundColor: colors.raised, borderColor: colors.border}
                : {borderColor: colors.surface},
            ]}>
            <AppText
              variant="label"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              isCentered>
              {getTitle(option)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', padding: 2, borderRadius: radii.control + 2},
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});

export default SegmentedControl;
