import Trash from 'lucide-react-native/icons/trash-2';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import AppText from '../../components/AppText';
import DirectionView from '../../components/DirectionView';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useLanguage} from '../../context/LanguageContext';
import {useTheme} from '../../context/ThemeContext';

/** Reveals a delete button on the end side. Swipeable only measures correctly left to right. */
function SwipeToDelete({recordId, onDelete, children}) {
  const {t, isRtl} = useLanguage();
  const {colors} = useTheme();
  const swipeableRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    // The list recycles this row for other records.
    swipeableRef.current?.reset();
    setIsOpen(false);
  }, [recordId, isRtl]);

  const renderAction = () => (
    <Touchable
      aria-hidden={!isOpen}
      tabIndex={isOpen ? 0 : -1}
      onPress={onDelete}
      style={[styles.action, {backgroundColor: colors.dangerFill}]}>
      <Icon glyph={Trash} color="white" />
      <AppText variant="caption" color="white">
        {t('common.delete')}
      </AppText>
    </Touchable>
  );

  return (
    <DirectionView direction="ltr">
      <Swipeable
        ref={swipeableRef}
        renderLeftActions={isRtl ? renderAction : undefined}
        renderRightActions={isRtl ? undefined : renderAction}
        overshootLeft={false}
        overshootRight={false}
        onSwipeableWillOpen={() => setIsOpen(true)}
        onSwipeableWillClose={() => setIsOpen(false)}>
        <DirectionView>{children}</DirectionView>
      </Swipeable>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  action: {width: 88, alignItems: 'center', justifyContent: 'center'},
});

export default SwipeToDelete;
