import {StyleSheet, View} from 'react-native';
import {APP_NAMES} from './cardContent';
import {useCard} from './CardContext';
import CardText from './CardText';

const APP_NAME_SCALE = 1.7;

/** The app's name between the two translations of the footnote. */
function CardFooter() {
  const {content, size, toPoints} = useCard();
  const fontSizes = {
    bodySize: size.footnoteSize,
    titleSize: Math.round(size.footnoteSize * APP_NAME_SCALE),
  };
  const footnoteProps = {variant: 'footnote', fontSizes};
  const appNameProps = {variant: 'title', color: 'gold', fontSizes};

  return (
    <View style={[styles.footer, {gap: toPoints(size.footnoteSize)}]}>
      <CardText {...footnoteProps} direction="ltr" style={styles.english}>
        {content.footnote.en}
      </CardText>
      <CardText {...appNameProps} direction="ltr">
        {APP_NAMES.en}
      </CardText>
      <CardText {...appNameProps} direction="rtl">
        {APP_NAMES.ar}
      </CardText>
      <CardText {...footnoteProps} direction="rtl" style={styles.arabic}>
        {content.footnote.ar}
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', alignItems: 'center'},
  english: {flex: 1, textAlign: 'left'},
  arabic: {flex: 1, textAlign: 'right'},
});

export default CardFooter;
