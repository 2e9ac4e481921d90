export type StatusTone =
  'ok' | 'warning' | 'down' | 'unknown' | 'monitorStopped' | 'info';

interface StatusColors {
  /** Dots, bars and icon discs. */
  fill: string;
  text: string;
  /** Translucent background behind `text`. */
  tint: string;
  /** Translucent border around `tint`. */
  border: string;
}

export interface Theme {
  isDark: boolean;
  colors: typeof DARK_COLORS;
  status: Record<StatusTone, StatusColors>;
}

// Hexadecimal alpha suffixes: 12% and 50%.
const TINT_ALPHA = '1F';
const BORDER_ALPHA = '80';

const SHARED_COLORS = {
  accent: '#62C268',
  // White on the accent has a contrast of only 2.2:1.
  onAccent: '#000000',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  highlight: '#FFD666',
  switchThumb: '#FFFFFF',
  dialogScrim: 'rgba(0, 0, 0, 0.7)',
  sheetScrim: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  page: '#000000',
  text: '#FFFFFF',
  textSecondary: '#B8B8B8',
  accentText: '#62C268',
  dangerText: '#FF7A7A',
  card: '#272727',
  cardBorder: '#272727',
  summary: '#1C1C1C',
  tile: '#101010',
  code: '#111111',
  dialog: '#000000',
  dialogBorder: '#6B6B6B',
  sheet: '#161616',
  field: '#222222',
  placeholder: '#C5C5C5',
  avatar: '#333333',
  disabled: '#333333',
  switchTrack: '#6B6B6B',
  tabBar: '#111111',
  tabBarEdge: '#363636',
  divider: '#444444',
  hairline: '#262626',
};

const LIGHT_COLORS: Theme['colors'] = {
  ...SHARED_COLORS,
  page: '#FFFFFF',
  text: '#000000',
  textSecondary: '#4D4D4D',
  accentText: '#226E2A',
  dangerText: '#B91F1F',
  card: '#FFFFFF',
  cardBorder: '#E0E0E0',
  summary: '#F6F6F6',
  tile: '#F6F6F6',
  code: '#EDEDED',
  dialog: '#FFFFFF',
  dialogBorder: '#FFFFFF',
  sheet: '#FFFFFF',
  field: '#F1F1F1',
  placeholder: '#666666',
  avatar: '#E6E6E6',
  disabled: '#E6E6E6',
  switchTrack: '#8B8B8B',
  tabBar: '#F5F5F5',
  tabBarEdge: '#C6C6C6',
  divider: '#E0E0E0',
  hairline: '#E8E8E8',
};

const INFO_HUES = { fill: '#6CB6FF', dark: '#6CB6FF', light: '#1A5FB4' };

const STATUS_HUES = {
  ok: { fill: '#62C268', dark: '#62C268', light: '#226E2A' },
  warning: { fill: '#FFA500', dark: '#FFA500', light: '#8A5200' },
  down: { fill: '#FF4444', dark: '#FF7A7A', light: '#B91F1F' },
  unknown: { fill: '#8B8B8B', dark: '#ADADAD', light: '#5F5F5F' },
  monitorStopped: INFO_HUES,
  info: INFO_HUES,
};

function mapTones(
  getColors: (tone: StatusTone) => StatusColors,
): Theme['status'] {
  return {
    ok: getColors('ok'),
    warning: getColors('warning'),
    down: getColors('down'),
    unknown: getColors('unknown'),
    monitorStopped: getColors('monitorStopped'),
    info: getColors('info'),
  };
}

function createTheme(scheme: 'dark' | 'light', colors: Theme['colors']): Theme {
  return {
    isDark: scheme === 'dark',
    colors,
    status: mapTones(tone => {
      const hues = STATUS_HUES[tone];
      return {
        fill: hues.fill,
        text: hues[scheme],
        tint: hues.fill + TINT_ALPHA,
        border: hues.fill + BORDER_ALPHA,
      };
    }),
  };
}

/** Dims by color, because opacity would take text below a contrast of 4.5:1. */
function createStaleTheme(theme: Theme): Theme {
  return {
    ...theme,
    colors: {
      ...theme.colors,
      text: theme.status.unknown.text,
      textSecondary: theme.status.unknown.text,
    },
    status: mapTones(() => theme.status.unknown),
  };
}

export const darkTheme = createTheme('dark', DARK_COLORS);
export const lightTheme = createTheme('light', LIGHT_COLORS);
export const staleDarkTheme = createStaleTheme(darkTheme);
export const staleLightTheme = createStaleTheme(lightTheme);
