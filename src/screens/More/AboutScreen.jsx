function AboutScreen() {
  return null;
}

export default AboutScreen;
