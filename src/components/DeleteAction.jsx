import Trash from 'lucide-react-native/icons/trash-2';
import {useUndoableDelete} from '../hooks/useUndoableDelete';
import IconButton from './IconButton';

/** The header action of a form that edits record. It takes the options of useUndoableDelete. */
function DeleteAction({record, label, ...deleteOptions}) {
  const deleteRecord = useUndoableDelete(deleteOptions);

  return (
    <IconButton
      icon={Trash}
      color="danger"
      label={label}
      onPress={() => deleteRecord(record)}
    />
  );
}

export default DeleteAction;
