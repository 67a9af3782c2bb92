export const colors = {
  page: '#F9FAFB',
  surface: '#FFFFFF',
  fill: '#F3F4F6',
  hairline: '#E5E7EB',
  outline: '#8B93A1',
  text: '#1C1C1E',
  secondary: '#6B7280',
  secondaryOnTint: '#4B5563',
  accent: '#2563EB',
  accentPressed: '#1D4ED8',
  accentTint: '#EFF6FF',
  good: '#065F46',
  warning: '#92400E',
  error: '#B91C1C',
  errorPressed: '#991B1B',
  bar: '#1F2937',
  onDark: '#FFFFFF',
  secondaryOnDark: '#D1D5DB',
  scrim: 'rgba(17, 24, 39, 0.55)',
};

/** Text on a tint, each pair at 4.5:1 or better. */
export const tones = {
  neutral: { text: colors.secondaryOnTint, tint: colors.fill },
  accent: { text: colors.accentPressed, tint: '#DBEAFE' },
  info: { text: colors.accentPressed, tint: colors.accentTint },
  good: { text: colors.good, tint: '#D1FAE5' },
  warning: { text: colors.warning, tint: '#FEF3C7' },
  error: { text: colors.error, tint: '#FEE2E2' },
};

export const categoryLooks = {
  vitamins: { icon: 'sunny', text: '#B45309', tint: '#FEF3C7' },
  medicines: { icon: 'medkit', text: '#1D4ED8', tint: '#DBEAFE' },
  protein: { icon: 'barbell', text: '#6D28D9', tint: '#EDE9FE' },
  ayurveda: { icon: 'leaf', text: '#047857', tint: '#D1FAE5' },
  skincare: { icon: 'water', text: '#BE185D', tint: '#FCE7F3' },
  minerals: { icon: 'diamond', text: '#0E7490', tint: '#CFFAFE' },
  fitness: { icon: 'fitness', text: '#C2410C', tint: '#FFEDD5' },
};

export const storeTypeTones = {
  marketplace: categoryLooks.fitness,
  pharmacy: categoryLooks.minerals,
  quick: categoryLooks.protein,
  health: categoryLooks.skincare,
};
