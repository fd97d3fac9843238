import {StyleSheet, View} from 'react-native';
import BrandPlate from '../../components/BrandPlate';
import CatalogImage from '../../components/CatalogImage';
import DiscImage from '../../components/DiscImage';

export const SLIDE_HEIGHT = 300;

const MAXIMUM_NOTE_COUNT = 8;
const NOTE_SIZE = 52;
const ORBIT_RADIUS = 122;
// The notes arch over the bottle, leaving the floor clear.
const ORBIT_ARC = 1.3 * Math.PI;

/** Spreads the sample over all three tiers. */
function sampleNotes(notes) {
  const count = Math.min(notes.length, MAXIMUM_NOTE_COUNT);
  return Array.from(
    {length: count},
    (_, index) => notes[Math.floor((index * notes.length) / count)],
  );
}

function getOrbitTransform(index, count) {
  const angle = ORBIT_ARC * ((index + 0.5) / count - 0.5);
  return [
    {translateX: ORBIT_RADIUS * Math.sin(angle)},
    {translateY: -ORBIT_RADIUS * Math.cos(angle)},
  ];
}

/** slide is 'bottle', 'notes' or 'house'. */
function CarouselSlide({slide, perfume, notes, brand}) {
  return (
    <View style={styles.slide}>
      {slide === 'notes' &&
        sampleNotes(notes).map((note, index, shownNotes) => (
          <View
            key={note.id}
            style={[
              styles.note,
              {transform: getOrbitTransform(index, shownNotes.length)},
            ]}>
            <DiscImage record={note} size={NOTE_SIZE} />
          </View>
        ))}
      {slide === 'house' && <BrandPlate brand={brand} width={174} />}
      <CatalogImage imageKey={perfume.image} style={BOTTLE_STYLES[slide]} />
    </View>
  );
}

const styles = StyleSheet.create({
  slide: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  note: {
    position: 'absolute',
    top: (SLIDE_HEIGHT - NOTE_SIZE) / 2,
    start: '50%',
    marginStart: -NOTE_SIZE / 2,
  },
});

const BOTTLE_STYLES = {
  bottle: {width: 240, height: SLIDE_HEIGHT},
  notes: {width: 172, height: 215, marginTop: 64},
  house: {width: 144, height: 180},
};

export default CarouselSlide;
