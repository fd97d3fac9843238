import {useState} from 'react';

/** Returns [width, onLayout]; width is 0 until the view has been laid out. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = ({nativeEvent}) => setWidth(nativeEvent.layout.width);
  return [width, onLayout];
}
