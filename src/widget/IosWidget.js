import {
  Capsule,
  Circle,
  HStack,
  Image,
  Link,
  RoundedRectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  background,
  containerBackground,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  multilineTextAlignment,
  offset,
  padding,
  rotationEffect,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/**
 * Babel turns this function into a string, which the widget extension evaluates with the exports of
 * @expo/ui as globals. It can use nothing else from outside: no constant, no renamed import, and no
 * syntax that needs a Babel helper, such as spread.
 * @param {{ content?: import('../domain/widgetContent').WidgetContent, palettes?: object }} props
 *   Both are absent in the system's placeholder.
 */
export function IosWidget({ content, palettes }, environment) {
  'widget';

  if (!content) return <Text modifiers={[containerBackground('clear', 'widget')]}>Thenly</Text>;

  const palette = environment.colorScheme === 'dark' ? palettes.dark : palettes.light;
  // A tinted home screen paints every shape in one colour, so a fill would hide what is on it.
  const hasFills = environment.widgetRenderingMode === 'fullColor';
  // The medium list fits five rows into 148 points, its height on the smallest phone.
  const metrics = {
    systemSmall: { inset: 14, logo: 22, title: 15, lines: 3, chip: 12, chipInset: 4 },
    systemMedium: { inset: 11, logo: 18, title: 13, lines: 1, chip: 11, chipInset: 2, row: 21 },
    systemLarge: { inset: 16, logo: 24, title: 16, lines: 2, chip: 13, chipInset: 5, row: 52 },
  }[environment.widgetFamily];

  function Label({ text, size, weight, color, lines }) {
    const modifiers = [
      font({ size, weight }),
      foregroundStyle(color),
      lineLimit(lines ?? 1),
      multilineTextAlignment('leading'),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function Logo() {
    const { fill, line, accent } = palette.logo;
    // The coordinates are those of assets/logo.svg, measured from its centre.
    const scale = metrics.logo / 96;
    const position = (color, x, y, width, height, angle) => [
      foregroundStyle(color),
      frame({ width: width * scale, height: height * scale }),
      rotationEffect(angle),
      offset({ x: x * scale, y: y * scale }),
    ];
    const size = frame({ width: metrics.logo, height: metrics.logo });
    return (
      <ZStack modifiers={[size, accessibilityHidden()]}>
        {hasFills && (
          <RoundedRectangle cornerRadius={24 * scale} modifiers={position(fill, 0, 0, 96, 96, 0)} />
        )}
        <Capsule modifiers={position(line, 0, -8, 30, 4, -38)} />
        <Capsule modifiers={position(line, 0, 8, 30, 4, 38)} />
        <Circle modifiers={position(line, -19, 0, 26, 26, 0)} />
        <Circle modifiers={position(accent, 19, -17, 20, 20, 0)} />
        <Circle modifiers={position(line, 19, 17, 20, 20, 0)} />
        <Circle modifiers={position(fill, 19, 17, 13, 13, 0)} />
        <Image
          systemName="checkmark"
          modifiers={[
            font({ size: 14 * scale, weight: 'black' }),
            foregroundStyle(fill),
            offset({ x: -19 * scale, y: 0 }),
          ]}
        />
      </ZStack>
    );
  }

  function Chip({ chip }) {
    const colors = palette.chips[chip.urgency];
    const modifiers = [
      padding({ horizontal: metrics.chipInset + 5, vertical: metrics.chipInset }),
      background(hasFills ? colors.fill : 'clear', shapes.capsule()),
      fixedSize(),
    ];
    return (
      <HStack modifiers={modifiers}>
        <Label text={chip.label} size={metrics.chip} weight="bold" color={colors.content} />
      </HStack>
    );
  }

  function Title({ text }) {
    const { title, lines } = metrics;
    return <Label text={text} size={title} weight="semibold" color={palette.text} lines={lines} />;
  }

  function Caption({ text, lines }) {
    return <Label text={text} size={12} weight="regular" color={palette.textMuted} lines={lines} />;
  }

  function Count({ size }) {
    return <Label text={content.countLabel} size={size} weight="bold" color={palette.primary} />;
  }

  function Message({ alignment }) {
    return (
      <VStack alignment={alignment} spacing={2}>
        <Label
          text={content.message.title}
          size={15}
          weight="bold"
          color={palette.text}
          lines={2}
        />
        <Caption text={content.message.caption} lines={2} />
      </VStack>
    );
  }

  function Row({ row }) {
    return (
      <Link destination={row.url}>
        <HStack spacing={8} modifiers={[frame({ height: metrics.row })]}>
          <Circle modifiers={[foregroundStyle(row.color), frame({ width: 9, height: 9 })]} />
          <Title text={row.title} />
          <Spacer minLength={0} />
          {row.chip && <Chip chip={row.chip} />}
        </HStack>
      </Link>
    );
  }

  const rootModifiers = [
    padding({ horizontal: 16, vertical: metrics.inset }),
    containerBackground(palette.surface, 'widget'),
  ];

  // A small widget is one tap target, so it shows and opens only the first task.
  if (environment.widgetFamily === 'systemSmall') {
    const row = content.rows[0];
    if (row) rootModifiers.push(widgetURL(row.url));
    return (
      <VStack alignment="leading" spacing={4} modifiers={rootModifiers}>
        <HStack>
          <Logo />
          <Spacer />
          {content.countLabel && <Count size={22} />}
        </HStack>
        <Spacer minLength={0} />
        {row ? <Title text={row.title} /> : <Message alignment="leading" />}
        {row && row.chip && <Chip chip={row.chip} />}
        {content.staleLabel && <Caption text={content.staleLabel} />}
      </VStack>
    );
  }

  return (
    <VStack spacing={0} modifiers={rootModifiers}>
      <HStack spacing={8} modifiers={[padding({ bottom: metrics.chipInset })]}>
        <Logo />
        <Label text={content.heading} size={metrics.title + 1} weight="bold" color={palette.text} />
        <Spacer />
        {content.staleLabel && <Caption text={content.staleLabel} />}
        {!content.staleLabel && content.countLabel && <Count size={metrics.title + 1} />}
      </HStack>
      {content.rows.map((row) => (
        <Row key={row.url} row={row} />
      ))}
      <Spacer minLength={0} />
      {content.message && <Message alignment="center" />}
      {content.message && <Spacer minLength={0} />}
    </VStack>
  );
}
