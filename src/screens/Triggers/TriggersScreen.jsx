function TriggersScreen() {
  return null;
}

export default TriggersScreen;
