import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii} from '../theme/metrics';
import CatalogImage from './CatalogImage';

/** The bottle on a backdrop of its own color; children are drawn over it. */
function PerfumeImage({perfume, width = 64, height = 76, children}) {
  const {getBackdropColor} = useTheme();

  return (
    <View
      style={[
        styles.backdrop,
        {width, height, backgroundColor: getBackdropColor(perfume.color)},
      ]}>
      <CatalogImage imageKey={perfume.image} style={styles.bottle} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  bottle: {width: '90%', height: '88%', marginBottom: '3%'},
});

export default PerfumeImage;
