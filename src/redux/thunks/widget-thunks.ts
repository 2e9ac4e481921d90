import { createFormatter } from '../../i18n';
import { createWidgetText } from '../../utils';
import { selectWidgetFile } from '../selectors/widget-selectors';
import type { Thunk } from '../store/store-types';

/** Publishes the widget file for the current state. Never rejects. */
export function updateWidgets(): Thunk<Promise<void>> {
  return (
    _dispatch,
    getState,
    { phone, i18n, eventLog, publishWidgetFile, runSerially },
  ) =>
    runSerially('widgets', () => {
      const formatter = createFormatter(i18n, phone.device.uses24HourClock());
      const text = createWidgetText(i18n.t, formatter);
      return publishWidgetFile(selectWidgetFile(getState(), text));
    }).catch(error => eventLog.recordError('widgetUpdateFailed', error));
}
