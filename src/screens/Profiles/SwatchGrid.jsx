import Column from '../../components/Column';
import Row from '../../components/Row';

const COLUMN_COUNT = 6;

/** Lays out an array of 12 radio buttons in two even rows. */
function SwatchGrid({label, children}) {
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      <Row justify="space-between">{children.slice(0, COLUMN_COUNT)}</Row>
      <Row justify="space-between">{children.slice(COLUMN_COUNT)}</Row>
    </Column>
  );
}

export default SwatchGrid;
