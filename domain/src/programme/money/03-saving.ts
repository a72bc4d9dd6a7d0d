import type { ProgrammeWeek } from '../lesson';

export const SAVING_WEEK: ProgrammeWeek = {
  theme: { en: 'Saving', es: 'Ahorro' },
  lessons: [
    {
      en: {
        title: 'Small enough to repeat',
        reading: {
          US: 'Many people are waiting for a better income before they start saving. Meanwhile they miss the practice, which is free: putting something aside and leaving it there.\n\nChoose an amount you could manage in your worst week. It may be $2, which makes $104 in a year. A large amount that you have to take back after three days mostly teaches you that saving fails. A small one that stays put gives you something to build on when there is more.',
          MX: 'Many people are waiting for a better income before they start saving. Meanwhile they miss the practice, which is free: putting something aside and leaving it there.\n\nChoose an amount you could manage in your worst week. It may be 10 pesos, which makes 520 pesos in a year. A large amount that you have to take back after three days mostly teaches you that saving fails. A small one that stays put gives you something to build on when there is more.',
        },
        task: 'Choose your weekly amount. If you have it, set it aside and log it below as a saving. If not, write down the day you will try.',
      },
      es: {
        title: 'Poquito, pero seguido',
        reading: {
          US: 'Mucha gente espera a ganar más para empezar a ahorrar. Mientras tanto se pierde la práctica, que es gratis: apartar algo y dejarlo en paz.\n\nEscoge una cantidad que aguantes hasta en tu peor semana. Pueden ser $2, que en un año se vuelven $104. Si guardas mucho y a los tres días tienes que sacarlo, te quedas con la idea de que ahorrar no se te da. Si guardas poco y ahí sigue, ya tienes el hábito para cuando haya más.',
          MX: 'Mucha gente espera a ganar más para empezar a ahorrar. Mientras tanto se pierde la práctica, que es gratis: apartar algo y dejarlo en paz.\n\nEscoge una cantidad que aguantes hasta en tu peor semana. Pueden ser $10, que en un año se vuelven $520. Si guardas mucho y a los tres días tienes que sacarlo, te quedas con la idea de que ahorrar no se te da. Si guardas poco y ahí sigue, ya tienes el hábito para cuando haya más.',
        },
        task: 'Elige tu cantidad semanal. Si la tienes, apártala y anótala aquí abajo como ahorro. Si no, escribe qué día lo vas a intentar.',
      },
    },
    {
      en: {
        title: 'Save on the day it arrives',
        reading: {
          US: 'Saving whatever is left over puts your goal at the end of a very long line. Every errand and craving gets a turn first, and by the end of the pay period there is seldom anything to hand out.\n\nMove your small amount to the day the money comes in. Many employers can split a direct deposit between two accounts, and most banks can schedule a transfer. If you are paid in cash, take your share out before you put the rest in your wallet.',
          MX: 'Saving whatever is left over puts your goal at the end of a very long line. Every errand and craving gets a turn first, and by the end of the quincena there is seldom anything to hand out.\n\nMove your small amount to the day the money comes in. Many banking apps can schedule a transfer or fill an apartado on the date you choose. If you are paid in cash, take your share out before you put the rest in your wallet.',
        },
        task: 'Set a reminder for the next day you get paid, with your savings amount in its title.',
      },
      es: {
        title: 'Aparta el día que cobras',
        reading: {
          US: 'Ahorrar lo que sobre es mandar tu meta al final de una fila muy larga. Antes pasan todos los pendientes y todos los antojos, y cuando se acaba el cheque casi nunca queda qué repartir.\n\nPasa tu pequeña cantidad al día en que entra el dinero. En muchos trabajos pueden dividir tu depósito directo en dos cuentas, y casi cualquier banco deja programar una transferencia. Si cobras en efectivo, separa tu parte antes de guardar lo demás en la cartera.',
          MX: 'Ahorrar lo que sobre es mandar tu meta al final de una fila muy larga. Antes pasan todos los pendientes y todos los antojos, y cuando se acaba la quincena casi nunca queda qué repartir.\n\nPasa tu pequeña cantidad al día en que entra el dinero. Muchas aplicaciones de banco dejan programar una transferencia o un apartado para la fecha que elijas. Si cobras en efectivo, separa tu parte antes de guardar lo demás en la cartera.',
        },
        task: 'Pon un recordatorio para tu próximo día de pago y escribe en el título cuánto vas a apartar.',
      },
    },
    {
      en: {
        title: 'Give savings their own place',
        reading:
          'Savings that sit with the grocery money get spent on groceries, without anyone ever deciding to. You see one balance and naturally treat it as available.\n\nA little distance helps. A separate account with no monthly fee works well, especially if you leave its card at home. An envelope will do while the amount is small, though cash can be lost or stolen. Whichever you use, name it. Taking money out of "Ana\'s glasses" makes you pause in a way that "Account 2" never will.',
        task: 'Choose where your savings will live and label it with their purpose, even if it is empty for now.',
      },
      es: {
        title: 'Un lugar aparte',
        reading:
          'El ahorro que vive junto al dinero del mandado acaba en el mandado, sin que nadie lo decida. Ves un solo saldo y, claro, lo das por disponible.\n\nUn poco de distancia ayuda. Sirve otra cuenta que no cobre mensualidad, sobre todo si dejas esa tarjeta en casa. Mientras sea poco basta un sobre, aunque el efectivo se puede perder o te lo pueden robar. Uses lo que uses, ponle nombre. Cuesta más trabajo sacarle dinero a "Los lentes de Ana" que a "Cuenta 2".',
        task: 'Decide dónde va a vivir tu ahorro y ponle el nombre de su propósito, aunque por ahora no tenga nada.',
      },
    },
    {
      en: {
        title: 'A price and a date',
        reading: {
          US: 'Remember the reason you wrote down last week? Today it gets a price. Once you know the cost, a simple division tells you how far away it is.\n\nSomething that costs $240 takes 24 weeks at $10 a week, or 48 weeks at $5. If the date feels too distant, look for a simpler version or split it into stages. Be careful about raising the weekly amount just to like the answer better. The slower pace arrives too.',
          MX: 'Remember the reason you wrote down last week? Today it gets a price. Once you know the cost, a simple division tells you how far away it is.\n\nSomething that costs 2,400 pesos takes 24 weeks at 100 pesos a week, or 48 weeks at 50. If the date feels too distant, look for a simpler version or split it into stages. Be careful about raising the weekly amount just to like the answer better. The slower pace arrives too.',
        },
        task: 'Estimate what your goal costs and divide it by your weekly amount. Write down the month you would reach it.',
      },
      es: {
        title: 'Con precio y con fecha',
        reading: {
          US: '¿Te acuerdas del motivo que escribiste la semana pasada? Hoy toca ponerle precio. Sabiendo cuánto cuesta, una división te dice qué tan lejos queda.\n\nAlgo de $240 se junta en 24 semanas guardando $10 cada una, o en 48 guardando $5. Si la fecha se te hace lejana, busca una versión más sencilla o pártela en etapas. Ojo con subir la cantidad semanal nada más para que te guste el resultado. A paso lento también se llega.',
          MX: '¿Te acuerdas del motivo que escribiste la semana pasada? Hoy toca ponerle precio. Sabiendo cuánto cuesta, una división te dice qué tan lejos queda.\n\nAlgo de $2,400 se junta en 24 semanas guardando $100 cada una, o en 48 guardando $50. Si la fecha se te hace lejana, busca una versión más sencilla o pártela en etapas. Ojo con subir la cantidad semanal nada más para que te guste el resultado. A paso lento también se llega.',
        },
        task: 'Calcula cuánto cuesta tu meta y divídelo entre tu cantidad semanal. Anota en qué mes la alcanzarías.',
      },
    },
    {
      en: {
        title: 'What a tanda does well',
        reading: {
          US: 'In a savings circle, known in many families as a tanda, ten people might put in $50 a week and take turns receiving $500. An early turn works like a loan without interest. A late one is savings that other people are holding for you.\n\nIt works because there is a fixed date and someone expecting you. Its weakness is that nothing insures the money if a member stops paying. Join only people you know well, or borrow just the useful part: company.',
          MX: 'In a tanda, ten people might put in 200 pesos a week and take turns receiving 2,000. An early turn works like a loan without interest. A late one is savings that other people are holding for you.\n\nIt works because there is a fixed date and someone expecting you. Its weakness is that nothing insures the money if a member stops paying. Join only people you know well, or borrow just the useful part: company.',
        },
        task: 'Message someone you trust and ask them to check on your savings once a week. No money needs to change hands.',
      },
      es: {
        title: 'Lo bueno de la tanda',
        reading: {
          US: 'En una tanda, diez personas ponen, digamos, $50 por semana y se turnan para recibir $500. Si te toca de los primeros números, es como un préstamo sin intereses. Si te toca de los últimos, es un ahorro que está en manos de otros.\n\nFunciona porque hay fecha fija y alguien a quien no quieres quedarle mal. Su punto débil es que ningún seguro responde si alguien deja de pagar. Éntrale solo con gente que conozcas bien, o cópiale nada más lo mejor: la compañía.',
          MX: 'En una tanda, diez personas ponen, digamos, $200 por semana y se turnan para recibir $2,000. Si te toca de los primeros números, es como un préstamo sin intereses. Si te toca de los últimos, es un ahorro que está en manos de otros.\n\nFunciona porque hay fecha fija y alguien a quien no quieres quedarle mal. Su punto débil es que ningún seguro responde si alguien deja de pagar. Éntrale solo con gente que conozcas bien, o cópiale nada más lo mejor: la compañía.',
        },
        task: 'Escríbele a alguien de confianza y pídele que te pregunte por tu ahorro una vez a la semana. No hace falta darle dinero.',
      },
    },
    {
      en: {
        title: 'Before extra money lands',
        reading: {
          US: 'A tax refund or a bonus can be spent three times in your head before it arrives. Because it feels like a prize, it slips past the care you give your regular pay, although you worked for it just the same.\n\nDivide it ahead of time, in shares, so the rule fits any amount. You might send half to what is overdue, a quarter to savings and a quarter to something you enjoy. Then wait until it is in your hands before you commit any of it.',
          MX: 'The aguinaldo, or a share of utilidades, can be spent three times in your head before it arrives. Because it feels like a prize, it slips past the care you give your regular pay, although you worked for it just the same.\n\nDivide it ahead of time, in shares, so the rule fits any amount. You might send half to what is overdue, a quarter to savings and a quarter to something you enjoy. Then wait until it is in your hands before you commit any of it.',
        },
        task: 'Write your own rule for the next extra money you receive, even if it is only a small gift.',
      },
      es: {
        title: 'Antes de que llegue el extra',
        reading: {
          US: 'El reembolso de impuestos o un bono se pueden gastar tres veces en la imaginación antes de llegar. Como saben a premio, no los cuidas igual que tu sueldo, aunque te costaron el mismo trabajo.\n\nRepártelos desde antes y por partes, para que la regla sirva con cualquier cantidad. Podría ser la mitad para ponerte al corriente, una cuarta parte al ahorro y otra cuarta para un gusto. Eso sí, no comprometas nada hasta tener el dinero en la mano.',
          MX: 'El aguinaldo o las utilidades se pueden gastar tres veces en la imaginación antes de llegar. Como saben a premio, no los cuidas igual que tu sueldo, aunque te costaron el mismo trabajo.\n\nRepártelos desde antes y por partes, para que la regla sirva con cualquier cantidad. Podría ser la mitad para ponerte al corriente, una cuarta parte al ahorro y otra cuarta para un gusto. Eso sí, no comprometas nada hasta tener el dinero en la mano.',
        },
        task: 'Escribe tu propia regla para el próximo dinero extra que recibas, aunque sea un regalito.',
      },
    },
    {
      en: {
        title: 'Where did the savings go?',
        reading: {
          US: 'You bring lunch from home and tell yourself you saved $8. A week later, try to find that money. It stayed in your wallet and left with something else.\n\nSpending less only becomes savings after a second step, which is moving the difference. Do it the same day, while you still remember. This works especially well when you cancel a service or finish paying for something: you already know how to live without that amount, so it can keep going out, now to your goal.',
          MX: 'You bring lunch from home and tell yourself you saved 60 pesos. A week later, try to find that money. It stayed in your wallet and left with something else.\n\nSpending less only becomes savings after a second step, which is moving the difference. Do it the same day, while you still remember. This works especially well when you cancel a service or finish paying for something: you already know how to live without that amount, so it can keep going out, now to your goal.',
        },
        task: 'Think of one expense you skipped or canceled lately. If any of it is still free, set it aside and log it. Otherwise, choose the next one to catch.',
      },
      es: {
        title: '¿Y lo que te ahorraste?',
        reading: {
          US: 'Llevas comida de tu casa y piensas que te ahorraste $8. Una semana después, intenta encontrarlos. Se quedaron en la cartera y se fueron en otra cosa.\n\nPara que gastar menos se vuelva ahorro falta un segundo paso: mover la diferencia. Hazlo ese mismo día, antes de que se te olvide. Funciona muy bien cuando cancelas un servicio o terminas de pagar algo: ya sabes vivir sin esa cantidad, así que puede seguir saliendo, ahora rumbo a tu meta.',
          MX: 'Llevas comida de tu casa y piensas que te ahorraste $60. Una semana después, intenta encontrarlos. Se quedaron en la cartera y se fueron en otra cosa.\n\nPara que gastar menos se vuelva ahorro falta un segundo paso: mover la diferencia. Hazlo ese mismo día, antes de que se te olvide. Funciona muy bien cuando cancelas un servicio o terminas de pagar algo: ya sabes vivir sin esa cantidad, así que puede seguir saliendo, ahora rumbo a tu meta.',
        },
        task: 'Piensa en un gasto que evitaste o cancelaste hace poco. Si algo de eso sigue libre, apártalo y anótalo. Si no, elige el próximo que vas a rescatar.',
      },
    },
  ],
};
