import type { ProgrammeWeek } from '../lesson';

export const SHOPPING_WEEK: ProgrammeWeek = {
  theme: { en: 'Shopping', es: 'Tus compras' },
  lessons: [
    {
      en: {
        title: 'Shop your kitchen first',
        reading:
          'The money for a cushion often turns up in things you buy every week, so this week begins at the refrigerator. Somewhere in there is food you have paid for that has two days left.\n\nPlan your next meals around it, and let the shopping list hold only what is missing. Stale tortillas and a few soft tomatoes are most of the way to chilaquiles. It helps to keep one spot, at eye level, for whatever should be eaten first, where everyone at home can see it.',
        task: 'Find three foods that need using soon. Move them to the front and write down one meal they could make.',
      },
      es: {
        title: 'Empieza por tu cocina',
        reading:
          'El dinero para el colchón muchas veces sale de lo que compras cada semana, así que empezamos por el refri. Ahí adentro hay comida que ya pagaste y a la que le quedan dos días.\n\nPlanea con ella tus próximas comidas y apunta en la lista solo lo que falte. Con tortillas duras y unos jitomates maduros ya casi tienes chilaquiles. Ayuda mucho dejar un espacio, a la altura de los ojos, para lo que hay que acabarse primero. Así lo ven todos en casa.',
        task: 'Busca tres alimentos que haya que usar pronto. Pásalos al frente y anota qué podrías preparar con ellos.',
      },
    },
    {
      en: {
        title: { US: 'Compare by the ounce', MX: 'Compare by the kilo' },
        reading: {
          US: 'Which is cheaper, a 16-ounce bag at $2.40 or a 24-ounce bag at $3.84? The big one looks like the deal, but it costs 16 cents an ounce against 15 for the small one.\n\nDividing price by quantity lets you compare any two sizes or brands, and it exposes a package that shrank while its price stayed put. Some shelf labels do the math for you in small print. When the larger size does win, buy it only if you will finish it and can spare the money this week.',
          MX: 'Which is cheaper, a 500-gram bag at 20 pesos or a 750-gram bag at 33? The big one looks like the deal, but it costs 44 pesos a kilo against 40 for the small one.\n\nDividing price by quantity lets you compare any two sizes or brands, and it exposes a package that shrank while its price stayed put. Some shelf labels do the math for you in small print. When the larger size does win, buy it only if you will finish it and can spare the money this week.',
        },
        task: {
          US: 'Take a product you buy often and work out its price per ounce. Note it so you can compare on your next trip.',
          MX: 'Take a product you buy often and work out its price per kilo or liter. Note it so you can compare on your next trip.',
        },
      },
      es: {
        title: { US: 'Compara por onza', MX: 'Compara por kilo' },
        reading: {
          US: '¿Qué sale más barato, una bolsa de 16 onzas a $2.40 o una de 24 a $3.84? La grande parece la buena, pero cuesta 16 centavos la onza, y la chica, 15.\n\nAl dividir el precio entre la cantidad puedes comparar tamaños y marcas, y descubres el paquete que se encogió sin bajar de precio. Algunas etiquetas del anaquel ya traen la cuenta en letra chiquita. Cuando sí gane el grande, llévalo solo si te lo vas a acabar y no te descompleta la semana.',
          MX: '¿Qué sale más barato, una bolsa de 500 gramos a $20 o una de 750 a $33? La grande parece la buena, pero cuesta $44 el kilo, y la chica, $40.\n\nAl dividir el precio entre la cantidad puedes comparar tamaños y marcas, y descubres el paquete que se encogió sin bajar de precio. Algunas etiquetas del anaquel ya traen la cuenta en letra chiquita. Cuando sí gane el grande, llévalo solo si te lo vas a acabar y no te descompleta la semana.',
        },
        task: {
          US: 'Toma un producto que compres seguido y saca su precio por onza. Anótalo para comparar en tu próxima compra.',
          MX: 'Toma un producto que compres seguido y saca su precio por kilo o por litro. Anótalo para comparar en tu próxima compra.',
        },
      },
    },
    {
      en: {
        title: 'The price of each use',
        reading: {
          US: 'For things that are meant to last, the tag tells only part of the story. Work shoes at $60, worn 300 times, cost 20 cents a day. A party shirt at $20, worn twice, costs $10 a night.\n\nSo quality deserves your money where use is heaviest, and what you will need only once is worth borrowing or finding secondhand. Sometimes the cheap version is the only one within reach, and buying it is the right call. Keep this sum for the times you have a choice.',
          MX: 'For things that are meant to last, the tag tells only part of the story. Work shoes at 900 pesos, worn 300 times, cost 3 pesos a day. A party shirt at 300 pesos, worn twice, costs 150 a night.\n\nSo quality deserves your money where use is heaviest, and what you will need only once is worth borrowing or finding secondhand. Sometimes the cheap version is the only one within reach, and buying it is the right call. Keep this sum for the times you have a choice.',
        },
        task: 'Pick something you use daily and something you have barely used. Estimate what each has cost you per use.',
      },
      es: {
        title: 'Cuánto cuesta cada uso',
        reading: {
          US: 'En las cosas que deben durar, la etiqueta cuenta solo una parte. Unos zapatos de trabajo de $60 que usas 300 veces salen en 20 centavos la puesta. Una camisa de fiesta de $20 que usas dos veces sale en $10 por noche.\n\nConviene pagar calidad en lo que más se usa, y pedir prestado o buscar de segunda mano lo que es para una ocasión. A veces solo alcanza para lo barato, y comprarlo es lo correcto. Guarda esta cuenta para cuando puedas escoger.',
          MX: 'En las cosas que deben durar, la etiqueta cuenta solo una parte. Unos zapatos de trabajo de $900 que usas 300 veces salen en $3 la puesta. Una camisa de fiesta de $300 que usas dos veces sale en $150 por noche.\n\nConviene pagar calidad en lo que más se usa, y pedir prestado o buscar de segunda mano lo que es para una ocasión. A veces solo alcanza para lo barato, y comprarlo es lo correcto. Guarda esta cuenta para cuando puedas escoger.',
        },
        task: 'Elige algo que uses a diario y algo que casi no hayas usado. Calcula en cuánto te ha salido cada uso.',
      },
    },
    {
      en: {
        title: 'Cover the crossed-out price',
        reading: {
          US: "A sign says $80, crossed out, and below it $50. Your mind goes straight to the $30 you would gain. The first number was put there to make the second feel small, and you can't tell from the sign whether anyone ever paid it.\n\nCover it with your thumb and judge the price that remains. Would you have come looking for this at that amount? Ahead of Black Friday or any big sale, note what the things you need normally cost. Then you have a comparison of your own.",
          MX: "A sign says 1,200 pesos, crossed out, and below it 750. Your mind goes straight to the 450 you would gain. The first number was put there to make the second feel small, and you can't tell from the sign whether anyone ever paid it.\n\nCover it with your thumb and judge the price that remains. Would you have come looking for this at that amount? Ahead of El Buen Fin or any big sale, note what the things you need normally cost. Then you have a comparison of your own.",
        },
        task: 'Look up the price of something you will need this year. Write it down with the date, to test the next offer you see.',
      },
      es: {
        title: 'Tapa el precio tachado',
        reading: {
          US: 'El letrero dice $80, tachado, y abajo $50. La mente se va derechito a los $30 que te ganarías. El primer número está ahí para que el segundo se sienta chico, y el letrero no aclara si alguien lo pagó alguna vez.\n\nTápalo con el dedo y juzga el precio que queda. ¿Habrías venido a buscar esto por esa cantidad? Antes del Black Friday o de cualquier barata, apunta cuánto cuesta normalmente lo que necesitas. Así llegas con tu propia referencia.',
          MX: 'El letrero dice $1,200, tachado, y abajo $750. La mente se va derechito a los $450 que te ganarías. El primer número está ahí para que el segundo se sienta chico, y el letrero no aclara si alguien lo pagó alguna vez.\n\nTápalo con el dedo y juzga el precio que queda. ¿Habrías venido a buscar esto por esa cantidad? Antes del Buen Fin o de cualquier barata, apunta cuánto cuesta normalmente lo que necesitas. Así llegas con tu propia referencia.',
        },
        task: 'Busca el precio de algo que vas a necesitar este año. Anótalo con la fecha para poner a prueba la próxima oferta.',
      },
    },
    {
      en: {
        title: 'Let it wait two nights',
        reading:
          "It is late, the day was long, and buying takes one tap. Stores have worked hard to remove every moment in which you might change your mind.\n\nYou can put one back. When you want something that wasn't in the plan, write it on a list and sleep on it twice. Add a word about how you were feeling. Some wishes will still be there, and those you can plan for. Others will turn out to have been tiredness or boredom, and will have passed by themselves.",
        task: 'Start your waiting list with one thing you feel like buying. Then mute one store or group that sends you offers.',
      },
      es: {
        title: 'Déjalo esperar dos noches',
        reading:
          'Ya es tarde, el día estuvo pesado y para comprar basta un toque. Las tiendas se han esmerado en quitar cualquier momento en el que pudieras arrepentirte.\n\nTú puedes recuperar esa pausa. Cuando se te antoje algo fuera del plan, apúntalo en una lista y consúltalo dos noches con la almohada. Agrega una palabra sobre cómo te sentías. Algunas ganas seguirán ahí, y a esas les puedes hacer lugar. Otras eran cansancio o aburrimiento, y se habrán ido solas.',
        task: 'Estrena tu lista de espera con algo que traigas ganas de comprar. Luego silencia una tienda o un grupo que te mande ofertas.',
      },
    },
    {
      en: {
        title: 'Question one regular bill',
        reading: {
          US: 'Skipping a treat takes willpower every time. Lowering a bill takes it once, and the difference comes back every month.\n\nYour phone is a good place to start, because plans change while old customers stay on old prices. Compare the data you pay for with the data you use. Look for extras, such as insurance on a phone you no longer own. Paying $10 less a month leaves you $120 in a year. Before accepting a new deal, ask whether it ties you to a contract.',
          MX: 'Skipping a treat takes willpower every time. Lowering a bill takes it once, and the difference comes back every month.\n\nYour phone is a good place to start, because plans change while old customers stay on old prices. Compare the data you pay for with the data you use. If you buy recargas, add up a month of them and compare that with a single package. Paying 50 pesos less a month leaves you 600 in a year. Before accepting a new deal, ask whether it ties you to a contract.',
        },
        task: "Check last month's data use in your phone's settings. See whether your company has a cheaper option that covers it.",
      },
      es: {
        title: 'Revisa un recibo de siempre',
        reading: {
          US: 'Aguantarte un antojo pide fuerza de voluntad cada vez. Bajar un recibo la pide una sola, y la diferencia regresa todos los meses.\n\nEl celular es buen punto de partida, porque los planes cambian y los clientes de años se quedan con el precio viejo. Compara los datos que pagas con los que usas. Busca cargos extra, como el seguro de un equipo que ya ni tienes. Con $10 menos al mes te ahorras $120 al año. Antes de aceptar otro plan, pregunta si tiene plazo forzoso.',
          MX: 'Aguantarte un antojo pide fuerza de voluntad cada vez. Bajar un recibo la pide una sola, y la diferencia regresa todos los meses.\n\nEl celular es buen punto de partida, porque los planes cambian y los clientes de años se quedan con el precio viejo. Compara los datos que pagas con los que usas. Si haces recargas, suma las de un mes y compáralas con un solo paquete. Con $50 menos al mes te ahorras $600 al año. Antes de aceptar otro plan, pregunta si tiene plazo forzoso.',
        },
        task: 'Mira en los ajustes de tu celular cuántos datos usaste el mes pasado. Fíjate si tu compañía tiene una opción más barata que te alcance.',
      },
    },
    {
      en: {
        title: 'Leave room for a treat',
        reading:
          'After several days of trimming, here is something to keep. A plan with no pleasure in it tends to end the way a harsh diet does, in one big evening of "I deserve this."\n\nSet an amount for enjoyment, however modest, and spend it without explaining yourself to anyone. Because it has a limit, it can\'t hurt the rent. Choosing the treat a few days ahead stretches it, since you also get to look forward to it. In a week with nothing to spare, reserve the time anyway, for a long visit or a walk somewhere pretty.',
        task: 'Choose one treat for the coming week, paid or free. Write down the day and the most you will spend.',
      },
      es: {
        title: 'Deja lugar para un gusto',
        reading:
          'Después de varios días de recortes, hoy toca conservar algo. Un plan sin ningún gusto suele acabar como las dietas muy estrictas: en una gran noche de "me lo merezco".\n\nFija una cantidad para disfrutar, por modesta que sea, y gástala sin darle explicaciones a nadie. Como tiene tope, no pone en riesgo la renta. Si eliges el gusto con días de anticipación rinde más, porque también se saborea la espera. Y la semana en que no sobre nada, aparta de todos modos el rato para una visita o un paseo.',
        task: 'Elige un gusto para los próximos siete días, con costo o gratis. Anota el día y lo máximo que vas a gastar.',
      },
    },
  ],
};
