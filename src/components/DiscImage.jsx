import CatalogImage from './CatalogImage';

/** The round image of a note or a perfumer. */
function DiscImage({record, size}) {
  return (
    <CatalogImage
      imageKey={record.image}
      resizeMode="cover"
      style={{width: size, height: size, borderRadius: size / 2}}
    />
  );
}

export default DiscImage;
