import {StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {spacing, TOUCH_TARGET} from '../theme/metrics';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';
import Touchable from './Touchable';

/** Labeled facts side by side between two rules. A fact is {label, values: [{text, onPress?}]}. */
function FactList({facts}) {
  const {colors} = useTheme();

  return (
    <Row
      gap="lg"
      align="flex-start"
      style={[styles.list, {borderColor: colors.border}]}>
      {facts.map(({label, values}) => (
        <Column key={label} style={styles.fact}>
          <AppText variant="caption" color="textSecondary" style={styles.label}>
            {label}
          </AppText>
          {values.map(({text, onPress}) =>
            onPress ? (
              <Touchable
                key={text}
                role="link"
                onPress={onPress}
                style={styles.value}>
                <AppText variant="label" weight="semibold" color="accent">
                  {text}
                </AppText>
              </Touchable>
            ) : (
              <Column key={text} style={styles.value}>
                <AppText variant="label" weight="semibold">
                  {text}
                </AppText>
              </Column>
            ),
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: {paddingTop: spacing.md, borderTopWidth: 1, borderBottomWidth: 1},
  fact: {flexGrow: 1, flexShrink: 1, minWidth: TOUCH_TARGET},
  label: {marginBottom: -spacing.sm},
  value: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
});

export default FactList;
