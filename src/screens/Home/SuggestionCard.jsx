function SuggestionCard() {
  return null;
}

export default SuggestionCard;
