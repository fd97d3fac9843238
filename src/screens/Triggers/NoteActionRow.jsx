import {StyleSheet} from 'react-native';
import DiscImage from '../../components/DiscImage';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import {useLanguage} from '../../context/LanguageContext';
import {usePushScreen} from '../../hooks/usePushScreen';
import {spacing} from '../../theme/metrics';

/** A row that opens a note's page, beside an optional action with the props of IconButton. */
function NoteActionRow({note, subtitle, action}) {
  const {localize} = useLanguage();
  const pushScreen = usePushScreen();

  return (
    <Row gap="none" style={styles.container}>
      <ListRow
        title={localize(note)}
        subtitle={subtitle}
        leading={<DiscImage record={note} size={48} />}
        onPress={() => pushScreen('Note', {noteId: note.id})}
        style={styles.row}
      />
      {action && <IconButton size={20} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {paddingEnd: spacing.xs},
  row: {flex: 1},
});

export default NoteActionRow;
