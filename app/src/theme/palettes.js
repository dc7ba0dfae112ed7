const shared = {
  button: '#276897',
  onButton: '#ffffff',
  dangerButton: '#b91c1c',
  star: '#d97706',
  guide: '#14b8a6',
  paper: '#ffffff',
  scrim: 'rgba(2, 6, 23, 0.58)',
  glass: 'rgba(255, 255, 255, 0.2)',
  chips: {
    good: { fill: '#dcfce7', text: '#166534' },
    waiting: { fill: '#fef3c7', text: '#92400e' },
    bad: { fill: '#fee2e2', text: '#b91c1c' },
    info: { fill: '#eaf4ff', text: '#0c447c' },
    avatar: { fill: '#ccfbf1', text: '#0f766e' },
  },
};

const light = {
  ...shared,
  dark: false,
  page: '#f1f5f9',
  surface: '#ffffff',
  text: '#0f172a',
  muted: '#5b6b80',
  hairline: '#e5e7eb',
  fieldEdge: '#8492a6',
  accent: '#0f766e',
  accentFill: '#ccfbf1',
  disc: '#eaf4ff',
  discEdge: '#c7dff6',
  link: '#9a640f',
  good: '#166534',
  waiting: '#92400e',
  bad: '#b91c1c',
  backdrop: 'rgba(15, 23, 42, 0.4)',
  shadow: '0 2px 12px rgba(15, 23, 42, 0.1)',
};

const dark = {
  ...shared,
  dark: true,
  page: '#0f172a',
  surface: '#111827',
  text: '#f8fafc',
  muted: '#cbd5e1',
  hairline: '#334155',
  fieldEdge: '#64748b',
  accent: '#5eead4',
  accentFill: '#134e4a',
  disc: '#183a5c',
  discEdge: '#36597d',
  link: '#fac775',
  good: '#86efac',
  waiting: '#fcd34d',
  bad: '#fca5a5',
  backdrop: 'rgba(2, 6, 23, 0.7)',
  shadow: '0 2px 12px rgba(0, 0, 0, 0.4)',
};

/** Sign-in and the camera are navy with a teal button, whatever the system's theme. */
const navy = { ...dark, button: '#14b8a6', onButton: '#042f2e', link: '#5eead4' };

export const palettes = { light, dark, navy };
