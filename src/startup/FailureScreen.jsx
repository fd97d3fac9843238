import {ScrollView, StyleSheet} from 'react-native';
import ErrorState from '../components/ErrorState';
import Screen from '../components/Screen';

function FailureScreen({kind, onRetry}) {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorState kind={kind} onRetry={onRetry} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
});

export default FailureScreen;
