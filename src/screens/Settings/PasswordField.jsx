import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';
import {useLanguage} from '../../context/LanguageContext';
import {spacing} from '../../theme/metrics';

function PasswordField({label, ...fieldProps}) {
  const {t} = useLanguage();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      label={label}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          size={20}
          color="textSecondary"
          label={t(
            isVisible ? 'settings.password.hide' : 'settings.password.show',
            {label},
          )}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: {marginEnd: -spacing.sm},
});

export default PasswordField;
