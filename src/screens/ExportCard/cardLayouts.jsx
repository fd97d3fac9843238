import CardArtwork from './CardArtwork';
import CardHeading from './CardHeading';
import CardSections from './CardSections';
import DividedColumns from './DividedColumns';
import FlankedArtwork from './FlankedArtwork';

/** By size id, a component that holds what the card shows above its footer, from top to bottom. */
export const CARD_LAYOUTS = {
  square: ({hasSections}) => (
    <>
      <DividedColumns>
        <CardHeading />
      </DividedColumns>
      {hasSections ? (
        <FlankedArtwork>
          <CardSections />
        </FlankedArtwork>
      ) : (
        <CardArtwork />
      )}
    </>
  ),
  portrait: () => (
    <>
      <CardHeading />
      <CardArtwork />
      <DividedColumns>
        <CardSections />
      </DividedColumns>
    </>
  ),
  story: () => (
    <>
      <CardArtwork />
      <DividedColumns>
        <CardHeading />
        <CardSections />
      </DividedColumns>
    </>
  ),
  landscape: () => (
    <FlankedArtwork>
      <CardHeading />
      <CardSections />
    </FlankedArtwork>
  ),
};
