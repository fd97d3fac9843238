import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import DirectionView from '../../components/DirectionView';
import Gradient from '../../components/Gradient';
import {useProfile} from '../../context/ProfileContext';
import {useServices} from '../../context/ServicesContext';
import {CARD_RULE_WIDTH, getCardColors} from '../../theme/cardTheme';
import {CardContext} from './CardContext';
import CardFooter from './CardFooter';
import {CARD_LAYOUTS} from './cardLayouts';
import {fitFontSizes} from './fitFontSizes';

/**
 * A card that covers exactly size.width x size.height device pixels. onReady
 * is called once, after its layout and its images are complete.
 */
function BilingualCard({ref, content, size, onReady}) {
  const {pixelRatio} = useServices().viewCapture;
  const {profile} = useProfile();
  const fontSizes = useMemo(() => fitFontSizes(content, size), [content, size]);
  const colors = getCardColors(profile.color);
  const Layout = CARD_LAYOUTS[size.id];
  const toPoints = pixels => pixels / pixelRatio;

  return (
    <CardContext
      value={{content, size, colors, fontSizes, pixelRatio, toPoints, onReady}}>
      <DirectionView
        ref={ref}
        testID="card"
        direction="ltr"
        collapsable={false}
        style={{
          width: toPoints(size.width),
          height: toPoints(size.height),
          padding: toPoints(size.padding),
          paddingBottom: toPoints(size.padding - size.footnoteSize),
          gap: toPoints(size.gap),
          backgroundColor: colors.backgroundBottom,
        }}>
        <Gradient
          startColor={colors.backgroundTop}
          endColor={colors.backgroundBottom}
        />
        <View
          style={[
            StyleSheet.absoluteFill,
            {
              margin: toPoints(size.frameInset),
              borderWidth: toPoints(CARD_RULE_WIDTH),
              borderColor: colors.rule,
            },
          ]}
        />
        <Layout hasSections={content.sections.length > 0} />
        <CardFooter />
      </DirectionView>
    </CardContext>
  );
}

export default BilingualCard;
