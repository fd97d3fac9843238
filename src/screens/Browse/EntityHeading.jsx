import {StyleSheet} from 'react-native';
import Arch from '../../components/Arch';
import BilingualTitle from '../../components/BilingualTitle';
import Column from '../../components/Column';
import DiscImage from '../../components/DiscImage';
import {spacing} from '../../theme/metrics';

/** The image and names of a note or a perfumer. */
function EntityHeading({record}) {
  return (
    <Column gap="md" align="center">
      <Arch width={152} height={160} style={styles.arch}>
        <DiscImage record={record} size={112} />
      </Arch>
      <BilingualTitle record={record} isCentered />
    </Column>
  );
}

const styles = StyleSheet.create({
  arch: {paddingBottom: spacing.xl},
});

export default EntityHeading;
