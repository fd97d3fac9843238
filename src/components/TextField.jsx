import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, spacing} from '../theme/metrics';
import AppTextInput from './AppTextInput';
import Field from './Field';
import Row from './Row';

function TextField({
  label,
  hint,
  error,
  trailing,
  isMultiline = false,
  style,
  ...inputProps
}) {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingColor = isFocused ? colors.accent : colors.border;

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Row
        style={[
          styles.frame,
          {borderColor: error ? colors.danger : restingColor},
        ]}>
        <AppTextInput
          label={label}
          multiline={isMultiline}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={isMultiline && styles.multiline}
          {...inputProps}
        />
        {trailing}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 200,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});

export default TextField;
