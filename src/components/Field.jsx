import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';

/** A form control with its label above, and its error or hint below. */
function Field({label, hint, error, style, children}) {
  return (
    <Column gap="sm" style={style}>
      {label && <AppText weight="semibold">{label}</AppText>}
      {children}
      {error && (
        <Row role="alert" gap="xs" accessible>
          <Icon glyph={CircleAlert} size={16} color="danger" />
          <AppText variant="detail" color="danger" style={styles.error}>
            {error}
          </AppText>
        </Row>
      )}
      {hint && !error && (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  error: {flex: 1},
});

export default Field;
