import { memo } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import {
  NODE_ICON_PATHS,
  NODE_ICON_STROKE_WIDTH,
  NODE_ICON_VIEW_BOX_SIZE,
} from '../../domain/flowchart/nodeIcons';
import { getNodeStatus } from '../../domain/flowchart/nodeStatus';
import { DIMMED_OPACITY, getNodeStyle, NODE_METRICS } from '../../domain/flowchart/nodeStyle';
import { measureText } from '../../domain/flowchart/textWidth';
import { truncateNodeStatus, wrapNodeTitle } from '../../domain/flowchart/textWrap';
import { NODE_HEIGHT, NODE_WIDTH } from '../../domain/layout/dimensions';
import { fonts } from '../../ui/theme';

const { cornerRadius, paddingX, titleFontSize, titleBaselines } = NODE_METRICS;
const FONT_FAMILIES = { 500: fonts.medium, 600: fonts.semiBold, 700: fonts.bold };
const ICON_TRANSFORM = [
  { translateX: paddingX },
  { translateY: NODE_METRICS.iconY },
  { scale: NODE_METRICS.iconSize / NODE_ICON_VIEW_BOX_SIZE },
];
const STRIKE_HEIGHT = titleFontSize * 0.3;

/** Stacked translucent shapes stand in for a blur, which the phones would compute on every frame. */
const GLOW_LAYERS = [
  { spread: 3, y: 4, opacity: 0.04 },
  { spread: 1.75, y: 3, opacity: 0.07 },
  { spread: 0.5, y: 2, opacity: 0.12 },
];

// A group's own `opacity` makes Android allocate a screen-sized bitmap for it on every frame.
const DIMMED_PROPS = { fillOpacity: DIMMED_OPACITY, strokeOpacity: DIMMED_OPACITY };

function Glow({ color }) {
  return GLOW_LAYERS.map(({ spread, y, opacity }) => (
    <Rect
      key={spread}
      x={-spread}
      y={y - spread}
      width={NODE_WIDTH + 2 * spread}
      height={NODE_HEIGHT + 2 * spread}
      rx={cornerRadius + spread}
      fill={color}
      fillOpacity={opacity}
    />
  ));
}

function buildStrikePath(lines, fontWeight) {
  return lines
    .map((line, index) => {
      const width = measureText(line, { fontSize: titleFontSize, fontWeight });
      return `M${paddingX} ${titleBaselines[index] - STRIKE_HEIGHT}h${width}`;
    })
    .join('');
}

/** Draws a task with its top left corner at the origin. */
export const NodeCard = memo(function NodeCard({ taskView, isDimmed, colors, now, formats }) {
  const { title } = taskView.task;
  const style = getNodeStyle(taskView, colors);
  const { textColor, fontWeight } = style;
  const lines = wrapNodeTitle(title, fontWeight);
  const { iconName, label } = getNodeStatus(taskView, now, formats);

  return (
    <G testID={`node:${title}`} {...(isDimmed && DIMMED_PROPS)}>
      {taskView.state === 'actionable' && !isDimmed && <Glow color={style.fill} />}
      <Rect
        // iOS keeps a dash pattern whose prop is removed, so a change replaces the native view.
        key={style.strokeDasharray}
        width={NODE_WIDTH}
        height={NODE_HEIGHT}
        rx={cornerRadius}
        fill={style.fill}
        stroke={style.stroke}
        strokeWidth={style.strokeWidth}
        strokeDasharray={style.strokeDasharray}
      />
      {lines.map((line, index) => (
        <Text
          key={titleBaselines[index]}
          x={paddingX}
          y={titleBaselines[index]}
          fill={textColor}
          fontFamily={FONT_FAMILIES[fontWeight]}
          fontSize={titleFontSize}
        >
          {line}
        </Text>
      ))}
      {style.isStruckThrough && <Path d={buildStrikePath(lines, fontWeight)} stroke={textColor} />}
      <Path
        d={NODE_ICON_PATHS[iconName]}
        transform={ICON_TRANSFORM}
        fill="none"
        stroke={textColor}
        strokeWidth={NODE_ICON_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Text
        x={NODE_METRICS.statusX}
        y={NODE_METRICS.statusBaseline}
        fill={textColor}
        fontFamily={FONT_FAMILIES[NODE_METRICS.statusFontWeight]}
        fontSize={NODE_METRICS.statusFontSize}
      >
        {truncateNodeStatus(label)}
      </Text>
    </G>
  );
});
