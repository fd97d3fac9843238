function CustomPerfumeFormScreen() {
  return null;
}

export default CustomPerfumeFormScreen;
