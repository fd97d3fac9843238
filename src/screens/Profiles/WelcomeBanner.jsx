import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Arch from '../../components/Arch';
import CatalogImage from '../../components/CatalogImage';
import Column from '../../components/Column';
import Gradient from '../../components/Gradient';
import {useLanguage} from '../../context/LanguageContext';
import {useTheme} from '../../context/ThemeContext';

function WelcomeBanner({height, subtitle}) {
  const {t} = useLanguage();
  const {colors} = useTheme();

  return (
    <Column>
      <Arch width="100%" height={height} radius={height / 2}>
        <Gradient
          startColor={colors.accentSurface}
          endColor={colors.background}
        />
        <CatalogImage
          imageKey="bottles/sphere-rose"
          style={styles.sideBottle}
        />
        <CatalogImage
          imageKey="bottles/attar-emerald"
          style={styles.centerBottle}
        />
        <CatalogImage imageKey="bottles/box-amber" style={styles.sideBottle} />
      </Arch>
      <AppText role="heading" variant="display" isCentered>
        {t('common.appName')}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {subtitle}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBottle: {width: '27%', height: '62%'},
  centerBottle: {width: '34%', height: '92%'},
});

export default WelcomeBanner;
