import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { getWidgetContent } from '../domain/widgetContent';
import { AndroidWidget } from '../widget/AndroidWidget';
import { PALETTES } from '../widget/palettes';
import { WIDGET_NAME } from '../widget/widgetName';

export function createWidget({ scheme }) {
  function renderSnapshot(snapshot, { width, height }) {
    const content = getWidgetContent(snapshot, { now: Date.now(), scheme });
    const props = { content, width, height };
    return {
      light: <AndroidWidget {...props} palette={PALETTES.light} />,
      dark: <AndroidWidget {...props} palette={PALETTES.dark} />,
    };
  }

  return {
    update: (snapshot) =>
      requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => renderSnapshot(snapshot, widgetInfo),
      }),

    /**
     * Android asks for a drawing when a widget is added or resized, and every 30 minutes, which
     * keeps chips right while the app is closed.
     */
    defineDrawTask(loadSnapshot) {
      registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
        if (widgetAction === 'WIDGET_DELETED') return;
        renderWidget(renderSnapshot(await loadSnapshot(), widgetInfo));
      });
    },
  };
}
