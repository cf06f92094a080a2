const ON_EVERY_GROUND = {
  accent: '#ffec80',
  onAccent: '#17305e',
  onHeader: '#ffffff',
  onHeaderSoft: '#dbe5fa',
  glass: 'rgba(12, 26, 58, 0.55)',
  glassEdge: 'rgba(255, 255, 255, 0.3)',
  scrim: 'rgba(8, 17, 38, 0.55)',
  photoShade: ['rgba(9, 20, 46, 0)', 'rgba(9, 20, 46, 0.72)', 'rgba(9, 20, 46, 0.92)'],
  // Scanners need a QR code dark on light, in either theme.
  paper: '#ffffff',
  ink: '#0d1628',
};

const light = {
  colors: {
    ...ON_EVERY_GROUND,
    header: '#1e3e7b',
    headerSoft: '#31579f',
    ground: '#f7f2e8',
    card: '#ffffff',
    well: '#f1ebdd',
    line: '#dde2ec',
    fieldLine: '#8590ab',
    text: '#17305e',
    textSoft: '#515b78',
    label: '#7a5a1c',
    primary: '#1e3e7b',
    onPrimary: '#ffffff',
    danger: '#b02a2a',
    onDanger: '#ffffff',
    onMarker: '#ffffff',
  },
  tones: {
    neutral: { fill: '#ece7da', text: '#454f6b' },
    info: { fill: '#e2eafa', text: '#1e3e7b' },
    success: { fill: '#dcf3e0', text: '#1a6240' },
    warning: { fill: '#fff1bf', text: '#714a00' },
    danger: { fill: '#fde7e4', text: '#a12424' },
    accent: { fill: '#ffec80', text: '#17305e' },
  },
  stopColors: {
    start: '#1f7048',
    stop: '#31579f',
    hotel: '#6b3fa0',
    meal: '#a8490f',
    poi: '#0d6e7c',
    finish: '#a8233d',
  },
  dayColors: ['#1f56c4', '#c2361c', '#13774a', '#8636b0', '#9a5b00', '#0a7186', '#b8246f'],
  shadow: {
    card: { boxShadow: '0 6px 18px rgba(16, 41, 85, 0.08)' },
    floating: { boxShadow: '0 10px 26px rgba(16, 41, 85, 0.22)' },
  },
};

const dark = {
  colors: {
    ...ON_EVERY_GROUND,
    header: '#14264a',
    headerSoft: '#1e3e7b',
    ground: '#0d1628',
    card: '#17233c',
    well: '#22304f',
    line: '#2c3b5c',
    fieldLine: '#6b7ba1',
    text: '#eef2fa',
    textSoft: '#b3bed6',
    label: '#e3c987',
    primary: '#a9c3f5',
    onPrimary: '#0d1c3b',
    danger: '#ff9d94',
    onDanger: '#3a0b0b',
    onMarker: '#0d1628',
  },
  tones: {
    neutral: { fill: '#27344f', text: '#cbd4e8' },
    info: { fill: '#1f3562', text: '#cddcfb' },
    success: { fill: '#153d2c', text: '#a5e6c0' },
    warning: { fill: '#43360f', text: '#ffe08a' },
    danger: { fill: '#4a1f24', text: '#ffbdb6' },
    accent: { fill: '#ffec80', text: '#17305e' },
  },
  stopColors: {
    start: '#72d6a0',
    stop: '#9bb9f5',
    hotel: '#c7a6f2',
    meal: '#f5ab70',
    poi: '#6fd3e0',
    finish: '#f79aac',
  },
  dayColors: ['#7fb0ff', '#ff927a', '#62d39a', '#cf9bf5', '#f2bd57', '#5fd0e6', '#f78fc2'],
  shadow: {
    card: { boxShadow: '0 6px 18px rgba(0, 0, 0, 0.25)' },
    floating: { boxShadow: '0 10px 26px rgba(0, 0, 0, 0.5)' },
  },
};

export const PALETTES = { light, dark };
