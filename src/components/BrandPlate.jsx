import {radii} from '../theme/metrics';
import CatalogImage from './CatalogImage';

const PLATE_ASPECT_RATIO = 1.5;

function BrandPlate({brand, width}) {
  return (
    <CatalogImage
      imageKey={brand.image}
      resizeMode="cover"
      style={{
        width,
        height: width / PLATE_ASPECT_RATIO,
        borderRadius: radii.control,
      }}
    />
  );
}

export default BrandPlate;
