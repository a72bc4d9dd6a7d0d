import type { LegalLink } from './document';

export const REFERENCES = {
  energy: { label: 'Mifflin, St Jeor et al., 1990', url: 'https://pubmed.ncbi.nlm.nih.gov/2305711/' },
  limits: { label: 'AHA/ACC/TOS, 2013', url: 'https://pubmed.ncbi.nlm.nih.gov/24222017/' },
  foods: { label: 'USDA FoodData Central', url: 'https://fdc.nal.usda.gov/' },
  pregnancy: { label: 'FDA, EPA', url: 'https://www.fda.gov/food/consumers/advice-about-eating-fish' },
  exercises: { label: 'free-exercise-db', url: 'https://github.com/yuhonas/free-exercise-db' },
} satisfies Record<string, LegalLink>;
