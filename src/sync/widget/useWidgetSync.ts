import { useEffect, useEffectEvent, useRef } from 'react';

import { useLocalization } from '../../i18n/localization';
import { useServices } from '../../services/useServices';
import { createSelector } from '../../store/selectors/createSelector';
import {
  selectCatalog,
  selectIsStorageReadable,
  selectRecords,
  selectSettings,
  selectToday,
} from '../../store/selectors/stateSelectors';
import { useAppStore, useAppStoreApi } from '../../store/useAppStore';
import { runAfterFrame } from '../runAfterFrame';
import { buildWidgetTimeline } from './buildWidgetTimeline';

// The snapshots change only together with the records or the date.
const selectTimelineInputs = createSelector(
  [selectRecords, selectSettings, selectCatalog, selectToday, (state) => state.storageStatus],
  (...inputs) => inputs,
);

/** Sends the widget its timeline at launch and whenever the timeline changes. */
export function useWidgetSync(): void {
  const { widget } = useServices();
  const store = useAppStoreApi();
  const localization = useLocalization();
  const timelineInputs = useAppStore(selectTimelineInputs);
  const sentJsonRef = useRef<string>(null);

  const sendTimeline = useEffectEvent(() => {
    const state = store.getState();
    if (!selectIsStorageReadable(state)) {
      return;
    }
    const timeline = buildWidgetTimeline(state, localization);
    const json = JSON.stringify(timeline);
    if (json !== sentJsonRef.current) {
      widget.setTimeline(timeline);
      sentJsonRef.current = json;
    }
  });

  useEffect(() => runAfterFrame(() => sendTimeline()), [timelineInputs, localization]);
}
