import HapticFeedback from 'react-native-haptic-feedback';

function notifySuccess() {
  HapticFeedback.trigger('notificationSuccess', {
    enableVibrateFallback: true,
    // Without this option Android's silent mode suppresses the vibration.
    ignoreAndroidSystemSettings: true,
  });
}

export const haptics = {notifySuccess};
