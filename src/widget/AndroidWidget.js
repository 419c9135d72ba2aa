import { PixelRatio } from 'react-native';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { MAX_WIDGET_TASK_COUNT } from '../domain/widgetContent';
import { radii, sizes } from '../ui/theme';
import { LOGO_COLORS } from './palettes';

// The library calls these components as plain functions, so they can use no hook or fragment, and
// must return an element.

const MIN_LIST_WIDTH = 220;
const INSET = 14;
const HEADER_HEIGHT = 26;
const MIN_ROW_HEIGHT = 26;
const TITLE_LINE_HEIGHT = 20;
const CHIP_HEIGHT = 26;
const CAPTION_HEIGHT = 18;

const { fill, line, accent } = LOGO_COLORS;
const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96" fill="none" stroke-linecap="round">
  <rect width="96" height="96" rx="24" fill="${fill}"/>
  <path d="M36 48C50 48 46 31 58 31M36 48C50 48 46 65 58 65" stroke="${line}" stroke-width="4"/>
  <circle cx="29" cy="48" r="13" fill="${line}"/>
  <path d="M23.5 48l4 4 7-8" stroke="${fill}" stroke-width="3.4"/>
  <circle cx="67" cy="31" r="10" fill="${accent}"/>
  <circle cx="67" cy="65" r="8.2" stroke="${line}" stroke-width="3.6"/>
</svg>`;

const ROW_STYLE = { width: 'match_parent', flexDirection: 'row', alignItems: 'center', flexGap: 8 };
const OPEN_APP_PROPS = { clickAction: 'OPEN_APP', accessibilityLabel: 'Open Thenly' };

// A widget is drawn into a bitmap, so its labels are all that a screen reader has.
function getOpenTaskProps({ title, chip, url }) {
  return {
    clickAction: 'OPEN_URI',
    clickActionData: { uri: url },
    accessibilityLabel: chip ? `${title}, due ${chip.label}` : title,
  };
}

function Label({ text, maxLines = 1, ...style }) {
  return <TextWidget text={text} maxLines={maxLines} truncate="END" style={style} />;
}

function Caption({ text, maxLines, palette }) {
  return <Label text={text} maxLines={maxLines} fontSize={12} color={palette.textMuted} />;
}

function Count({ text, fontSize, palette }) {
  return <Label text={text} fontSize={fontSize} fontWeight="700" color={palette.primary} />;
}

function Chip({ chip, palette }) {
  const colors = palette.chips[chip.urgency];
  return (
    <Label
      text={chip.label}
      fontSize={12}
      fontWeight="700"
      color={colors.content}
      backgroundColor={colors.fill}
      borderRadius={radii.input}
      paddingHorizontal={9}
      paddingVertical={3}
    />
  );
}

function Header({ title, trailing }) {
  return (
    <FlexWidget style={ROW_STYLE}>
      <SvgWidget svg={LOGO_SVG} style={{ width: 22, height: 22 }} />
      <FlexWidget style={{ flex: 1 }}>{title}</FlexWidget>
      {trailing}
    </FlexWidget>
  );
}

function Message({ message, palette, ...alignment }) {
  return (
    <FlexWidget style={{ flex: 1, width: 'match_parent', ...alignment }}>
      <Label
        text={message.title}
        maxLines={2}
        fontSize={15}
        fontWeight="700"
        color={palette.text}
      />
      <Caption text={message.caption} maxLines={2} palette={palette} />
    </FlexWidget>
  );
}

function Row({ row, height, palette }) {
  return (
    <FlexWidget style={{ ...ROW_STYLE, height }} {...getOpenTaskProps(row)}>
      <FlexWidget style={{ width: 9, height: 9, borderRadius: 5, backgroundColor: row.color }} />
      <FlexWidget style={{ flex: 1 }}>
        <Label text={row.title} fontSize={14} fontWeight="600" color={palette.text} />
      </FlexWidget>
      {row.chip && <Chip chip={row.chip} palette={palette} />}
    </FlexWidget>
  );
}

function Surface({ palette, children, ...clickProps }) {
  const style = {
    width: 'match_parent',
    height: 'match_parent',
    padding: INSET,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
  };
  return (
    <FlexWidget style={style} {...clickProps}>
      {children}
    </FlexWidget>
  );
}

function FirstTask({ content, palette, bodyHeight, fontScale }) {
  const { rows, countLabel, staleLabel, message } = content;
  const [row] = rows;
  const footerHeight = (row?.chip ? CHIP_HEIGHT : 0) + (staleLabel ? CAPTION_HEIGHT : 0);
  const lineCount = Math.floor((bodyHeight / fontScale - footerHeight) / TITLE_LINE_HEIGHT);
  return (
    <Surface palette={palette} {...(row ? getOpenTaskProps(row) : OPEN_APP_PROPS)}>
      <Header
        trailing={countLabel && <Count text={countLabel} fontSize={20} palette={palette} />}
      />
      {row ? (
        <FlexWidget style={{ flex: 1, justifyContent: 'flex-end', flexGap: 4 }}>
          <Label
            text={row.title}
            maxLines={Math.max(1, lineCount)}
            fontSize={15}
            fontWeight="700"
            color={palette.text}
          />
          {row.chip && <Chip chip={row.chip} palette={palette} />}
        </FlexWidget>
      ) : (
        <Message message={message} palette={palette} justifyContent="flex-end" />
      )}
      {staleLabel && <Caption text={staleLabel} palette={palette} />}
    </Surface>
  );
}

function TaskList({ content, palette, bodyHeight, fontScale }) {
  const { heading, rows, countLabel, staleLabel, message } = content;
  const fittingRowCount = Math.floor(bodyHeight / (MIN_ROW_HEIGHT * fontScale));
  const rowCount = Math.max(1, Math.min(fittingRowCount, MAX_WIDGET_TASK_COUNT));
  const rowHeight = Math.floor(Math.min(bodyHeight / rowCount, sizes.touchTarget * fontScale));
  const count = countLabel && <Count text={countLabel} fontSize={15} palette={palette} />;
  return (
    <Surface palette={palette} {...OPEN_APP_PROPS}>
      <Header
        title={<Label text={heading} fontSize={15} fontWeight="700" color={palette.text} />}
        trailing={staleLabel ? <Caption text={staleLabel} palette={palette} /> : count}
      />
      {message ? (
        <Message message={message} palette={palette} justifyContent="center" alignItems="center" />
      ) : (
        <FlexWidget style={{ width: 'match_parent', marginTop: 4 }}>
          {rows.slice(0, rowCount).map((row) => (
            <Row key={row.url} row={row} height={rowHeight} palette={palette} />
          ))}
        </FlexWidget>
      )}
    </Surface>
  );
}

/** `width` and `height` are the size that the user gave the widget, in dp. */
export function AndroidWidget({ content, palette, width, height }) {
  const Layout = width < MIN_LIST_WIDTH ? FirstTask : TaskList;
  const fontScale = PixelRatio.getFontScale();
  const bodyHeight = height - 2 * INSET - HEADER_HEIGHT * fontScale;
  return (
    <Layout content={content} palette={palette} bodyHeight={bodyHeight} fontScale={fontScale} />
  );
}
