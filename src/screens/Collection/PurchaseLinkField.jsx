function PurchaseLinkField() {
  return null;
}

export default PurchaseLinkField;
