import {useLanguage} from '../context/LanguageContext';
import Chip from './Chip';
import PerfumeImage from './PerfumeImage';

function PerfumeChip({perfume, onPress}) {
  const {localize} = useLanguage();

  return (
    <Chip
      title={localize(perfume)}
      leading={<PerfumeImage perfume={perfume} width={28} height={34} />}
      onPress={() => onPress(perfume)}
    />
  );
}

export default PerfumeChip;
