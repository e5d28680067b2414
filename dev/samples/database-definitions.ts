import type { PropertyType } from '@/types/database';

export type SampleDatabase = {
  name: string;
  icon: string;
  entryCount: number;
  /** Each title combines one item of every list. */
  titleParts: string[][];
  /** The name, the type, and the comma-separated options, sample texts or number range. */
  properties: [string, PropertyType, string?][];
};

const splitList = (text: string) => text.split(', ');

export const SAMPLE_DATABASES: SampleDatabase[] = [
  {
    name: 'Expenses',
    icon: '🧾',
    entryCount: 380,
    titleParts: [
      splitList(
        'Groceries, Lunch, Coffee, Dinner, Train ticket, Fuel, Books, Gift, Pharmacy, Cinema, Parking, Flowers, Breakfast, Supplies',
      ),
      splitList(
        'downtown, at the station, with Sam, for the weekend, on Main Street, after work, at the market, in Portland, for the office, with family',
      ),
    ],
    properties: [
      ['Amount', 'number', '2.5, 180'],
      ['Status', 'status', 'Planned, Due, Paid'],
      ['Date', 'date'],
      ['Category', 'tags', 'Home, Food, Transport, Leisure, Health, Work'],
      ['Method', 'text', 'Debit card, Credit card, Cash, Bank transfer'],
      ['Deductible', 'checkbox'],
      ['Receipt', 'url'],
      ['Items', 'number', '1, 9'],
    ],
  },
  {
    name: 'Reading list',
    icon: '📚',
    entryCount: 50,
    titleParts: [
      splitList('A History of, The Art of, Notes on, A Year of, The Science of'),
      splitList('Sleep, Bread, Maps, Saving, Gardens, Rivers, Habits, Sailing'),
    ],
    properties: [
      ['Status', 'status', 'To read, Reading, Finished'],
      ['Genre', 'tags', 'Essays, History, Science, Travel'],
      ['Pages', 'number', '120, 640'],
    ],
  },
  {
    name: 'Recipes',
    icon: '🍳',
    entryCount: 40,
    titleParts: [
      splitList('Lemon, Mushroom, Tomato, Pumpkin, Spinach, Garlic'),
      splitList('risotto, soup, pasta, tart, curry, salad'),
    ],
    properties: [
      ['Minutes', 'number', '10, 90'],
      ['Tags', 'tags', 'Quick, Vegetarian, Guests, Freezes well'],
      ['Tried', 'checkbox'],
    ],
  },
  {
    name: 'Subscriptions',
    icon: '🔁',
    entryCount: 12,
    titleParts: [
      splitList('Music, News, Gym, Cloud storage, Video, Phone'),
      splitList('plan, family plan, trial'),
    ],
    properties: [
      ['Monthly cost', 'number', '2.99, 45'],
      ['Status', 'status', 'Cancelled, Trial, Active'],
      ['Renewed', 'date'],
    ],
  },
  {
    name: 'Travel ideas',
    icon: '✈️',
    entryCount: 18,
    titleParts: [
      splitList('A weekend in, Spring in, Hiking near, By train to'),
      splitList('Lisbon, Kyoto, Oaxaca, Montréal, Zürich, Palermo'),
    ],
    properties: [
      ['Status', 'status', 'Idea, Planning, Booked'],
      ['Budget', 'number', '400, 4000'],
      ['Guide', 'url'],
    ],
  },
];
