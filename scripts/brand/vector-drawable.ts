import { DOMParser, type Element } from '@xmldom/xmldom';
import { MARK_SVG, MARK_VIEWBOX_SIZE } from './images';

function convertPath(path: Element, color: string): string {
  return `<path
            android:pathData="${path.getAttribute('d')}"
            android:strokeColor="${color}"
            android:strokeLineJoin="round"
            android:strokeWidth="${path.getAttribute('stroke-width')}" />`;
}

/** A vector drawable has no circle element, so a circle becomes two arcs. */
function convertCircle(circle: Element, color: string): string {
  const radius = Number(circle.getAttribute('r'));
  const left = Number(circle.getAttribute('cx')) - radius;
  const arc = `a${radius},${radius} 0 1,0`;
  return `<path
            android:fillColor="${color}"
            android:pathData="M${left},${circle.getAttribute('cy')} ${arc} ${2 * radius},0 ${arc} ${-2 * radius},0Z" />`;
}

/** Returns an Android drawable of `canvasSizeDp` with the mark at its centre. */
export function createMarkDrawable(
  canvasSizeDp: number,
  markSizeDp: number,
  color: string,
): string {
  const svg = new DOMParser().parseFromString(MARK_SVG, 'image/svg+xml');
  const paths = [
    ...Array.from(svg.getElementsByTagName('path'), path =>
      convertPath(path, color),
    ),
    ...Array.from(svg.getElementsByTagName('circle'), circle =>
      convertCircle(circle, color),
    ),
  ];
  const scale = markSizeDp / MARK_VIEWBOX_SIZE;
  const offset = (canvasSizeDp - markSizeDp) / 2;
  return `<!-- Generated from assets/brand/mark.svg by npm run draw:brand. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${canvasSizeDp}dp"
    android:height="${canvasSizeDp}dp"
    android:viewportWidth="${canvasSizeDp}"
    android:viewportHeight="${canvasSizeDp}">
    <group
        android:scaleX="${scale}"
        android:scaleY="${scale}"
        android:translateX="${offset}"
        android:translateY="${offset}">
        ${paths.join('\n        ')}
    </group>
</vector>
`;
}
