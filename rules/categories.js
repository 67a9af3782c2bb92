const NAMES = ['Vitamins', 'Medicines', 'Protein', 'Ayurveda', 'Skincare', 'Minerals', 'Fitness'];

export const CATEGORIES = NAMES.map((name, index) => ({
  id: name.toLowerCase(),
  name,
  sortOrder: index + 1,
}));

export const CATEGORY_IDS = CATEGORIES.map((category) => category.id);
