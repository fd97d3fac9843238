function RestoreScreen() {
  return null;
}

export default RestoreScreen;
