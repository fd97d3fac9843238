function ExportCardScreen() {
  return null;
}

export default ExportCardScreen;
