function InsightsScreen() {
  return null;
}

export default InsightsScreen;
