/**
 * Words that describe a day or a meal, and can't make a refusal by themselves. A food beside any other word may be
 * left out, so a missing word costs one food and a wrong one can plan an allergen. Never list a word that is the
 * core of a refusal, such as "out", "over", "done", "keep", "dejo", "paso" or "da".
 *
 * Plurals, feminine forms, diminutives and homophones are derived. Amounts, units and preparations come from the
 * meal parser's lexicon.
 */
export const ROUTINE_WORDS = {
  grammar: `
    pa pal ala alas su sus tu le les nos soy estoy esta estan estamos hay sea ser este ese eso esto algo alguno algun
    cada otro mismo entre desde durante mientras tras junto aparte ademas incluso igual asi aqui ahi alla pues bueno
    bien tipo segun donde aprox aproximadamente alrededor cerca bastante demas resto ambos cosa uno ando sigo creo
    digamos osea verdad neta eh ah oye mira hola buenas gracias dios jeje jiji apenas recien todavia aun luego pronto
    justo unicamente atras afuera as by from this those these there their here some something each both our we ill id
    its thats theres which what whatever whatevers whats whichever while during before between around about along
    alongside maybe probably pretty kinda sorta basically honestly actually literally lot plenty bunch more most other
    another same else otherwise well still tbh lol haha jaja jajaja obviously yes yeah btw ngl idk fyi hi hey oh anyway
    anyways thanks total together half ive got yep um etc course sort will depend depending depende dependiendo myself
    ourselves actual weirdly oddly luckily thankfully definitely totally roughly approximately especially essentially
    obv truly gonna wanna yall means comma period plan example including includes consists ejemplo incluye
    consiste basicamente practicamente realmente sinceramente honestamente principalmente especialmente obvio obviamente
    literal claro pos pus wey guey nuestro varios`,
  frequency: `
    diario diariamente dia semana vez veces seguido generalmente general regularmente regular usualmente comunmente
    seguro mayoria rutina costumbre tipico temprano tarde manana noche madrugada mediodia rato hora minuto min hr hrs
    primero ultimo final hoy daily every everyday day week wk weekly time often typically typical generally normally
    usual routine habit mainly regularly early late night nightly weeknight minute hour first second next twice til till
    today tonight lately pm ish tardecito tempranito punto sharp exactly religiously rotate rotation alternate repeat
    frequently routinely nowadays currently dawn sunrise sunset dusk midnight month monthly payday immediately eventually
    finally ultimamente actualmente frecuentemente ocasionalmente enseguida finalmente amanecer quincena mes`,
  eating: `
    comida comiendo tomando comemos platillo guiso guisado antojito botana botaneo lonche itacate tupper toper topper
    recalentado sobra sobro sobre quedo quede haya haiga toca toque corrida acompano acompanado acompanar agrego echo
    combino mezclo llevo llevamos traigo cargo agarro sirvo caliento recaliento cocino cocinamos cocinar hago hacemos
    hecho preparamos preparar compramos pedimos pedir picar picoteo procuro trato intento suele solemos alterno vario
    empiezo arranco termino cierro remato vende venden sirven endulzo hacer alcanzo aviento receto chingo zampo despacho
    acostumbramos prote salido caldito estrellado tostado capeado empapelado zarandeado ranchero enchilado sell near
    eats get grabbing bring buy cook cooking made fix heat reheat microwave prep prepped packed add mix blend munch
    nibble graze snacking sipping share finish start starting stick tend try pick hit whip meal leftover takeout
    takeaway delivery combo side topped top topping served dip dish recipe batch brand flavor style crockpot skillet
    sheet pan oven grill fryer air pot instant lunches makes cooks packs sip chug scarf inhale toss split bought boxed
    premade loaded roll ups bake baking stovetop pod chow grub nosh devour wolf gobble feast guzzle slurp brew brewing ordering
    ordered making packing buying cooked fixing reheated heated microwaved thawed choose seconds helping bite
    empezar comenzar comienzo arrancar rematar calentamos calentar recalentamos servimos echamos agarramos traemos
    escojo elijo armo disfruto devoro ordeno aiga sobrado refrigerio bocado postre menu paquete`,
  descriptions: `
    mexicano italiano chino japones norteno poblano americano griego frances suizo criollo artesanal cargado calentito
    grandecito olla cazuela caldoso aguado doradito crujiente suave chiquito licuado batido mexican italian chinese thai
    indian greek korean japanese asian cajun southern american french veg veggie protein fancy fluffy runny toasty
    blackened sauteed rotisserie deli lightly freshly smothered glazed braised stewed charred barbecued bbq pickled
    tossed drizzled slathered layered wrapped folded whipped blended brewed pressed overnight sunny cheesy buttery
    garlicky saucy juicy savory zesty bunless crustless open faced steel stone ground wild grass range local seasonal
    assorted random giant massive lil basic standard proper balanced israeli lebanese turkish persian moroccan ethiopian
    vietnamese filipino cuban jamaican hawaiian mediterranean spanish german polish irish swedish tex mex schnitzel
    bulgogi adobo katsu tikka masala kebab kabob shawarma piccata marsala scampi skewer cutlet medley platter scramble
    saute slaw spuds taters sammie sando adobado encebollado entomatado enchipotlado almendrado marinadito estofado
    tatemado sofrito sancochado escalfado lampreado envuelto gratinadito exprimidito recalentadito calientito mexicana
    yucateco oaxaqueno tapatio costeno casera rustico sencillito abundante buenisimo cargadito espeso chinito charro
    escabeche brocheta rollito rueda tirita ensaladita dogo jocho keka`,
  approval: `
    sagrado vicio debilidad perdicion favorito preferido basico base indispensable ley cajon obligado infaltable vida
    pasion maximo rico riquisimo delicioso delicia sabroso adoro encanta gusta antojo feliz sano saludable rapido facil
    barato llenador leve life must fav fave favorite favourite best weakness staple vice treat pleasure main live
    essential great good amazing awesome yummy yum tasty delicious nice easy cheap quick simple healthy decent solid
    hearty obsessed obsession addicted adore crave loved sacred safe happily fuel filling`,
  activities: `
    voy vamos ir irme salir saliendo llegar llegando regresar regresando volver vuelvo entrar entrando terminando
    acabando banarme arreglo alisto visto estudio estudiar trabajar trabajando chambeo manejo manejar manejando caminar
    caminando caminata correr entrenar entrenamiento ejercicio pesas zumba natacion bici bicicleta futbol madrugar rezo
    medito leo veo viendo tele novela descanso receso recreo siesta tarea quehacer lavo limpio recojo atiendo vendo
    acostarme levantarse hambre suena ordenar abrir cerrar alistar arreglarme recoger llevar cuidar cuido lavar limpiar
    barrer leer pasear paseo nadar rezar bailar spinning caminadora trote entrada salida junta jornada viaje trafico
    sentado acostado descansar vivo jalo laboro rodar tocar vender repartir atender despachar barro trapeo plancho riego
    coso reparto chambear desvelo alcanza almorzando cenando go goes going head heading drive driving walk walking jog
    running ride bike swim yoga pilates cardio crossfit spin lifting weights train training practice exercise stretch
    shower dressed ready study studying working teach pray prayer read watch watching tv netflix nap break meeting email
    errands chores pickup dropoff post pre back way right straight hungry starving clock sit sitting commuting hike
    gaming homework lecture lab rounds calls shifts session peloton treadmill pt wod feed gig rehearsal recess
    conference appointment showing visit deliveries charting grading gardening reading news game relax unwind
    chill scroll meditate meditation journal laundry cleaning opening deliver delivering stocking bowling
    golf tennis pickleball soccer basketball boxing climbing rowing cycling swimming jogging hiking dance dancing choir
    volunteer babysit carpool puja mass snooze reposo relajo estiro troto pedaleo bailo boxeo basquet estudiando
    entrenando cocinando limpiando descansando platicando platicar llegamos salimos entramos
    regresamos abro checo pendientes mandado practica ensayo serie noticias celular`,
  places: `
    casa oficina chamba jale obra taller fabrica maquila planta bodega tienda negocio puesto mercado tianguis fonda
    cocina economica comedor cafeteria restaurante taqueria calle esquina campo rancho uni universidad facultad prepa
    escritorio camion carro coche metro carretera ruta turno guardia oxxo cooperativa consultorio empresa troca trailer
    taxi uber combi mostrador caseta parada central plaza parque iglesia misa colegio primaria secundaria kinder salon
    clinica farmacia panaderia tortilleria loncheria cenaduria carniceria construccion almacen super cama mesa sillon
    refri compu office desk car truck road bus site job jobsite shop store station gas campus dorm dining hall college
    church house kitchen couch restaurant cart thru through vending machine place spot corner downtown warehouse fridge
    freezer room wfh route cab rig van lounge breakroom canteen diner bakery cafe market grocery library clinic field
    farm barn porch counter center senior deck bench dash dashboard stand sweetgreen cava qdoba cooler thermos lunchbox
    mug jar sonic chick fil arbys popeyes kfc wawa quaker eggo kodiak premier quest kirkland costco walmart heb aldi
    trader joes starbucks dunkin mcdonalds wendys subway panera whataburger doordash fairlife chobani plant factory studio hotel airport firehouse
    barracks dfac galley daycare apartment patio park pool trail lobby buffet pub stall drivethru
    estetica barberia papeleria ferreteria abarrotes changarro local sucursal cuartel milpa huerta invernadero lancha
    guarderia depa patio sala carrito marisqueria rosticeria pizzeria lonchera termo soriana`,
  people: `
    mama esposo marido senora abuela suegra hijo nino nieto familia companero amigo maestro enfermero estudiante chofer
    cliente paciente alumno client patient customer mom wife husband kid family coworker friend crew teacher nurse
    student driver retired grandma grandpa boss barista bartender waiter waitress cashier trucker
    welder electrician plumber mechanic carpenter farmer engineer programmer developer accountant lawyer manager
    designer receptionist firefighter nanny freelancer jefe jefa tia albanil contador contadora abogado ingeniero
    arquitecto secretario cajero mesero obrero mecanico taxista trailero repartidor comerciante vendedor vendedora
    estilista costurero policia profesor profesora programador oficinista godin jubilado pensionado foraneo`,
};

/** Harmless phrases whose words are not harmless apart. In the notation of `CUE_WORDS`. */
export const ROUTINE_PHRASES = `(?:keeps?|gets?|fills?|holds?|tides?|fuels?) me (?:full|going|over|through), antes del?(?= \\w), fills? me up, goes off, steel cut,
  (?:eat|eating|go|work|working|take|head) out, out the door, (?:drop|dropping) (?:off )?(?:the|my) kids(?: off)?, (?:get|off) (?:off|work),
  keep it, live off, left over, throw (?:in|on|together), my (?:thing|jam), non negotiable, (?:if|when) (?:im|i am|i get) (?:hungry|home|back|in),
  me (?:da|de) hambre, se me antojan?, me (?:llenan?|vuelven? loc[oa]), (?:que|q) (?:me |nos )?(?:hace|haga|prepara|manda|pone|deja|cocina)n?,
  walk the dogs?, (?:saco|paseo) al perro, me bano, nos dan, (?<=\\ben (?:el|la|mi) \\w+ |\\d )dan, (?<!\\bl[oa]s? )(?:come|toma)(?! mis? ),
  (?<=\\bmi (?:mama|jef[ae]|jefita|abuel(?:it)?a|espos[oa]|senora|suegra|vieja|tia) )(?:me |nos )?(?:hace|prepara|cocina|guisa|manda|pone),
  (?:trying to )?(?:lose|gain) weight, (?:bajar|subir) de peso, (?:trying|need)(?= to eat more), (?:me gustaria|necesito)(?= comer mas), les? pongo, dejo a (?:l[oa]s?|mis?), paso (?:por|al?), cuando (?:llego|salgo|regreso|puedo|hay|se puede|alcanza)`;

/**
 * Phrases of harmless words that count as unknown: the "me" of "me tumba" and "does me in", where the food acts on
 * the user, and a food that is for someone else.
 */
export const UNKNOWN_PHRASES = `me(?! (?:l[oa]s? )?(?!(?:[tsngd]o|too|into)\\b)\\w+oy?\\b),
  (?:wife|husband|kids?|family|mom) gets? (?:the|my|all), aparte(?= ?(?:[.;\\n]|$)),
  (?:for|para) (?:the|my|mis?|los) (?:kids|wife|husband|family|hij[oa]s?|ninos|espos[oa]|marido|familia)`;
