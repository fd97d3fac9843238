import {Buffer} from 'react-native-quick-crypto';

export const utf8 = {
  encode: text => new TextEncoder().encode(text),
  // Hermes has TextEncoder but no TextDecoder.
  decode: bytes => Buffer.from(bytes).toString('utf8'),
};
