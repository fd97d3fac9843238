import '@expo/metro-runtime';
import {registerRootComponent} from 'expo';
import {useFonts} from 'expo-font';
import App from '../App';
import {FONTS} from '../src/theme/typography';
import {createPreviewServices} from './createPreviewServices';

// The phone projects link these files natively.
const FONT_FILES = {
  [FONTS.regular]: require('../assets/fonts/IBMPlexSansArabic-Regular.ttf'),
  [FONTS.medium]: require('../assets/fonts/IBMPlexSansArabic-Medium.ttf'),
  [FONTS.semibold]: require('../assets/fonts/IBMPlexSansArabic-SemiBold.ttf'),
  [FONTS.latinTitle]: require('../assets/fonts/PlayfairDisplay-SemiBold.ttf'),
  [FONTS.arabicTitle]: require('../assets/fonts/NotoNaskhArabic-SemiBold.ttf'),
};

const services = createPreviewServices();

function Preview() {
  const [areFontsLoaded] = useFonts(FONT_FILES);
  return areFontsLoaded && <App services={services} />;
}

registerRootComponent(Preview);
