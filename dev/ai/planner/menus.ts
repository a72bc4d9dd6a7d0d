import type { MealName } from '@triada/domain/meal-plans/plan-shape';
import type { Country } from '@triada/domain/profile/country';

/**
 * Everyday meals, one a line, as ids of the food table with the main food first. `completeMeal` adds the protein,
 * starch, fruit or vegetable that a line lacks, or loses to a restriction.
 */
export const MENUS: Record<Country, Record<MealName, string>> = {
  MX: {
    breakfast: `
      huevos-a-la-mexicana pinto-beans corn-tortilla
      huevo-con-nopales black-beans corn-tortilla
      huevo-con-espinacas whole-wheat-toast
      huevo-con-ejotes corn-tortilla
      veggie-omelet corn-tortilla avocado
      oatmeal-with-milk banana walnuts
      oatmeal apple almonds
      greek-yogurt papaya granola
      plain-yogurt strawberries oats
      enfrijoladas-de-pollo
      molletes pico-de-gallo
      quesadilla-de-champinones green-salsa
      panela-cheese cactus-paddles black-beans corn-tortilla
      sandwich
      taco-de-frijol avocado pico-de-gallo`,
    lunch: `
      chicken-breast mexican-rice green-salad corn-tortilla
      tinga-de-pollo pinto-beans tostada-shell lettuce
      pollo-en-salsa-verde white-rice zucchini corn-tortilla
      fajitas-de-pollo corn-tortilla guacamole
      caldo-de-pollo corn-tortilla avocado
      bistec-a-la-mexicana pinto-beans cactus-paddles corn-tortilla
      picadillo white-rice corn-tortilla
      albondigas white-rice
      caldo-de-res corn-tortilla
      cerdo-con-verdolagas black-beans corn-tortilla
      grilled-fish white-rice green-salad
      pescado-a-la-veracruzana white-rice
      camarones-al-mojo-de-ajo white-rice
      lentils white-rice avocado`,
    dinner: `
      quesadilla-de-champinones green-salsa
      quesadilla-de-flor-de-calabaza pinto-beans
      tostada-de-pollo red-salsa
      tostada-de-atun
      taco-de-pollo green-salsa cactus-paddles
      taco-de-bistec pico-de-gallo cactus-paddles
      atun-a-la-mexicana tostada-shell avocado
      salpicon tostada-shell
      enfrijoladas
      entomatadas
      panela-sandwich
      grilled-chicken-salad tostada-shell
      panela-cheese cactus-paddles corn-tortilla red-salsa
      huevo-en-salsa black-beans corn-tortilla`,
    snack: `
      apple almonds
      pear walnuts
      orange peanuts
      guava pumpkin-seeds
      banana peanut-butter
      jicama-y-pepino-con-chile peanuts
      plain-yogurt strawberries
      greek-yogurt mango
      papaya cottage-cheese
      cantaloupe sunflower-seeds
      tangerine pumpkin-seeds
      grapes panela-cheese`,
  },
  US: {
    breakfast: `
      scrambled-eggs whole-wheat-toast
      veggie-omelet whole-wheat-toast
      boiled-egg avocado-toast
      fried-egg black-beans corn-tortilla pico-de-gallo
      egg-white-omelet english-muffin avocado
      oatmeal blueberries walnuts
      oatmeal-with-milk banana peanut-butter
      overnight-oats strawberries almonds
      greek-yogurt berries granola
      cottage-cheese peach whole-wheat-toast
      bran-flakes low-fat-milk banana
      egg-sandwich`,
    lunch: `
      turkey-sandwich carrot apple
      tuna-sandwich cucumber grapes
      chicken-wrap raw-vegetables
      grilled-chicken-salad whole-wheat-bread avocado
      chicken-breast quinoa roasted-vegetables
      shredded-chicken brown-rice black-beans pico-de-gallo lettuce
      ground-turkey sweet-potato green-beans
      tuna white-beans tomato-and-cucumber-salad whole-wheat-bread
      chicken-chili cornbread
      grilled-shrimp brown-rice stir-fry-vegetables
      quinoa-bowl
      lentil-soup whole-wheat-bread green-salad`,
    dinner: `
      chicken-breast brown-rice broccoli
      rotisserie-chicken roasted-potatoes green-beans
      chicken-stir-fry white-rice
      chicken-pasta green-salad
      salmon quinoa asparagus
      cod baked-potato cooked-spinach
      grilled-shrimp whole-wheat-pasta zucchini
      sirloin-steak sweet-potato brussels-sprouts
      spaghetti-bolognese green-salad
      pork-tenderloin mashed-potatoes cooked-carrots
      turkey-burger green-salad
      taco-de-pollo black-beans pico-de-gallo
      roast-turkey-breast sweet-potato green-beans`,
    snack: `
      apple peanut-butter
      banana almonds
      pear walnuts
      orange pistachios
      greek-yogurt blueberries
      plain-yogurt strawberries
      pineapple cottage-cheese
      grapes string-cheese
      carrot hummus
      peach pumpkin-seeds
      tangerine sunflower-seeds
      boiled-egg cherry-tomatoes`,
  },
};

/** Added when restrictions leave too few of `MENUS` for a week. */
export const MEATLESS_MENUS: Record<Country, Partial<Record<MealName, string>>> = {
  MX: {
    breakfast: `
      black-beans cactus-paddles corn-tortilla avocado
      tofu pico-de-gallo corn-tortilla
      oats soy-milk strawberries chia-seeds
      vegetarian-refried-beans bolillo-roll pico-de-gallo
      whole-wheat-toast peanut-butter banana soy-milk`,
    lunch: `
      soy-crumbles white-rice calabacitas-a-la-mexicana corn-tortilla
      chickpeas brown-rice cooked-spinach
      sopa-de-habas cactus-paddles corn-tortilla
      pinto-beans white-rice champinones-al-ajillo corn-tortilla
      tofu-stir-fry brown-rice
      calabacitas-con-queso black-beans corn-tortilla
      chile-relleno pinto-beans white-rice
      queso-en-salsa black-beans corn-tortilla`,
    dinner: `
      taco-de-nopales pinto-beans
      taco-de-champinones black-beans guacamole
      vegetarian-refried-beans tostada-shell lettuce avocado
      soy-crumbles corn-tortilla green-salsa
      chickpea-salad tostada-shell
      lentil-soup corn-tortilla avocado`,
  },
  US: {
    breakfast: `
      tofu spinach whole-wheat-toast
      oats soy-milk strawberries chia-seeds
      whole-wheat-toast peanut-butter banana soy-milk
      black-beans sweet-potato avocado pico-de-gallo`,
    lunch: `
      chickpea-salad pita-bread
      black-beans brown-rice guacamole bell-pepper
      tofu quinoa edamame cucumber
      falafel hummus pita-bread tomato-and-cucumber-salad
      egg-salad-sandwich green-salad`,
    dinner: `
      tofu-stir-fry brown-rice
      tempeh sweet-potato broccoli
      chickpea-curry white-rice cooked-spinach
      lentils quinoa roasted-vegetables
      white-beans whole-wheat-pasta marinara-sauce zucchini
      vegan-burger green-salad
      taco-de-frijol guacamole
      vegetable-lasagna green-salad`,
  },
};

export type SideKind =
  | 'milk'
  | 'sweetProtein'
  | 'sweetStarch'
  | 'sweetExtra'
  | 'fruit'
  | 'lightProtein'
  | 'lightStarch'
  | 'rawVegetable'
  | 'mainProtein'
  | 'mainStarch'
  | 'cookedVegetable'
  | 'savoryExtra'
  | 'dishExtra';

const SHARED_SIDES = {
  milk: 'low-fat-milk',
  sweetProtein: 'greek-yogurt cottage-cheese boiled-egg | soy-milk | pumpkin-seeds almonds hemp-seeds',
  sweetStarch: 'oats whole-wheat-toast | rice-cake puffed-amaranth',
  sweetExtra:
    'almonds walnuts peanut-butter whole-milk banana oats | pumpkin-seeds sunflower-seeds soy-milk raisins rice-cake',
};

/** Food ids that complete a meal. Those after a `|` serve only if the user can have none before it. */
export const SIDES: Record<Country, Record<SideKind, string>> = {
  MX: {
    ...SHARED_SIDES,
    fruit:
      'papaya cantaloupe banana apple orange guava pineapple strawberries mango watermelon | pear grapes',
    lightProtein: 'scrambled-eggs panela-cheese | pinto-beans black-beans | shredded-chicken tofu',
    lightStarch: 'corn-tortilla | whole-wheat-toast | potato',
    rawVegetable: 'green-salad cucumber jicama tomato cactus-paddles | carrot',
    mainProtein:
      'chicken-breast grilled-fish steak shredded-chicken | pork-tenderloin panela-cheese black-beans lentils | tofu',
    mainStarch: 'corn-tortilla white-rice | potato quinoa',
    cookedVegetable: 'cactus-paddles zucchini chayote green-beans broccoli green-salad | cooked-carrots',
    savoryExtra:
      'avocado pinto-beans black-beans white-rice corn-tortilla panela-cheese orange | olive-oil pumpkin-seeds',
    dishExtra: 'avocado pinto-beans black-beans white-rice panela-cheese orange | pumpkin-seeds banana',
  },
  US: {
    ...SHARED_SIDES,
    fruit: 'banana apple blueberries strawberries orange grapes pear cantaloupe peach | pineapple mango',
    lightProtein: 'scrambled-eggs boiled-egg | cottage-cheese tofu | black-beans chicken-sausage',
    lightStarch: 'whole-wheat-toast english-muffin | roasted-potatoes corn-tortilla',
    rawVegetable: 'green-salad carrot cucumber cherry-tomatoes bell-pepper | celery',
    mainProtein:
      'chicken-breast salmon ground-turkey | sirloin-steak tofu chickpeas black-beans lentils | boiled-egg',
    mainStarch: 'brown-rice sweet-potato quinoa baked-potato | white-rice corn',
    cookedVegetable: 'broccoli green-beans asparagus zucchini cooked-spinach green-salad | cooked-carrots',
    savoryExtra:
      'avocado olive-oil whole-wheat-bread brown-rice apple banana grapes low-fat-milk | black-beans sweet-potato almonds',
    dishExtra:
      'avocado apple banana grapes greek-yogurt almonds low-fat-milk | pumpkin-seeds sunflower-seeds soy-milk',
  },
};
