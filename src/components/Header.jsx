import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLanguage} from '../context/LanguageContext';
import {SCREEN_MARGIN, spacing} from '../theme/metrics';
import AppText from './AppText';
import Column from './Column';
import IconButton from './IconButton';
import LanguageToggle from './LanguageToggle';
import Row from './Row';

/** The header of a stack screen: back, title, actions and the language toggle. */
function Header({title, actions, hasBackButton = true, style}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {t} = useLanguage();

  function goBack() {
    // A second tap during the transition must not leave the previous screen too.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Row
      gap="xs"
      style={[styles.header, {paddingTop: insets.top + spacing.md}, style]}>
      {hasBackButton && (
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          isDirectional
          onPress={goBack}
          style={styles.back}
        />
      )}
      <Column isFlexible>
        {title && (
          <AppText role="heading" variant="subtitle" numberOfLines={2}>
            {title}
          </AppText>
        )}
      </Column>
      {actions}
      <LanguageToggle />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md},
  back: {marginStart: -spacing.md},
});

export default Header;
