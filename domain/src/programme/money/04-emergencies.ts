import type { ProgrammeWeek } from '../lesson';

export const EMERGENCIES_WEEK: ProgrammeWeek = {
  theme: { en: 'Emergencies', es: 'Imprevistos' },
  lessons: [
    {
      en: {
        title: 'Your first cushion',
        reading:
          'You may have heard that you should have several months of expenses put away. From zero, that can sound like a reason to give up.\n\nStart with the size of one ordinary mishap: a flat tire, or a visit to the doctor with the prescription. Without a cushion, a problem like that often becomes a loan that lasts much longer than the problem did. Your own past is the best guide to the amount. Until you get there, it is reasonable for the cushion to come ahead of other goals.',
        task: 'Recall your last two unexpected expenses and what they cost. Write down the smaller one as your first cushion target.',
      },
      es: {
        title: 'Tu primer colchón',
        reading:
          'Quizá has oído que hay que tener guardados varios meses de gastos. Cuando partes de cero, eso desanima a cualquiera.\n\nEmpieza por lo que cuesta un contratiempo común: una llanta ponchada, o una consulta con todo y medicinas. Sin colchón, algo así suele convertirse en un préstamo que dura mucho más que el problema. Lo que ya te ha pasado es la mejor guía para fijar la cantidad. Mientras la juntas, se vale que el colchón vaya antes que tus otras metas.',
        task: 'Recuerda tus dos últimos imprevistos y cuánto costaron. Anota el más barato como la primera meta de tu colchón.',
      },
    },
    {
      en: {
        title: 'What counts as an emergency',
        reading:
          "As soon as there is money put away, all sorts of things start to look urgent. A sale ends tonight. A cousin is getting married.\n\nTry this test: if I wait two weeks, will it harm someone's health, our home or my ability to earn? A broken phone passes if your customers reach you on it. A slow phone can wait. The test also works in the other direction, giving you permission to use the money for a toothache you might otherwise put up with.",
        task: 'Write down two things you would use your cushion for, and one tempting thing you would not.',
      },
      es: {
        title: 'Qué sí es una emergencia',
        reading:
          'En cuanto hay dinero guardado, todo empieza a parecer urgente. Que la oferta se acaba hoy. Que se casa la prima.\n\nHaz esta prueba: si espero dos semanas, ¿se afecta la salud de alguien, la casa o mi forma de ganarme la vida? Un celular descompuesto la pasa si ahí te buscan tus clientes. Uno lento puede esperar. La prueba también sirve al revés, porque te da permiso de usar el dinero en ese dolor de muela que pensabas aguantarte.',
        task: 'Escribe dos cosas para las que sí usarías tu colchón y una, muy tentadora, para la que no.',
      },
    },
    {
      en: {
        title: 'The bare-bones month',
        reading: {
          US: 'If your income stopped, you would not go on spending as you do now. You would keep the payments at the top of your list and pause the rest. That reduced month is the one a cushion has to cover.\n\nKnowing its price lets you measure savings in time. If the basics cost $1,800 for thirty days, every $60 you put away buys one day to look for work or get well. And should that month ever come, you will already know what to pause.',
          MX: 'If your income stopped, you would not go on spending as you do now. You would keep the payments at the top of your list and pause the rest. That reduced month is the one a cushion has to cover.\n\nKnowing its price lets you measure savings in time. If the basics cost 7,500 pesos for thirty days, every 250 pesos you put away buys one day to look for work or get well. And should that month ever come, you will already know what to pause.',
        },
        task: 'Add up one month of essentials only and divide by 30. Write down what one day of breathing room costs.',
      },
      es: {
        title: 'Un mes con lo mínimo',
        reading: {
          US: 'Si dejara de entrar dinero, no seguirías gastando igual. Conservarías los primeros pagos de tu lista y pondrías en pausa lo demás. Ese mes recortado es el que tu colchón tiene que cubrir.\n\nCuando sabes cuánto cuesta, puedes medir tu ahorro en tiempo. Si lo básico sale en $1,800 por treinta días, cada $60 que guardas te compran un día para buscar trabajo o recuperarte. Y si ese mes llega, ya sabrás qué suspender desde el principio.',
          MX: 'Si dejara de entrar dinero, no seguirías gastando igual. Conservarías los primeros pagos de tu lista y pondrías en pausa lo demás. Ese mes recortado es el que tu colchón tiene que cubrir.\n\nCuando sabes cuánto cuesta, puedes medir tu ahorro en tiempo. Si lo básico sale en $7,500 por treinta días, cada $250 que guardas te compran un día para buscar trabajo o recuperarte. Y si ese mes llega, ya sabrás qué suspender desde el principio.',
        },
        task: 'Suma solo lo indispensable de un mes y divídelo entre 30. Anota cuánto te cuesta un día de tranquilidad.',
      },
    },
    {
      en: {
        title: 'Could you reach it tonight?',
        reading:
          'Picture needing a ride to the hospital at two in the morning. Money that you lent to your brother is no help then. Neither is a deposit locked until spring, or a ring you would have to sell.\n\nEmergency money has to be easy to reach, even if that means it earns little. As yours grows, keep most of it in an account you can draw on any day, and a small part in cash. Small bills still work when the power is out and card readers are down.',
        task: 'Write down how you would pay for an urgent ride tonight if your phone had no battery. Note what is missing.',
      },
      es: {
        title: '¿Lo tendrías esta noche?',
        reading:
          'Imagina que necesitas un taxi al hospital a las dos de la mañana. A esa hora no te sirve lo que le prestaste a tu hermano. Tampoco un depósito a plazo ni un anillo que primero habría que vender.\n\nEl dinero para emergencias tiene que estar a la mano, aunque rinda poco. Conforme crezca, deja la mayor parte en una cuenta de la que puedas sacar cualquier día, y un poco en efectivo. Los billetes chicos siguen funcionando cuando se va la luz y no hay sistema.',
        task: 'Escribe cómo pagarías hoy en la noche un traslado urgente si tu celular no tuviera pila. Anota qué te falta.',
      },
    },
    {
      en: {
        title: 'Call before it is due',
        reading:
          'When you can see that a payment won\'t be ready, the natural thing is to go quiet. Yet the days before the due date are when you have the most options, since no late fee has been added and nobody has had to chase you.\n\nBring a specific offer: "I can pay half on the 5th and the rest on the 20th. Can we do that without a fee?" Offer only what you can keep to, and ask for the answer in writing. They may refuse, but asking costs nothing.',
        task: 'Draft that message for the bill that would worry you most, with amounts and dates. Keep it, or send it if you need it now.',
      },
      es: {
        title: 'Avisa antes de que venza',
        reading:
          'Cuando ves que no vas a completar un pago, lo natural es no decir nada. Pero los días antes del vencimiento son los de más opciones: todavía no hay recargos y nadie ha tenido que andarte buscando.\n\nLlega con una propuesta concreta: "Puedo pagar la mitad el día 5 y el resto el 20. ¿Se podría sin recargo?". Ofrece solo lo que vas a poder cumplir y pide la respuesta por escrito. A lo mejor te dicen que no, pero nada pierdes con preguntar.',
        task: 'Redacta ese mensaje, con cantidades y fechas, para el pago que más te preocuparía. Guárdalo, o mándalo si ya te hace falta.',
      },
    },
    {
      en: {
        title: 'Help that costs no money',
        reading: {
          US: "A neighbor who can watch the children saves you a day's pay. A friend with a truck saves you a tow. People like these are part of your emergency fund, and you are probably part of theirs.\n\nThere is public help too. In most of the country, dialing 211 connects you with local programs for food, rent and utilities. Requirements vary from place to place, and they are much easier to look into before you are frightened and in a hurry.",
          MX: "A neighbor who can watch the children saves you a day's pay. A friend with a truck saves you a tow. People like these are part of your emergency fund, and you are probably part of theirs.\n\nThere is public help too. Your local DIF can tell you about food support and low-cost services, and the public centro de salud is a place to ask about care. Requirements vary from place to place, and they are much easier to look into before you are frightened and in a hurry.",
        },
        task: 'Save the numbers of two people and one local service you could turn to. Think of one favor you could offer in return.',
      },
      es: {
        title: 'Ayuda que no cuesta',
        reading: {
          US: 'La vecina que te cuida a los niños te salva un día de sueldo. El amigo con camioneta te ahorra la grúa. Esa gente es parte de tu fondo de emergencia, y seguramente tú eres parte del suyo.\n\nTambién hay apoyos públicos. En casi todo el país puedes marcar 211 y preguntar por programas locales de comida, renta y servicios; pide que te atiendan en español. Los requisitos cambian según el lugar, y es mucho más fácil averiguarlos sin el susto encima.',
          MX: 'La vecina que te cuida a los niños te salva un día de sueldo. El amigo con camioneta te ahorra la grúa. Esa gente es parte de tu fondo de emergencia, y seguramente tú eres parte del suyo.\n\nTambién hay apoyos públicos. En el DIF de tu localidad te orientan sobre apoyos alimentarios y servicios de bajo costo, y en el centro de salud, sobre consultas. Los requisitos cambian según el lugar, y es mucho más fácil averiguarlos sin el susto encima.',
        },
        task: 'Guarda los teléfonos de dos personas y de un servicio local a los que podrías acudir. Piensa qué favor podrías ofrecer tú.',
      },
    },
    {
      en: {
        title: 'After you use it',
        reading:
          "It takes months to gather and one afternoon at the mechanic's to spend. Watching a cushion go back to zero hurts, and this is where many people decide there was no point.\n\nConsider how that afternoon would have gone without it. The repair would have cost the same, and you would still owe it, with interest. The money did its job. Refill it at your usual pace, with no punishing month to catch up. If the same surprise keeps returning, give it a line among your yearly bills.",
        task: 'Write two sentences to read on the day you empty your cushion. Include the amount you will start again with.',
      },
      es: {
        title: 'Después de usarlo',
        reading:
          'Se junta en meses y se va en una tarde en el taller. Duele ver el colchón otra vez en ceros, y es ahí donde mucha gente concluye que no tenía caso.\n\nPiensa cómo habría sido esa tarde sin él. La compostura habría costado lo mismo y todavía la deberías, con intereses. Ese dinero cumplió. Vuelve a juntarlo a tu ritmo de siempre, sin castigarte un mes para reponerlo. Y si la misma sorpresa se repite, dale su renglón entre los gastos de cada año.',
        task: 'Escribe dos frases para leerlas el día que vacíes tu colchón. Incluye con cuánto vas a volver a empezar.',
      },
    },
  ],
};
