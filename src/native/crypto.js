import QuickCrypto, {install} from 'react-native-quick-crypto';

/** Sets the global `crypto` and returns its WebCrypto members. */
export function installCrypto() {
  install();
  return {
    subtle: QuickCrypto.subtle,
    getRandomValues: QuickCrypto.getRandomValues,
  };
}
