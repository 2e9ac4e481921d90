import { readFileSync } from 'node:fs';
import { DOMParser } from '@xmldom/xmldom';
import { createMarkElement, type Drawing, type Label } from './images';

const WIDTH = 300;
const HEIGHT = 150;
const CONTENT_LEFT = 27;
const FIGURE_WIDTH = 87;

// The same illustrations as the iOS gallery's, whose string catalog supplies the translations.
const PREVIEW_CARDS = {
  fleet: { title: 'Fleet', detail: 'Head office', okCount: '38' },
  place: { title: 'Head office', detail: 'Gateway is down', okCount: '9' },
};

function translateText(key: string, language: string): string {
  const catalog = JSON.parse(
    readFileSync('ios/LanwardWidgets/Localizable.xcstrings', 'utf8'),
  );
  return language === catalog.sourceLanguage
    ? key
    : catalog.strings[key].localizations[language].stringUnit.value;
}

function readWidgetColor(name: string, isDark: boolean): string {
  const path = `android/app/src/main/res/${isDark ? 'values-night' : 'values'}/colors.xml`;
  const document = new DOMParser().parseFromString(
    readFileSync(path, 'utf8'),
    'text/xml',
  );
  const color = Array.from(document.getElementsByTagName('color')).find(
    element => element.getAttribute('name') === `widget_${name}`,
  )?.textContent;
  if (!color) {
    throw new Error(`${path} does not define widget_${name}`);
  }
  return color;
}

/** Returns the picture that Android's widget picker shows. */
export function createWidgetPreview(
  widget: keyof typeof PREVIEW_CARDS,
  language: string,
  isDark: boolean,
): Drawing {
  const card = PREVIEW_CARDS[widget];
  const getText = (key: string) => translateText(key, language);
  const getColor = (name: string) => readWidgetColor(name, isDark);
  const caption = {
    weight: 'Regular',
    size: 12,
    color: getColor('text_secondary'),
    x: CONTENT_LEFT,
  } as const;

  const figures = [
    { value: '2', label: 'Down', tone: 'down' },
    { value: '1', label: 'Warning', tone: 'warning' },
    { value: card.okCount, label: 'OK', tone: 'ok' },
  ];
  const figureLabels = figures.flatMap((figure, index): Label[] => {
    const column = {
      x: CONTENT_LEFT + FIGURE_WIDTH * (index + 0.5),
      isCentered: true,
    };
    return [
      {
        ...column,
        text: figure.value,
        y: 80,
        size: 22,
        weight: 'Medium',
        color: getColor(`text_${figure.tone}`),
      },
      { ...caption, ...column, text: getText(figure.label), y: 105 },
    ];
  });
  const dividers = [1, 2].map(
    index =>
      `<rect x="${CONTENT_LEFT + FIGURE_WIDTH * index}" y="83" width="1" height="28" fill="${getColor('divider')}"/>`,
  );

  return {
    width: WIDTH,
    height: HEIGHT,
    svgElements: [
      `<rect width="${WIDTH}" height="${HEIGHT}" rx="16" fill="${getColor('card')}"/>`,
      `<rect x="12" y="12" width="5" height="${HEIGHT - 24}" rx="2.5" fill="${readWidgetColor('bar_down', false)}"/>`,
      createMarkElement(WIDTH - 28, 12, 16, caption.color),
      ...dividers,
    ],
    labels: [
      {
        ...caption,
        text: getText(card.title),
        y: 15,
        size: 13,
        weight: 'Medium',
        color: getColor('text_primary'),
      },
      {
        ...caption,
        text: getText('2 down'),
        y: 34,
        size: 16,
        weight: 'Bold',
        color: getColor('text_down'),
      },
      { ...caption, text: getText(card.detail), y: 55 },
      ...figureLabels,
      { ...caption, text: getText('Updated 09:41'), y: 127, size: 11 },
    ],
  };
}
