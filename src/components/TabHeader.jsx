import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLanguage} from '../context/LanguageContext';
import {useProfile} from '../context/ProfileContext';
import {SCREEN_MARGIN, spacing, TOUCH_TARGET} from '../theme/metrics';
import AppText from './AppText';
import Column from './Column';
import LanguageToggle from './LanguageToggle';
import ProfileAvatar from './ProfileAvatar';
import ProfileSwitcherSheet from './ProfileSwitcherSheet';
import Row from './Row';
import Touchable from './Touchable';

function TabHeader({title, overline}) {
  const insets = useSafeAreaInsets();
  const {t} = useLanguage();
  const {profile} = useProfile();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <Row style={[styles.header, {paddingTop: insets.top + spacing.md}]}>
      <Column isFlexible>
        {overline && (
          <AppText variant="detail" color="textSecondary">
            {overline}
          </AppText>
        )}
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1}>
          {title}
        </AppText>
      </Column>
      <LanguageToggle />
      <Touchable
        label={t('profiles.switchFrom', {name: profile.name})}
        onPress={() => setIsSwitcherOpen(true)}>
        <ProfileAvatar profile={profile} size={TOUCH_TARGET} />
      </Touchable>
      {isSwitcherOpen && (
        <ProfileSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md},
});

export default memo(TabHeader);
