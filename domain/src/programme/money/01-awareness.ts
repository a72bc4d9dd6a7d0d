import type { ProgrammeWeek } from '../lesson';

export const AWARENESS_WEEK: ProgrammeWeek = {
  theme: { en: 'Take stock', es: 'Haz cuentas' },
  lessons: [
    {
      en: {
        title: 'Look at the number',
        reading:
          "When money is tight, not looking can feel like a rest. But the worry doesn't leave. It just loses its edges, and follows you into every purchase as a vague question: can I afford this?\n\nA number, even one you don't like, is something you can work with. It says where you are today, and nothing about what you are worth or where you will be in a year.",
        task: 'Count your cash, check each account, and write down the total you have today.',
      },
      es: {
        title: 'Mira el número',
        reading:
          'Cuando el dinero anda justo, no revisar se siente como un descanso. Pero la preocupación no se va. Solo se vuelve borrosa y te acompaña en cada compra con la misma duda: ¿sí me alcanza?\n\nCon un número, aunque no te guste, ya puedes trabajar. Te dice dónde estás hoy. No dice cuánto vales ni dónde vas a estar dentro de un año.',
        task: 'Cuenta tu efectivo, revisa cada cuenta y anota el total que tienes hoy.',
      },
    },
    {
      en: {
        title: 'What really comes in',
        reading: {
          US: 'The salary you would tell someone is not the money you get to use. Taxes, insurance and retirement contributions leave your paycheck before it reaches you. If you sell things, part of each payment belongs to the next order.\n\nPlan with what is left, your take-home pay. If it changes from month to month, use a slow month. Then a good one is a relief instead of a requirement.',
          MX: 'The salary you would tell someone is not the money you get to use. Income tax, IMSS and perhaps a housing loan leave your quincena before it reaches you. If you sell things, part of each payment belongs to the next order.\n\nPlan with what is left, your net income. If it changes from month to month, use a slow month. Then a good one is a relief instead of a requirement.',
        },
        task: 'Add up what actually reached your hands last month, and write it next to your total from yesterday.',
      },
      es: {
        title: 'Lo que de verdad entra',
        reading: {
          US: 'El sueldo que dices ganar no es el dinero que puedes usar. Los impuestos, el seguro y el ahorro para el retiro salen de tu cheque antes de que te llegue. Si vendes, una parte de cada cobro es para volver a surtirte.\n\nPlanea con lo que queda, tu ingreso neto. Si cambia de un mes a otro, toma un mes flojo. Así, un mes bueno es un respiro y no una obligación.',
          MX: 'El sueldo que dices ganar no es el dinero que puedes usar. El ISR, el IMSS y quizá el crédito de la casa salen de tu quincena antes de que te llegue. Si vendes, una parte de cada cobro es para volver a surtirte.\n\nPlanea con lo que queda, tu ingreso neto. Si cambia de un mes a otro, toma un mes flojo. Así, un mes bueno es un respiro y no una obligación.',
        },
        task: 'Suma lo que realmente llegó a tus manos el mes pasado y anótalo junto a tu total de ayer.',
      },
    },
    {
      en: {
        title: 'Money already promised',
        reading:
          'On payday your balance looks like it is all yours. Much of it already has an owner: the landlord, the power company, the phone plan, the school. These are your fixed costs, and they arrive whether or not you remembered them.\n\nSubtract them from what comes in and you have the amount you actually decide about. It is smaller than your balance, and far more useful to know in a store.',
        task: 'List your fixed payments for a month, and subtract them from the income you wrote down.',
      },
      es: {
        title: 'Dinero que ya tiene dueño',
        reading:
          'El día de pago parece que todo el saldo es tuyo. Buena parte ya tiene dueño: la renta, la luz, el teléfono, la escuela. Son tus gastos fijos, y llegan te acuerdes de ellos o no.\n\nRéstalos de lo que entra y tendrás la cantidad sobre la que de verdad decides. Es más chica que tu saldo, pero sirve mucho más tenerla en mente cuando estás en la tienda.',
        task: 'Haz la lista de tus pagos fijos de un mes y réstalos del ingreso que anotaste.',
      },
    },
    {
      en: {
        title: 'Find a small leak',
        reading: {
          US: "Big purchases get thought about. Small ones slip by because each seems too little to matter. A $4 drink on five days a week comes to $1,040 in a year.\n\nThat doesn't make it wrong. If it is the best moment of your morning, keep it and enjoy it. Look instead for the one you buy without noticing and wouldn't miss.",
          MX: "Big purchases get thought about. Small ones, the gastos hormiga, slip by because each seems too little to matter. A 25-peso soda on five days a week comes to 6,500 pesos in a year.\n\nThat doesn't make it wrong. If it is the best moment of your morning, keep it and enjoy it. Look instead for the one you buy without noticing and wouldn't miss.",
        },
        task: 'Pick one small thing you buy often. Multiply what it costs you in a week by 52.',
      },
      es: {
        title: 'Encuentra un gasto hormiga',
        reading: {
          US: 'Las compras grandes se piensan. Las chicas se cuelan porque cada una parece poca cosa. Una bebida de $4, cinco días a la semana, suma $1,040 en un año.\n\nEso no quiere decir que esté mal. Si es el mejor momento de tu mañana, consérvala y disfrútala. Busca más bien lo que compras sin darte cuenta y no extrañarías.',
          MX: 'Las compras grandes se piensan. Las chicas se cuelan porque cada una parece poca cosa. Un refresco de $25, cinco días a la semana, suma $6,500 en un año.\n\nEso no quiere decir que esté mal. Si es el mejor momento de tu mañana, consérvalo y disfrútalo. Busca más bien lo que compras sin darte cuenta y no extrañarías.',
        },
        task: 'Elige algo chico que compres seguido. Multiplica por 52 lo que te cuesta a la semana.',
      },
    },
    {
      en: {
        title: 'Charges on autopilot',
        reading:
          'At least a small purchase asks you each time. A subscription asked once, perhaps during a free trial, and has taken your silence as a yes ever since.\n\nDeleting an app does not cancel its charge. The place to find these is your statement, or the subscriptions page of your phone. For each one, ask: if I did not have this, would I sign up today at this price?',
        task: "Read last month's charges and mark those that repeat. Cancel one that you would not choose again.",
      },
      es: {
        title: 'Cobros en automático',
        reading:
          'Un gasto hormiga por lo menos te pregunta cada vez. Una suscripción te preguntó una sola vez, quizá con una prueba gratis, y desde entonces toma tu silencio como un sí.\n\nBorrar una aplicación no cancela su cobro. Búscalos en tu estado de cuenta o en la sección de suscripciones de tu celular. Con cada uno pregúntate: si no lo tuviera, ¿lo contrataría hoy a este precio?',
        task: 'Revisa los cargos del mes pasado y marca los que se repiten. Cancela uno que no volverías a elegir.',
      },
    },
    {
      en: {
        title: 'Write it as you pay',
        reading:
          "Your bills leave a record. The rest, especially cash, depends on your memory, and by Sunday it has lost the parking, the tip and the snack on the way home.\n\nSo note each expense while the change is still in your hand. An amount and one word are enough. Don't try to spend differently yet. For now you are only collecting facts, and a missed one is no reason to stop.",
        task: 'Add everything you have spent today below. If you have spent nothing, add yesterday’s last purchase.',
      },
      es: {
        title: 'Anótalo al pagar',
        reading:
          'Los recibos dejan huella. Lo demás, sobre todo el efectivo, depende de tu memoria, y para el domingo ya se le perdieron el pasaje, la propina y el antojo de regreso a casa.\n\nPor eso, anota cada gasto con el cambio todavía en la mano. Basta la cantidad y una palabra. Aún no intentes gastar distinto. Por ahora solo estás juntando datos, y si se te pasa uno no es motivo para dejarlo.',
        task: 'Anota aquí abajo todo lo que has gastado hoy. Si no has gastado, anota tu última compra de ayer.',
      },
    },
    {
      en: {
        title: 'What was worth it',
        reading:
          'You now know what comes in, what is promised and where some of the rest goes. One thing is missing from those numbers: what each expense gave you. Two purchases of the same size can leave a good memory and nothing at all.\n\nManaging money well is mostly moving it from the second kind to the first. That is easier to keep up than cutting everything, because you get something in return.',
        task: 'Go over this week’s spending. Write down the purchase you would gladly repeat and the one you would undo.',
      },
      es: {
        title: 'Lo que sí valió la pena',
        reading:
          'Ya sabes cuánto entra, cuánto está comprometido y a dónde se va parte del resto. A esos números les falta algo: lo que te dejó cada gasto. De dos compras del mismo precio, una puede dejarte un buen recuerdo y la otra, nada.\n\nManejar bien el dinero es, sobre todo, pasarlo de las segundas a las primeras. Eso se sostiene mejor que recortarlo todo, porque recibes algo a cambio.',
        task: 'Repasa tus gastos de la semana. Anota la compra que repetirías con gusto y la que echarías para atrás.',
      },
    },
  ],
};
