import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A FlashList's `CellRendererComponent`. The browser reports a layout a moment late, and FlashList
 * throws if the list has become shorter meanwhile. So only a cell that is still there reports.
 */
export function ListCell({ index, onLayout, ...view }) {
  const report = useRef(null);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = null;
    };
  }, [onLayout]);
  return <View {...view} onLayout={(event) => report.current?.(event)} />;
}
