import {ScrollView, StyleSheet} from 'react-native';
import ErrorState from '../components/ErrorState';

function FailureScreen({kind, onRetry}) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ErrorState kind={kind} onRetry={onRetry} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
});

export default FailureScreen;
