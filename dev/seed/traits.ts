import type { PublishTrialInput } from '@plotside/core';

export type SeedTrait = PublishTrialInput['traits'][number];

const LODGING: SeedTrait = {
  id: 'lodging',
  name: 'Lodging',
  type: 'categorical',
  categories: ['1', '2', '3', '4', '5', '6', '7', '8', '9'],
  description: '1 is fully upright, 5 is leaning at 45°, 9 is flat.',
};

const GROUND_COVER: SeedTrait = {
  id: 'ground-cover',
  name: 'Ground cover',
  type: 'numeric',
  unit: '%',
  expectedMin: 0,
  expectedMax: 100,
  description: 'Soil hidden by green leaf, seen from above.',
};

export const WHEAT_TRAITS: SeedTrait[] = [
  {
    id: 'height',
    name: 'Height',
    type: 'numeric',
    unit: 'cm',
    expectedMin: 0,
    expectedMax: 100,
    description: 'From the soil to the tip of the ear, without awns.',
  },
  LODGING,
  {
    id: 'yellow-rust',
    name: 'Yellow rust',
    type: 'numeric',
    expectedMin: 0,
    expectedMax: 9,
    description: '0 is clean, 9 is the top three leaves fully infected.',
  },
  {
    id: 'ear-length',
    name: 'Ear length',
    type: 'numeric',
    unit: 'mm',
    expectedMin: 50,
    expectedMax: 140,
    subsampleCount: 5,
    description: 'Five main-stem ears from the middle of the plot.',
  },
  {
    id: 'heading-date',
    name: 'Heading date',
    type: 'date',
    description: 'The day when half of the ears have fully emerged.',
  },
  {
    id: 'off-types',
    name: 'Off-types',
    type: 'text',
    description: 'Describe any plants that differ from the variety.',
  },
];

export const BARLEY_TRAITS: SeedTrait[] = [
  {
    id: 'net-blotch',
    name: 'Net blotch',
    type: 'numeric',
    expectedMin: 0,
    expectedMax: 9,
    description: '0 is clean, 9 is no green leaf left.',
  },
  {
    id: 'growth-habit',
    name: 'Growth habit',
    type: 'categorical',
    categories: ['Erect', 'Semi-erect', 'Intermediate', 'Semi-prostrate', 'Prostrate'],
    description: 'The angle of the outer tillers.',
  },
  LODGING,
  {
    id: 'awn-emergence',
    name: 'Awn emergence',
    type: 'date',
    description: 'The day when awns show on half of the main stems.',
  },
];

export const BEAN_TRAITS: SeedTrait[] = [
  {
    id: 'plant-count',
    name: 'Plant count',
    type: 'numeric',
    unit: 'per m²',
    expectedMin: 15,
    expectedMax: 60,
    subsampleCount: 3,
    description: 'Three quadrats along the plot, away from its ends.',
  },
  {
    id: 'chocolate-spot',
    name: 'Chocolate spot',
    type: 'categorical',
    categories: ['None', 'Trace', 'Moderate', 'Severe'],
    description: 'Lesions in the middle third of the canopy.',
  },
  GROUND_COVER,
];

export const COVER_CROP_TRAITS: SeedTrait[] = [
  GROUND_COVER,
  {
    id: 'fresh-biomass',
    name: 'Fresh biomass',
    type: 'numeric',
    unit: 'kg/m²',
    expectedMin: 0.2,
    expectedMax: 4.5,
    description: 'One square metre, cut at the soil and weighed in the field.',
  },
  {
    id: 'soil-temperature',
    name: 'Soil temperature',
    type: 'numeric',
    unit: '°C',
    expectedMin: -5,
    expectedMax: 25,
    description: 'At a depth of 10 cm.',
  },
];
