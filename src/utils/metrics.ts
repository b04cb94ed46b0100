export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 10};

export const radii = {
  tile: 10,
  inset: 16,
  header: 20,
  card: 25,
  tabBar: 44,
  pill: 999,
};

export const sizes = {
  touchTarget: 44,
  header: 60,
  headerEdge: 4,
  tabBar: 76,
  sheetHandle: 19,
  drawer: 260,
  listPane: 340,
  form: 480,
  content: 720,
};

/** The window widths from which two and three panes are shown. */
export const breakpoints = {twoPanes: 700, threePanes: 1101};

export const shadows = {
  tabBar: '0 -4px 14px rgba(0, 0, 0, 0.22)',
  floating: '0 6px 24px rgba(0, 0, 0, 0.22)',
};
