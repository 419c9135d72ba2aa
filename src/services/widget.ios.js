import { createWidget as createNativeWidget } from 'expo-widgets';

import { getWidgetContent, listContentChangeTimes } from '../domain/widgetContent';
import { IosWidget } from '../widget/IosWidget';
import { PALETTES } from '../widget/palettes';
import { WIDGET_NAME } from '../widget/widgetName';

export function createWidget({ scheme }) {
  const nativeWidget = createNativeWidget(WIDGET_NAME, IosWidget);
  return {
    /** iOS steps through the timeline by itself, which keeps chips right while the app is closed. */
    async update(snapshot) {
      nativeWidget.updateTimeline(
        listContentChangeTimes(snapshot).map((now) => ({
          date: new Date(now),
          props: { content: getWidgetContent(snapshot, { now, scheme }), palettes: PALETTES },
        })),
      );
    },
  };
}
