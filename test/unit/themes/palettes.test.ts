import {
  darkTheme,
  lightTheme,
  staleDarkTheme,
  staleLightTheme,
} from '../../../src/themes/palettes';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = [
  'page',
  'card',
  'summary',
  'tile',
  'field',
  'dialog',
  'sheet',
  'tabBar',
];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255);
}

function blendOver(translucentColor, backgroundColor) {
  const foreground = parseChannels(translucentColor);
  const alpha = foreground[3];
  return parseChannels(backgroundColor).map(
    (channel, index) => foreground[index] * alpha + channel * (1 - alpha),
  );
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, backgroundChannels) {
  const ratio =
    (getLuminance(parseChannels(textColor)) + 0.05) /
    (getLuminance(backgroundChannels) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(
  Object.entries({ darkTheme, lightTheme, staleDarkTheme, staleLightTheme }),
)('%s', (_name, { colors, status }) => {
  test.each(SURFACES)('text is legible on %s', surface => {
    const lowContrastKeys = [
      'text',
      'textSecondary',
      'accentText',
      'dangerText',
      'placeholder',
    ].filter(
      key =>
        getContrast(colors[key], parseChannels(colors[surface])) <
        MIN_TEXT_CONTRAST,
    );

    expect(lowContrastKeys).toEqual([]);
  });

  test.each(SURFACES)('badges are legible on %s', surface => {
    const lowContrastTones = Object.entries(status).filter(
      ([, { text, tint }]) =>
        getContrast(text, blendOver(tint, colors[surface])) < MIN_TEXT_CONTRAST,
    );

    expect(lowContrastTones).toEqual([]);
  });
});

test('stale content is never green', () => {
  expect(staleDarkTheme.status.ok).toEqual(darkTheme.status.unknown);
  expect(staleLightTheme.status.ok).toEqual(lightTheme.status.unknown);
});
