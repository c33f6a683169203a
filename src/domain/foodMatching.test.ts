import * as fc from 'fast-check';

import { FOODS } from './atlas';
import { matchFoods } from './foodMatching';

const PROPERTY_OPTIONS = { seed: 140, numRuns: 100 };

const foodArbitrary = fc.constantFrom(...FOODS);
const phraseArbitrary = fc.constantFrom(...FOODS.flatMap((food) => [food.name, ...food.aliases]));

function matchFoodIds(dishName: string): string[] {
  return matchFoods(dishName, FOODS).map((food) => food.id);
}

describe('matchFoods', () => {
  it.each([
    ['eggplant', ['eggplant']],
    ['egg plant', ['eggplant']],
    ['pineapple', ['pineapple']],
    ['buckwheat', ['buckwheat']],
    ['almond butter', ['almond']],
    ['butter beans', ['lima-bean']],
    ['sweet potato', ['sweet-potato']],
    ['cherry tomatoes', ['tomato']],
    ['cream cheese', ['cream-cheese']],
    ['sesame oil', ['sesame-oil']],
  ])('matches whole words, longest phrase first: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['tomato beef', ['tomato', 'beef']],
    ['beef tomato', ['beef', 'tomato']],
    ['egg on toast with more egg', ['egg', 'wheat']],
  ])('returns foods once, in order of appearance: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['courgette', ['zucchini']],
    ['oatmeal', ['oat']],
    ['tahini toast', ['sesame', 'wheat']],
    ['ragi', ['finger-millet']],
    ['kumara and silverbeet', ['sweet-potato', 'swiss-chard']],
    ['ikan bilis congee', ['anchovy', 'rice']],
    ["mac 'n' cheese", ['wheat', 'cheese']],
  ])('resolves aliases: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['SWEET-POTATOES & PEAS!', ['sweet-potato', 'pea']],
    ['Gruyère soufflé', ['cheese']],
    ['blueberries+peaches/mangoes', ['blueberry', 'peach', 'mango']],
    ["goat's milk", ['goat-milk']],
    ['goat’s milk', ['goat-milk']],
    ['🍌banana🥑avocado', ['banana', 'avocado']],
    ['南瓜 pumpkin', ['pumpkin']],
  ])('ignores case, accents, plurals and punctuation: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['brocolli', ['broccoli']],
    ['mozarella', ['cheese']],
    ['spinnich', ['spinach']],
    ['cucmuber', ['cucumber']],
    ['strawbrry', ['strawberry']],
    ['pumpkhin', ['pumpkin']],
  ])('tolerates a misspelling: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['pancake batter', []],
    ['pear', ['pear']],
    ['thicken', []],
    ['shallow fried', []],
    ['cooked till soft', []],
  ])('does not read a similar word as a food: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each(['hazelnat', 'pistachyo'])('does not guess a high-allergen food: %s', (dishName) => {
    expect(matchFoodIds(dishName)).toEqual([]);
  });

  it.each([
    ['almond, butter', ['almond', 'butter']],
    ['oats and milk', ['oat', 'cow-milk']],
    ['oats + milk', ['oat', 'cow-milk']],
    ['chickpeas with pasta', ['chickpea', 'wheat']],
    ['cauliflower / rice', ['cauliflower', 'rice']],
  ])('ends a phrase at a separator: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['egg-free pancakes', []],
    ['pasta without cheese', ['wheat']],
    ['pasta without grated cheese', ['wheat']],
    ['eggless omelette', []],
    ['no egg banana pancakes', ['banana']],
    ['pasta without cheese or egg', ['wheat']],
    ['dal without onion and garlic', ['lentil']],
    ['oats w/o milk', ['oat']],
    ['egg, dairy & nut-free apple muffins', ['apple']],
    ['tofu instead of chicken', ['tofu']],
    ['milk alternative', []],
  ])('excludes a negated food: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['no-bake oat bars', ['oat']],
    ['no sugar, apple and oat muffin', ['apple', 'oat']],
    ['salmon and egg-free mayo', ['salmon']],
    ['salmon (no skin) and peas', ['salmon', 'pea']],
    ['free-range eggs', ['egg']],
    ['lactose-free milk', ['cow-milk']],
  ])('limits a negation to its own list: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['dairy-free yogurt', []],
    ['vegan cheese', []],
    ['gluten-free pasta', []],
    ['plant-based milk', []],
    ['soya strawberry yoghurt', ['soybean', 'strawberry']],
    ['vegan mac and cheese', ['wheat']],
    ['cheese and corn muffins (dairy free)', ['corn']],
    ['almond flour banana bread', ['almond', 'banana']],
  ])('applies a diet label to the dish: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['egg with vegan cheese', ['egg']],
    ['vegan pancakes with yogurt', ['yogurt']],
  ])('limits a diet label to its clause: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['oat milk', ['oat']],
    ['rye bread', ['rye']],
    ['chickpea pasta', ['chickpea']],
    ['cauliflower rice', ['cauliflower']],
    ['coconut yogurt', ['coconut']],
    ['coconut milk yoghurt', ['coconut']],
    ['rice noodles', ['rice']],
    ['red lentil penne pasta', ['lentil']],
    ['salmon steak', ['salmon']],
    ['pork mince', ['pork']],
    ['ragi roti', ['finger-millet']],
    ['Ragi (finger millet) roti', ['finger-millet']],
    ['moong dhal', ['mung-bean']],
    ['flax egg', ['flaxseed']],
  ])('replaces the default of a form with the named base: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['avocado toast', ['avocado', 'wheat']],
    ['tomato pasta', ['tomato', 'wheat']],
    ['sweet corn pasta', ['corn', 'wheat']],
    ['chicken rice', ['chicken', 'rice']],
    ['mango yogurt', ['mango', 'yogurt']],
    ['banana milk', ['banana', 'cow-milk']],
    ['almond butter yogurt', ['almond', 'yogurt']],
  ])('keeps the default of a form after a topping: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['chicken liver', ['liver']],
    ['duck liver', ['liver']],
    ['duck egg', ['egg']],
    ['goat cheese', ['cheese']],
    ["goat's milk yogurt", ['yogurt']],
    ['carrot pasta sauce', ['carrot']],
    ['peanut oil', []],
  ])('drops a food that only qualifies another: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['rice cheeses', ['rice']],
    ['cashew brie', ['cashew']],
    ['coconut labneh', ['coconut']],
  ])('applies a base to every alias of a form: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['milk (oat)', ['oat']],
    ['milk (soy)', ['soy-milk']],
    ['milk (oat or almond)', ['oat', 'almond']],
    ['milk (breast milk)', []],
    ['milk - oat', ['oat']],
    ['yogurt made from coconut milk', ['coconut']],
  ])('applies a base that follows its form: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['lentil (red) pasta', ['lentil']],
    ['oat (milk)', ['oat']],
  ])('applies a base across brackets: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['sweet potato (mashed)', ['sweet-potato']],
    ['peanut butter (smooth)', ['peanut']],
  ])('keeps a phrase whole before brackets: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['ragi methi roti', ['finger-millet']],
    ['ragi banana kanji', ['finger-millet', 'banana']],
    ['besan veg omelette', ['chickpea']],
    ['buckwheat banana bread', ['buckwheat', 'banana']],
  ])('applies a flour base across other words: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['ragi porridge and roti', ['finger-millet', 'wheat']],
    ['rice dal roti', ['rice', 'lentil', 'wheat']],
  ])('limits a distant base to flours in the same phrase: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['peanit butter', []],
    ['cocnut milk', ['coconut']],
    ['brest milk', []],
  ])('applies a misspelled base: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['red pepper and lentil pasta', ['bell-pepper', 'lentil', 'wheat']],
    ['banana and lentil pasta', ['banana', 'lentil']],
  ])(
    'reads a pulse as an ingredient only after a sauce ingredient: %s',
    (dishName, expectedIds) => {
      expect(matchFoodIds(dishName)).toEqual(expectedIds);
    },
  );

  it.each([
    ['pumpkin and sunflower seeds', ['pumpkin-seed', 'sunflower-seed']],
    ['sunflower & pumpkin seeds', ['sunflower-seed', 'pumpkin-seed']],
    ["goat or cow's milk", ['goat-milk', 'cow-milk']],
  ])('distributes a shared noun: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['pumpkin and chia seed pudding', ['pumpkin', 'chia-seed']],
    ['pumpkin and pumpkin seeds', ['pumpkin', 'pumpkin-seed']],
  ])('does not distribute a noun between two complete foods: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['toast gf avocado', ['avocado']],
    ['yogurt dairy free banana', ['banana']],
    ['cheese (vegan) sandwich', []],
  ])('applies a diet label to the preceding food if none follows: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['egg dairy free pancakes', []],
    ['pancakes no egg milk', []],
  ])('negates a list of groups without separators: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['no pasta lasagne', []],
    ['cheese-free cheesy rice', ['rice']],
  ])('negates the other aliases of a negated food: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['milk-free cheese', []],
    ['cheese omelette no milk', ['cheese', 'egg']],
  ])('extends milk to all dairy only before "free": %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['tofu "egg" salad', ['tofu']],
    ['chickpea tuna', ['chickpea']],
    ['carrot lox', ['carrot']],
    ['feta-style tofu', ['tofu']],
    ['walnut-sized meatballs', []],
  ])('excludes an imitation: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ["Brie's apple puree", ['apple']],
    ['lunch for Brie', []],
    ['Uncle Mac stew', []],
  ])('does not read a personal name as a food: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['egg toast avocado', ['egg', 'wheat', 'avocado']],
    ['banana oat milk pancakes', ['banana', 'oat']],
    ['peas rice chicken', ['pea', 'rice', 'chicken']],
    ['pb toast', ['peanut', 'wheat']],
    ['tuna egg free mayo', ['tuna']],
  ])('reads a list without separators: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    ['chickpea star pasta', ['chickpea']],
    ['coconut condensed milk', ['coconut']],
    ['coconut greek style yogurt', ['coconut']],
  ])('applies a base across a modifier of the form: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each([
    'breast milk',
    'formula milk',
    'milk (formula)',
    'custard apple',
    'butter lettuce',
    'spaghetti squash',
    'nut butter',
    'black pepper',
  ])('matches nothing for a food outside the atlas: %s', (dishName) => {
    expect(matchFoodIds(dishName)).toEqual([]);
  });

  it.each(['pancakes', 'hummus', 'porridge', 'fish pie'])(
    'matches nothing for a composite or unspecified dish: %s',
    (dishName) => {
      expect(matchFoodIds(dishName)).toEqual([]);
    },
  );

  it.each([
    ['chicken, mash and peas', ['chicken', 'potato', 'pea']],
    ['banana mash', ['banana']],
    ['stir fry', []],
  ])('matches a standalone alias only between separators: %s', (dishName, expectedIds) => {
    expect(matchFoodIds(dishName)).toEqual(expectedIds);
  });

  it.each(['', ' , ', 'no', 'free', 'constructor'])('returns no food for %j', (dishName) => {
    expect(matchFoodIds(dishName)).toEqual([]);
  });

  it('matches only the foods that it is given', () => {
    const fruits = FOODS.filter((food) => food.category === 'fruits');
    expect(matchFoods('egg and apple', fruits).map((food) => food.id)).toEqual(['apple']);
  });

  it('returns every food of a comma-separated list of names', () => {
    fc.assert(
      fc.property(fc.uniqueArray(foodArbitrary), (foods) => {
        expect(matchFoods(foods.map((food) => food.name).join(', '), FOODS)).toEqual(foods);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns no food for any negated name or alias', () => {
    const templateArbitrary = fc.constantFrom('no _', 'soup without _', '_-free muffins');
    fc.assert(
      fc.property(templateArbitrary, phraseArbitrary, (template, phrase) => {
        expect(matchFoodIds(template.replace('_', phrase))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns no duplicates for arbitrary text', () => {
    const wordsArbitrary = fc.array(fc.oneof(phraseArbitrary, fc.string({ unit: 'binary' })));
    fc.assert(
      fc.property(wordsArbitrary, (words) => {
        const foodIds = matchFoodIds([...words, ...words].join(' '));
        expect(foodIds).toEqual([...new Set(foodIds)]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
