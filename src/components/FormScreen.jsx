import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLanguage} from '../context/LanguageContext';
import {SCREEN_MARGIN, spacing} from '../theme/metrics';
import AppText from './AppText';
import BottomBar from './BottomBar';
import Button from './Button';
import Column from './Column';
import DiscardDialog from './DiscardDialog';
import Header from './Header';
import Screen from './Screen';

// Keeps the focused field and its error above the submit bar.
const FOCUSED_FIELD_OFFSET = 132;

/**
 * The screen around a useForm form: it stays above the keyboard, asks before
 * discarding changes, and calls onFinished, or goes back, once the form is finished.
 */
function FormScreen({
  form,
  title,
  submitTitle,
  submitVariant,
  headerActions,
  hasBackButton,
  onFinished,
  children,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {t} = useLanguage();
  const [blockedAction, setBlockedAction] = useState(null);
  const handleFinish = useEffectEvent(() =>
    onFinished ? onFinished() : navigation.goBack(),
  );

  usePreventRemove(
    (form.isDirty || form.isSaving) && !form.isFinished,
    ({data}) => {
      // Only a restore resets the stack, and the user has confirmed that it replaces everything.
      if (data.action.type === 'RESET') {
        navigation.dispatch(data.action);
      } else if (!form.isSaving) {
        setBlockedAction(data.action);
      }
    },
  );

  useEffect(() => {
    if (form.isFinished) {
      handleFinish();
    }
  }, [form.isFinished]);

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <Screen>
      <Header
        title={title}
        actions={headerActions}
        hasBackButton={hasBackButton}
      />
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{opened: insets.bottom}}>
        <BottomBar>
          <Column isFlexible gap="sm">
            {form.hasErrors && (
              <AppText variant="detail" color="danger" isCentered>
                {t('common.errors.checkFields')}
              </AppText>
            )}
            <Button
              title={submitTitle ?? t('common.save')}
              variant={submitVariant}
              isBusy={form.isSaving}
              onPress={form.submit}
            />
          </Column>
        </BottomBar>
      </KeyboardStickyView>
      {blockedAction && (
        <DiscardDialog
          onDiscard={discardChanges}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.xl,
  },
});

export default FormScreen;
