import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Returns pushScreen(name, params), which stacks a screen even over one of the same name, and ignores a double tap. */
export function usePushScreen() {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => {
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.push(name, params));
      }
    },
    [navigation],
  );
}
