import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent, SectionList } from 'react-native';

import type { Charge } from '../../domain/calendar/monthCharges';
import type { IsoDate } from '../../domain/dates/dateSchemas';
import { useTheme } from '../../theme/theme';

/** The height of a section header and one row, at the default text size. */
const REVEALED_HEIGHT = 150;

/** Scrolls the first row below the list's header into view whenever a date is selected. */
export function useRevealListStart<Section>(selectedDate: IsoDate | null) {
  const { fontScale, isReduceMotionEnabled } = useTheme();
  const listRef = useRef<SectionList<Charge, Section>>(null);
  const heightsRef = useRef({ list: 0, header: 0 });

  useEffect(() => {
    const { list, header } = heightsRef.current;
    const y = header + REVEALED_HEIGHT * fontScale - list;
    if (selectedDate !== null && y > 0) {
      listRef.current?.getScrollResponder()?.scrollTo({ y, animated: !isReduceMotionEnabled });
    }
  }, [selectedDate, fontScale, isReduceMotionEnabled]);

  return {
    listRef,
    onListLayout: (event: LayoutChangeEvent) => {
      heightsRef.current.list = event.nativeEvent.layout.height;
    },
    onHeaderLayout: (event: LayoutChangeEvent) => {
      heightsRef.current.header = event.nativeEvent.layout.height;
    },
  };
}
