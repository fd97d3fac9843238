function SpendingCard() {
  return null;
}

export default SpendingCard;
