/** The name under which config/widgetPlugins.js declares the widget to both systems. */
export const WIDGET_NAME = 'ActualTasks';
