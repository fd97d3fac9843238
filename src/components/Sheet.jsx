import Overlay from './Overlay';
import SheetPanel from './SheetPanel';

/** A bottom sheet, open while it is mounted. It takes the props of SheetPanel. */
function Sheet(panelProps) {
  return (
    <Overlay>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

export default Sheet;
