import {StyleSheet} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {usePushScreen} from '../hooks/usePushScreen';
import {spacing} from '../theme/metrics';
import AppText from './AppText';
import DiscImage from './DiscImage';
import Touchable from './Touchable';

/** A note's image and name, which opens the note's page. */
function NoteTile({note, size = 48}) {
  const pushScreen = usePushScreen();
  const {localize} = useLanguage();

  return (
    <Touchable
      label={localize(note)}
      onPress={() => pushScreen('Note', {noteId: note.id})}
      style={styles.tile}>
      <DiscImage record={note} size={size} />
      <AppText variant="caption" isCentered numberOfLines={2}>
        {localize(note)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {minWidth: 68, maxWidth: 96, alignItems: 'center', gap: spacing.xs},
});

export default NoteTile;
