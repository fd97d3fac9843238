import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Icon from './Icon';
import ListRow from './ListRow';

const INDICATORS = {
  radio: {selected: CircleCheck, unselected: Circle},
  checkbox: {selected: SquareCheck, unselected: Square},
};

/** A ListRow that is a radio button or a checkbox. */
function OptionRow({role = 'radio', isSelected = false, ...rowProps}) {
  const glyph = INDICATORS[role][isSelected ? 'selected' : 'unselected'];

  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={
        <Icon glyph={glyph} color={isSelected ? 'accent' : 'textSecondary'} />
      }
      {...rowProps}
    />
  );
}

export default OptionRow;
