import CardArtwork from './CardArtwork';
import CardHeading from './CardHeading';
import CardSections from './CardSections';
import DividedColumns from './DividedColumns';
import FlankedArtwork from './FlankedArtwork';

/** What each size shows above its footer, from top to bottom. */
export const CARD_LAYOUTS = {
  square: (
    <>
      <DividedColumns>
        <CardHeading />
      </DividedColumns>
      <FlankedArtwork>
        <CardSections />
      </FlankedArtwork>
    </>
  ),
  portrait: (
    <>
      <CardHeading />
      <CardArtwork />
      <DividedColumns>
        <CardSections />
      </DividedColumns>
    </>
  ),
  story: (
    <>
      <CardArtwork />
      <DividedColumns>
        <CardHeading />
        <CardSections />
      </DividedColumns>
    </>
  ),
  landscape: (
    <FlankedArtwork>
      <CardHeading />
      <CardSections />
    </FlankedArtwork>
  ),
};
