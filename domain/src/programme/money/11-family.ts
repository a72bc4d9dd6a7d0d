import type { ProgrammeWeek } from '../lesson';

export const FAMILY_WEEK: ProgrammeWeek = {
  theme: { en: 'Family', es: 'En familia' },
  lessons: [
    {
      en: {
        title: 'What you learned at home',
        reading:
          "Two children grow up in houses where money is short. One learns to hold on to every coin. The other learns to enjoy it quickly, before it disappears. Years later they share a kitchen, and each finds the other impossible to understand.\n\nMany arguments about a purchase began that far back. Both habits made sense where they were learned. When you know where yours come from, you can choose which to keep, and it gets easier to be curious about someone else's.",
        task: 'Write down a saying about money that you heard as a child, and one way it still shows in what you do.',
      },
      es: {
        title: 'Lo que aprendiste en casa',
        reading:
          'Una niña y un niño crecen en casas donde el dinero no alcanza. Ella aprende a cuidar cada moneda. Él, a disfrutarla rápido, antes de que se acabe. Años después comparten cocina y no hay manera de que se entiendan.\n\nMuchos pleitos por una compra empezaron desde entonces. Las dos costumbres tenían sentido donde se aprendieron. Cuando sabes de dónde vienen las tuyas puedes escoger con cuáles te quedas, y es más fácil ver las ajenas con curiosidad.',
        task: 'Escribe una frase sobre el dinero que oías en tu infancia y en qué se te nota todavía.',
      },
    },
    {
      en: {
        title: 'Open the conversation',
        reading:
          'In many homes money only comes up when something has gone wrong, with a bill on the table and everyone tired. No wonder the subject makes people tense.\n\nChoose a quiet moment and keep it to one topic. Begin with something you both want, then show one of your own numbers before asking for theirs: "I\'d love to get through December without borrowing. Here\'s what I worked out. How do you see it?" If talking about money at home feels unsafe, or someone controls all of yours, speak first to a person you trust outside it.',
        task: 'Invite someone you feel safe with to a short talk about money. Write your opening sentence, starting with "I\'d love to…"',
      },
      es: {
        title: 'Cómo sacar el tema',
        reading:
          'En muchas casas solo se habla de dinero cuando algo salió mal, con el recibo en la mesa y todos cansados. Con razón el tema pone de nervios.\n\nBusca un rato tranquilo y trata un solo asunto. Empieza por algo que quieran en común y enseña uno de tus números antes de pedir los suyos: "Me encantaría pasar diciembre sin deudas. Hice esta cuenta, ¿cómo la ves?". Si hablar de dinero en casa te da miedo, o alguien controla todo el tuyo, acércate primero a una persona de confianza fuera de ahí.',
        task: 'Invita a alguien que te dé confianza a platicar un ratito de dinero. Escribe tu primera frase; empieza con "Me encantaría…"',
      },
    },
    {
      en: {
        title: 'Splitting costs fairly',
        reading: {
          US: 'Half each sounds fair until the incomes are different. If one person brings home $3,000 and the other $2,000, the same payment weighs more on the second.\n\nOne option is for both to give the same share of what they earn. With household costs of $2,500, they would put in $1,500 and $1,000, and each would keep half of their pay. Cooking and caring for others are contributions too, though no deposit shows them. Whatever you agree, every adult needs a little money that is theirs to decide about.',
          MX: 'Half each sounds fair until the incomes are different. If one person brings home 12,000 pesos and the other 8,000, the same payment weighs more on the second.\n\nOne option is for both to give the same share of what they earn. With household costs of 10,000, they would put in 6,000 and 4,000, and each would keep half of their pay. Cooking and caring for others are contributions too, though no deposit shows them. Whatever you agree, every adult needs a little money that is theirs to decide about.',
        },
        task: 'Write down who contributes what to your home, in money and in hours. If you live alone, use a cost you share with relatives.',
      },
      es: {
        title: 'Cuánto le toca a cada quien',
        reading: {
          US: 'Mitad y mitad suena justo hasta que los ingresos son distintos. Si una persona gana $3,000 y la otra $2,000, el mismo pago le pesa más a la segunda.\n\nUna opción es que ambas den la misma proporción de lo que ganan. Con gastos de $2,500, pondrían $1,500 y $1,000, y cada quien conservaría la mitad de su ingreso. Cocinar y cuidar a otros también es aportar, aunque no salga en ningún depósito. Acuerden lo que acuerden, toda persona adulta necesita algo de dinero sobre el que decida por su cuenta.',
          MX: 'Mitad y mitad suena justo hasta que los ingresos son distintos. Si una persona gana $12,000 y la otra $8,000, el mismo pago le pesa más a la segunda.\n\nUna opción es que ambas den la misma proporción de lo que ganan. Con gastos de $10,000, pondrían $6,000 y $4,000, y cada quien conservaría la mitad de su ingreso. Cocinar y cuidar a otros también es aportar, aunque no salga en ningún depósito. Acuerden lo que acuerden, toda persona adulta necesita algo de dinero sobre el que decida por su cuenta.',
        },
        task: 'Anota quién aporta qué en tu casa, en dinero y en horas. Si no vives con nadie, usa un gasto que compartas con tu familia.',
      },
    },
    {
      en: {
        title: 'When family asks for a loan',
        reading:
          "You think you have made a loan. Your brother thinks you have helped him out. Months later he shows up in new shoes, and you can't stop looking at them.\n\nMost of that hurt can be avoided at the start. Take a night before answering, and ask yourself how much you could go without if it never came back. Offer no more than that. Then say clearly whether it is a gift or a loan, and if it is a loan, put the amount and the date in a message. A smaller gift is sometimes easier on you both.",
        task: 'Decide the most you could lend today without touching your essentials. Zero is a valid answer. Write how you would say it.',
      },
      es: {
        title: 'Cuando te piden prestado',
        reading:
          'Tú crees que hiciste un préstamo. Tu hermano cree que le echaste la mano. Meses después llega estrenando tenis y no puedes dejar de verlos.\n\nCasi todo ese resentimiento se evita desde el principio. Tómate una noche antes de contestar y piensa de cuánto podrías prescindir si nunca regresara. No ofrezcas más que eso. Luego di con claridad si es regalo o préstamo; si es préstamo, deja la cantidad y la fecha en un mensaje. A veces regalar un poco sale mejor que prestar mucho.',
        task: 'Decide cuánto podrías prestar hoy sin tocar lo indispensable. Se vale que sea cero. Escribe cómo lo dirías.',
      },
    },
    {
      en: {
        title: 'Helping from a distance',
        reading: {
          US: 'A remittance has two prices: the fee and the exchange rate. A service with no fee can still deliver less by giving a poorer rate. To compare, ask one question: if I hand over $200 in total, how much arrives?\n\nIt also helps to agree on a regular amount and date. The person receiving can plan, and the person sending can choose a figure that holds up in a slow month, with their own rent covered.',
          MX: 'Money that travels between relatives can shrink on the way. A remittance from abroad loses some to the fee and some to the exchange rate, and a deposit at a store counter often has a charge too. To compare services, ask how many pesos arrive for the same total paid.\n\nIt also helps to agree on a regular amount and date. The person receiving can plan, and the person sending can choose a figure that holds up in a slow month, with their own rent covered.',
        },
        task: 'If your family sends money, compare what would arrive through two services. If not, add up the help you gave or received last month.',
      },
      es: {
        title: 'Ayudar desde lejos',
        reading: {
          US: 'Una remesa tiene dos precios: la comisión y el tipo de cambio. Un servicio sin comisión puede entregar menos si te paga más barato el dólar. Para comparar, haz una sola pregunta: si doy $200 en total, ¿cuánto llega?\n\nTambién ayuda acordar una cantidad y una fecha fijas. Quien recibe puede planear, y quien manda puede escoger una cifra que aguante en un mes flojo, sin descuidar su propia renta.',
          MX: 'El dinero que viaja entre familiares se encoge en el camino. A una remesa le quitan algo en la comisión y algo en el tipo de cambio, y depositar en una tienda también suele costar. Para comparar servicios, pregunta cuántos pesos llegan pagando el mismo total.\n\nTambién ayuda acordar una cantidad y una fecha fijas. Quien recibe puede planear, y quien manda puede escoger una cifra que aguante en un mes flojo, sin descuidar su propia renta.',
        },
        task: 'Si en tu familia se mandan dinero, compara cuánto llegaría con dos servicios. Si no, suma la ayuda que diste o recibiste el mes pasado.',
      },
    },
    {
      en: {
        title: 'Let a child choose',
        reading: {
          US: 'Give a child $3 at the store and you will see some serious thinking. It is enough for the stickers or the ice pop, and picking one means leaving the other.\n\nThe hard part falls to you: letting a poor choice stand, with no lecture and no rescue. Regret is very cheap at that age. Children also learn by overhearing, so let them hear you decide. "We\'re saving that for the trip" tells them that money can be steered, without handing them the adults\' worries.',
          MX: 'Give a child 20 pesos at the store and you will see some serious thinking. It is enough for the stickers or the ice pop, and picking one means leaving the other.\n\nThe hard part falls to you: letting a poor choice stand, with no lecture and no rescue. Regret is very cheap at that age. Children also learn by overhearing, so let them hear you decide. "We\'re saving that for the trip" tells them that money can be steered, without handing them the adults\' worries.',
        },
        task: 'Think of one real choice you could give a child, within something you already buy. Or write what you wish you had been taught at ten.',
      },
      es: {
        title: 'Deja que los niños escojan',
        reading: {
          US: 'Dale $3 a una niña en la tienda y verás lo que es pensar en serio. Le alcanza para las estampas o para la paleta, y escoger una cosa es dejar la otra.\n\nLo difícil te toca a ti: respetar una mala elección, sin sermón y sin rescate. A esa edad, arrepentirse sale muy barato. Los niños también aprenden de oídas, así que deja que te escuchen decidir. "Eso lo estamos guardando para el paseo" les enseña que el dinero se dirige, sin cargarles las angustias de los grandes.',
          MX: 'Dale $20 a una niña en la tienda y verás lo que es pensar en serio. Le alcanza para las estampas o para la paleta, y escoger una cosa es dejar la otra.\n\nLo difícil te toca a ti: respetar una mala elección, sin sermón y sin rescate. A esa edad, arrepentirse sale muy barato. Los niños también aprenden de oídas, así que deja que te escuchen decidir. "Eso lo estamos guardando para el paseo" les enseña que el dinero se dirige, sin cargarles las angustias de los grandes.',
        },
        task: 'Piensa qué podrías dejar que un niño elija entre lo que ya compras. O escribe qué te habría gustado aprender a los diez años.',
      },
    },
    {
      en: {
        title: 'A party you can finish paying',
        reading: {
          US: 'A birthday or a quinceañera grows one reasonable decision at a time. A few more guests need another table, and then a bigger place. Since it is all for someone you love, each no feels stingy.\n\nSettle the total before the details, based on what you can gather by the date. Then look at the guest list, which drives most of the rest: at $20 a head, twenty more people cost $400. When relatives offer to help, give them something specific, and make it easy for them to offer time in place of money.',
          MX: 'A birthday or a quinceañera grows one reasonable decision at a time. A few more guests need another table, and then a bigger place. Since it is all for someone you love, each no feels stingy.\n\nSettle the total before the details, based on what you can gather by the date. Then look at the guest list, which drives most of the rest: at 250 pesos a head, twenty more people cost 5,000. When relatives offer to help, give them something specific, and make it easy for them to offer time in place of money.',
        },
        task: 'Set a ceiling for your next family celebration. Ask the guest of honor which one thing matters most to them.',
      },
      es: {
        title: 'Una fiesta que sí se pague',
        reading: {
          US: 'Un cumpleaños o unos quince años van creciendo de poquito en poquito. Con unos invitados más hace falta otra mesa, y luego otro salón. Como todo es por alguien que quieres, cada "no" sabe a tacañería.\n\nFija el total antes que los detalles, según lo que puedas juntar para la fecha. Después mira la lista de invitados, que mueve casi todo lo demás: a $20 por persona, veinte más son $400. Si salen padrinos, encárgales algo concreto y dales la opción de ayudar con tiempo en vez de dinero.',
          MX: 'Un cumpleaños o unos quince años van creciendo de poquito en poquito. Con unos invitados más hace falta otra mesa, y luego otro salón. Como todo es por alguien que quieres, cada "no" sabe a tacañería.\n\nFija el total antes que los detalles, según lo que puedas juntar para la fecha. Después mira la lista de invitados, que mueve casi todo lo demás: a $250 por persona, veinte más son $5,000. Si salen padrinos, encárgales algo concreto y dales la opción de ayudar con tiempo en vez de dinero.',
        },
        task: 'Ponle tope a tu próximo festejo familiar. Pregúntale a quien van a festejar qué es lo que más le importa.',
      },
    },
  ],
};
