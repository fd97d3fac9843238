import {View} from 'react-native';
import BilingualRow from './BilingualRow';
import {useCard} from './CardContext';

function CardHeading() {
  const {content, size} = useCard();
  const gutter = size.headingGutter;

  return (
    <View>
      <BilingualRow variant="title" text={content.name} gutter={gutter} />
      <BilingualRow
        variant="subtitle"
        text={content.subtitle}
        gutter={gutter}
      />
    </View>
  );
}

export default CardHeading;
