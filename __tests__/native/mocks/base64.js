// react-native-quick-base64, whose codec is native.
export function fromByteArray(bytes) {
  return Buffer.from(bytes).toString('base64');
}

export function toByteArray(text) {
  return new Uint8Array(Buffer.from(text, 'base64'));
}
