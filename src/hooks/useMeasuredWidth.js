import {useState} from 'react';

/** Returns [width, onLayout]; width is 0 until the view has been laid out. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  // A hidden screen can report a width of 0, which would discard the content.
  const onLayout = ({nativeEvent}) =>
    setWidth(current => nativeEvent.layout.width || current);
  return [width, onLayout];
}
