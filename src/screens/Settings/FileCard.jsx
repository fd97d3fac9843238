import FileLock from 'lucide-react-native/icons/file-lock';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';

function FileCard({fileName, children}) {
  return (
    <Card fill="surface">
      <Row gap="md">
        <Icon glyph={FileLock} color="accent" />
        <AppText
          variant="label"
          isVerbatim
          numberOfLines={2}
          style={styles.name}>
          {fileName}
        </AppText>
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: {flex: 1},
});

export default FileCard;
