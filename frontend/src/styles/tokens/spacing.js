export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radius = {
  badge: 8,
  field: 12,
  button: 14,
  card: 16,
  sheet: 24,
  pill: 999,
};

export const sizes = {
  screenMargin: 16,
  touchTarget: 44,
  headerHeight: 60,
  coverHeight: 148,
  floatingButton: 58,
  rowIcon: 40,
  maxScreenWidth: 840,
  maxSheetWidth: 560,
  maxColumnWidth: 420,
};
