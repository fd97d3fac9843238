import {Text} from 'react-native';
import {containsArabic, forceDirection} from '../../domain/textDirection';
import {getCardTextStyle} from '../../theme/cardTheme';
import {useCard} from './CardContext';

/** Unlike AppText, ignores the app language, the theme and the system text size. */
function CardText({variant, direction, fontSizes, color, style, children}) {
  const card = useCard();
  const {toPoints} = card;
  const textStyle = getCardTextStyle({
    variant,
    isArabic: containsArabic(children),
    ...(fontSizes ?? card.fontSizes),
  });

  return (
    <Text
      allowFontScaling={false}
      style={[
        {
          color: card.colors[color ?? textStyle.color],
          fontFamily: textStyle.fontFamily,
          fontSize: toPoints(textStyle.fontSize),
          lineHeight: toPoints(textStyle.lineHeight),
          paddingBottom: toPoints(textStyle.paddingBottom),
          writingDirection: direction,
        },
        style,
      ]}>
      {forceDirection(children, direction)}
    </Text>
  );
}

export default CardText;
