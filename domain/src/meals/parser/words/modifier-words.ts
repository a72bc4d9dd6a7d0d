// A modifier selects among similar foods ("huevo cocido"), and is ignored if no name contains it.

/** Feminine and plural forms are derived. */
export const SPANISH_MODIFIERS = `
  asado cocido hervido frito horneado dorado salteado guisado rostizado ahumado empanizado capeado gratinado
  estrellado sofrito escurrido triturado troceado fileteado crujiente jugoso cremoso recalentado
  revuelto crudo fresco natural casero picado rallado rebanado molido deshebrado desmenuzado machacado derretido
  preparado sazonado marinado enlatado congelado seco maduro pelado tierno relleno banado untado exprimido
  caliente calientito frio tibio picante picoso salado endulzado azucarado ligero normal sencillo simple doble
  entero completo mediano delgado grueso lleno copeteado raso hondo mixto surtido organico clasico tradicional
  blanco negro rojo verde amarillo morado integral descremado semidescremado deslactosado descafeinado
  plancha parrilla horno vapor comal carbon brasa sarten freidora cascara piel hueso cubo cuadrito hoja`;

export const INVARIANT_MODIFIERS = `
  de_lata en_lata de_caja de_bolsa de_sobre de_bote bajo_en_grasa baja_en_grasa sin_gluten sin_grasa
  grilled baked roasted roast boiled steamed fried pan_fried deep_fried air_fried pan_seared seared sauteed broiled
  smoked breaded toasted poached scrambled cooked raw fresh homemade plain chopped diced sliced shredded grated
  mashed minced melted seasoned marinated canned frozen dried dry ripe peeled stuffed buttered glazed squeezed
  hot cold iced warm spicy mild salted unsalted sweet sweetened unsweetened crispy crunchy creamy soft hard
  light lite lean low_fat lowfat nonfat fat_free reduced_fat full_fat sugar_free gluten_free dairy_free low_carb
  low_sodium diet zero regular medium med extra double single whole full thin thick heaping level mixed organic classic
  boneless skinless skin baby white black red green yellow brown dark decaf cube cubes chunk chunks leaf leaves
  stick sticks square squares florets spears over_easy over_medium over_hard sunny_side_up sunny_side entire tall
  rotisserie blackened charred braised stewed microwaved reheated crumbled crushed drained cubed
  lemon_pepper honey_glazed store_bought grass_fed personal personales individual individuales`;
