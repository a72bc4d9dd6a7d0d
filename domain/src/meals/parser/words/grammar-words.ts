export const GRAMMAR_WORDS = {
  of: 'de del d of',
  /** Words inside a name that don't help to identify it. */
  link: 'el la los las al ala a_la en su hecho hecha the in on made',
  with: 'con c/ with w w/',
  and: 'y e & and n',
  or: 'o u or',
  negation: `
    sin s/ no ni nada menos excepto en_vez en_lugar
    without w/o not nor minus except skip skipped hold didnt instead_of`,
  /** Introduces a restaurant, whose name may contain a food. */
  origin: 'at from',
  separator: `
    , ; . : ! ? ( ) [ ] + / | • = — - –
    mas luego despues tambien ademas aparte pero solo solamente nomas nada_mas acompanado acompanada
    acompanados acompanadas plus then also but just only over topped alongside followed`,
};

/** Words that say nothing about the food. A word that can be a food must not be listed. */
export const FILLER_WORDS = `
  x × yo me mi mis tu tus sus se nos le les lo que q xq porque pues para pa por como cuando donde desde hasta
  entre unos unas algo algun alguna algunos algunas cuantos cuantas mucho mucha muchos muchas muy bien tan todo
  toda todos todas cada este esta estos estas ese esa esos esas eso esto aqui ahi alla ya aun asi si casi aprox
  aproximadamente mas_o_menos alrededor cerca tipo estilo sabor marca junto encima arriba lado total creo
  hoy ayer anoche antier ahorita ahora rato antes temprano manana tarde noche madrugada mediodia medio_dia
  media_manana media_tarde diario siempre nunca normalmente generalmente dia semana fin fines lunes martes
  miercoles jueves viernes sabado sabados domingo domingos mes primero final ultimo
  comi comer come comemos comimos comido comiendo comia comida comidas desayune desayuno desayunar desayunamos
  desayunado almorce almuerzo almorzar almorzamos cene ceno cena cenar cenamos cenado merende meriendo merienda
  colacion de_postre de_botana de_entrada de_snack de_lonche tome tomo tomar tomamos tomado bebi bebo beber
  eche echo probe pedi pido compre compro hice hago hizo hacer prepare preparo puse pongo agregue servi
  acabo termine toco antojo quiero quise tengo tenia tuve tiene traia trae llevo lleva fui fue fueron fuimos voy
  era eran es son soy estoy estaba estuvo hay hubo he ha dieron dio gusta gustan encanta suelo puedo
  levanto levante despierto desperte duermo acuesto salgo sali saliendo entro llego llegue llegando saco camino
  camine corro corri entreno entrenar ejercicio gym gimnasio trabajo trabajar oficina escuela casa calle puesto mercado
  tienda fonda restaurante cafeteria taqueria esquina cine fiesta descanso sentada sentado hambre dieta pastillas
  mama mi_papa abuela abuelita suegra esposo esposa hijo hija hijos ninos amiga amigo amigos familia perro doctor
  rico rica ricos ricas delicioso deliciosa bueno buena buenos buenas hola gracias favor eh em mmm osea o_sea jaja jajaja
  i im ive id my mine we our us you your he she his her they their them it its this that these those there here
  some any lot lots ton tons plenty bunch much many more most all each every both about around approx approximately
  roughly like maybe probably really very pretty kind sort too so as for to into out up off if when while which
  what am is are was were be been do did does have has had having ate eat eats eating eaten drank drink drinking
  got get grabbed grab ordered make bought picked finished shared snacked tried took take went go think
  felt feel log add added served along on_the_side on_top style flavor flavored brand size sized worth
  today yesterday tonight morning afternoon evening night noon midnight last earlier later late early now again
  usually usual always never sometimes often daily day week weekend weekends monday tuesday wednesday thursday
  friday saturday sunday sundays first next breakfast bfast brunch lunch dinner supper snack snacks meal meals
  for_dessert food leftover leftovers quick nice good great yummy tasty delicious hungry yet thing things stuff
  wake woke sleep bed work workout post pre run walk walked office desk school home house restaurant store
  party at_the_movies takeout mom moms dad wife husband kids friend friends family the_dog my_dog
  um umm uh uhh hmm oh yeah well actually basically honestly guess kinda hello hi ok okay please thanks lol nothing something`;
