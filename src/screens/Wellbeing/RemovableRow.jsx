import Trash from 'lucide-react-native/icons/trash-2';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import {useLanguage} from '../../context/LanguageContext';

function RemovableRow({icon, title, subtitle, onRemove}) {
  const {t, joinList} = useLanguage();

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} />}
      trailing={
        <IconButton
          icon={Trash}
          size={18}
          color="textSecondary"
          label={t('common.remove', {name: joinList([title, subtitle])})}
          onPress={onRemove}
        />
      }
    />
  );
}

export default RemovableRow;
