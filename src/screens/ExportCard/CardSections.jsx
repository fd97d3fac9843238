import {View} from 'react-native';
import {SECTION_SPACING} from '../../theme/cardTheme';
import BilingualRow from './BilingualRow';
import {useCard} from './CardContext';

/** The tiers of a pyramid, or a biography and its selected perfumes. */
function CardSections() {
  const {content, size, fontSizes, toPoints} = useCard();
  const marginTop = toPoints(fontSizes.bodySize * SECTION_SPACING);

  return content.sections.map(({id, label, text}) => (
    <View key={id} style={{marginTop}}>
      {label && (
        <BilingualRow variant="label" text={label} gutter={size.gutter} />
      )}
      <BilingualRow variant="body" text={text} gutter={size.gutter} />
    </View>
  ));
}

export default CardSections;
