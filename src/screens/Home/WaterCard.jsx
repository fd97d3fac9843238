function WaterCard() {
  return null;
}

export default WaterCard;
