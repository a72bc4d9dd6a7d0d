import type { ProgrammeWeek } from '../lesson';

export const INCOME_WEEK: ProgrammeWeek = {
  theme: { en: 'Income', es: 'Ingresos' },
  lessons: [
    {
      en: {
        title: { US: 'Read your pay stub', MX: 'Read your pay slip' },
        reading: {
          US: 'So far you have mostly watched money go out. This week is about how it comes in, starting with the document that few people open.\n\nA pay stub lists what you earned, what was taken out and what remained. Check the days or hours first, including overtime. Then see whether you can name each deduction, such as income tax, Social Security and Medicare. Payroll offices make mistakes, like continuing to collect on a loan that has ended. Your own note of the hours you worked makes those much easier to correct.',
          MX: 'So far you have mostly watched money go out. This week is about how it comes in, starting with the document that few people open.\n\nA recibo de nómina lists what you earned, what was taken out and what remained. Check the days or hours first, including overtime. Then see whether you can name each deduction, such as ISR, IMSS or an Infonavit loan. Payroll offices make mistakes, like continuing to collect on a loan that has ended. Your own note of the hours you worked makes those much easier to correct.',
        },
        task: "Read your latest pay record and mark any line you can't explain. If you don't get one, note this week's hours and what you were paid.",
      },
      es: {
        title: { US: 'Lee tu talón de pago', MX: 'Lee tu recibo de nómina' },
        reading: {
          US: 'Hasta ahora has visto sobre todo cómo sale el dinero. Esta semana toca ver cómo entra, empezando por un papel que casi nadie abre.\n\nEl talón de pago dice cuánto ganaste, cuánto te descontaron y cuánto quedó. Revisa primero los días o las horas, incluidas las extra. Luego fíjate si reconoces cada descuento, como los impuestos, el Seguro Social y Medicare. En nómina también se equivocan, y a veces siguen cobrando un préstamo que ya terminó. Si llevas tu propia cuenta de horas, es más fácil aclararlo.',
          MX: 'Hasta ahora has visto sobre todo cómo sale el dinero. Esta semana toca ver cómo entra, empezando por un papel que casi nadie abre.\n\nEl recibo de nómina dice cuánto ganaste, cuánto te descontaron y cuánto quedó. Revisa primero los días o las horas, incluidas las extra. Luego fíjate si reconoces cada descuento, como el ISR, el IMSS o el crédito Infonavit. En nómina también se equivocan, y a veces siguen cobrando un préstamo que ya terminó. Si llevas tu propia cuenta de horas, es más fácil aclararlo.',
        },
        task: 'Lee tu último comprobante de pago y marca lo que no entiendas. Si no te dan uno, anota tus horas de esta semana y lo que cobraste.',
      },
    },
    {
      en: {
        title: 'Even out the good weeks',
        reading: {
          US: 'When you live on tips, sales or odd jobs, a good week feels like the new normal and a bad one like a disaster. Think of a water tank, which fills unevenly and still gives a steady flow.\n\nSay four weeks bring $700, $300, $600 and $400. Put it all in one place and draw $450 each week. The strong weeks cover the weak ones, and $200 is still there at the end. Begin on a good week, and keep your draw below your average.',
          MX: 'When you live on tips, sales or odd jobs, a good week feels like the new normal and a bad one like a disaster. Think of a water tank, which fills unevenly and still gives a steady flow.\n\nSay four weeks bring 2,800, 1,200, 2,400 and 1,600 pesos. Put it all in one place and draw 1,800 each week. The strong weeks cover the weak ones, and 800 is still there at the end. Begin on a good week, and keep your draw below your average.',
        },
        task: 'Write down what came in during each of the last four weeks. Choose a weekly amount that those weeks could have sustained.',
      },
      es: {
        title: 'Empareja tus semanas',
        reading: {
          US: 'Cuando vives de propinas, ventas o trabajitos, una semana buena parece que va a durar y una mala parece el fin. Piensa en un tinaco: se llena a ratos, pero el agua sale pareja.\n\nSupón que en cuatro semanas entran $700, $300, $600 y $400. Júntalo todo en un lugar y págate $450 por semana. Las fuertes cubren a las flojas y al final todavía quedan $200. Arranca en una semana buena y procura que tu pago quede por debajo de tu promedio.',
          MX: 'Cuando vives de propinas, ventas o trabajitos, una semana buena parece que va a durar y una mala parece el fin. Piensa en un tinaco: se llena a ratos, pero el agua sale pareja.\n\nSupón que en cuatro semanas entran $2,800, $1,200, $2,400 y $1,600. Júntalo todo en un lugar y págate $1,800 por semana. Las fuertes cubren a las flojas y al final todavía quedan $800. Arranca en una semana buena y procura que tu pago quede por debajo de tu promedio.',
        },
        task: 'Anota cuánto entró en cada una de las últimas cuatro semanas. Elige un pago semanal que hubieras podido sostener con eso.',
      },
    },
    {
      en: {
        title: 'What the work really leaves',
        reading: {
          US: 'A neighbor sells $200 worth of tamales and feels she had a great day. Ingredients took $90, and gas, packaging and transport another $30. She is left with $80 for ten hours of shopping, cooking and selling, or $8 an hour.\n\nAny way of earning deserves this sum, with every cost in it, including fees and goods that never sold. The answer may lead you to change a price or drop a long trip. If it keeps coming out near zero or below, stopping is a sound decision too.',
          MX: 'A neighbor sells 1,500 pesos worth of tamales and feels she had a great day. Ingredients took 700, and gas, packaging and transport another 200. She is left with 600 for ten hours of shopping, cooking and selling, or 60 pesos an hour.\n\nAny way of earning deserves this sum, with every cost in it, including fees and goods that never sold. The answer may lead you to change a price or drop a long trip. If it keeps coming out near zero or below, stopping is a sound decision too.',
        },
        task: 'Take one recent day of work, paid by a boss or by customers. Subtract what it cost you and divide by the hours, travel included.',
      },
      es: {
        title: 'Lo que deja el trabajo',
        reading: {
          US: 'Una vecina vende $200 de tamales y siente que le fue muy bien. En ingredientes gastó $90, y en gas, desechables y transporte, otros $30. Le quedan $80 por diez horas de comprar, cocinar y vender: $8 la hora.\n\nCualquier forma de ganarse la vida merece esta cuenta, con todos los costos, hasta las cuotas y la mercancía que no salió. Quizá el resultado te lleve a cambiar un precio o a evitar una vuelta larga. Si una y otra vez da casi cero, o pérdida, dejarlo también es una buena decisión.',
          MX: 'Una vecina vende $1,500 de tamales y siente que le fue muy bien. En ingredientes gastó $700, y en gas, desechables y transporte, otros $200. Le quedan $600 por diez horas de comprar, cocinar y vender: $60 la hora.\n\nCualquier forma de ganarse la vida merece esta cuenta, con todos los costos, hasta las cuotas y la mercancía que no salió. Quizá el resultado te lleve a cambiar un precio o a evitar una vuelta larga. Si una y otra vez da casi cero, o pérdida, dejarlo también es una buena decisión.',
        },
        task: 'Toma un día reciente de trabajo, con patrón o por tu cuenta. Resta lo que te costó y divide entre las horas, con todo y traslados.',
      },
    },
    {
      en: {
        title: 'Keep two pockets',
        reading:
          "A customer pays you in the morning, and by evening that money has become dinner. When it is time to buy materials, they come out of the rent. After a month of this, nobody could say whether the work supports the house or the house supports the work.\n\nUse one pocket for each, even if they are two envelopes. Money can cross between them, as long as you write it down when it does. The same goes for anything you hold that isn't yours to spend, like travel money from your job or a collection for the school.",
        task: 'Check whether any money you are holding belongs to your work or to someone else. Label a separate place for it.',
      },
      es: {
        title: 'Dos bolsas distintas',
        reading:
          'Un cliente te paga en la mañana y para la noche ese dinero ya es la cena. Cuando toca comprar material, sale de lo de la renta. Al mes, nadie sabe si el trabajo mantiene a la casa o la casa mantiene al trabajo.\n\nTen una bolsa para cada cosa, aunque sean dos sobres. El dinero puede pasar de una a otra, siempre que lo apuntes. Lo mismo vale para todo lo que traes y no es para gastar, como los viáticos o la cooperación de la escuela.',
        task: 'Revisa si algo del dinero que traes es de tu trabajo o de otra persona. Prepárale un lugar aparte, con su etiqueta.',
      },
    },
    {
      en: {
        title: 'Asking for what you are owed',
        reading: {
          US: 'It is odd that the person who is owed money is so often the embarrassed one. You wait for the right moment, they forget, and each week the subject gets heavier.\n\nA good reminder is short and has a number and a date in it: "Hi, Laura. There\'s $40 pending from the 3rd. Could you send it by the 15th?" It needs no apology. If she can\'t manage it all, agree on parts. Until it arrives, leave it out of your plan, and next time settle the date before you do the work.',
          MX: 'It is odd that the person who is owed money is so often the embarrassed one. You wait for the right moment, they forget, and each week the subject gets heavier.\n\nA good reminder is short and has a number and a date in it: "Hi, Laura. There\'s 350 pesos pending from the 3rd. Could you send it by the 15th?" It needs no apology. If she can\'t manage it all, agree on parts. Until it arrives, leave it out of your plan, and next time settle the date before you do the work.',
        },
        task: 'Write a reminder to someone who owes you. If nobody does, write the sentence you will use to agree on a payment date.',
      },
      es: {
        title: 'Cobrar sin pena',
        reading: {
          US: 'Es curioso que la pena le dé casi siempre a quien tiene que cobrar. Esperas el momento, a la otra persona se le olvida y cada semana cuesta más sacar el tema.\n\nUn buen recordatorio es corto y lleva cantidad y fecha: "Hola, Laura. Quedaron pendientes $40 del día 3. ¿Me los puedes mandar para el 15?". No necesita disculpas. Si no puede con todo, acuerden abonos. Mientras no llegue, no lo cuentes en tu plan, y para la próxima fija la fecha antes de hacer el trabajo.',
          MX: 'Es curioso que la pena le dé casi siempre a quien tiene que cobrar. Esperas el momento, a la otra persona se le olvida y cada semana cuesta más sacar el tema.\n\nUn buen recordatorio es corto y lleva cantidad y fecha: "Hola, Laura. Quedaron pendientes $350 del día 3. ¿Me los puedes mandar para el 15?". No necesita disculpas. Si no puede con todo, acuerden abonos. Mientras no llegue, no lo cuentes en tu plan, y para la próxima fija la fecha antes de hacer el trabajo.',
        },
        task: 'Escríbele un recordatorio a alguien que te deba. Si nadie te debe, prepara la frase con la que vas a acordar una fecha de pago.',
      },
    },
    {
      en: {
        title: 'When nobody withholds tax',
        reading: {
          US: 'An employer takes tax out before paying you. When you work for yourself, that job is usually yours, and some of each payment is only passing through your hands.\n\nSelf-employed people may owe both income tax and self-employment tax, often in estimated payments during the year. Cash counts, with or without a form. The IRS explains how to estimate it, and its VITA volunteers help those who qualify for free. Once you know your share, set it aside each time you are paid.',
          MX: "An employer takes tax out before paying you. When you work for yourself, that job is usually yours, and some of each payment is only passing through your hands.\n\nHow much you owe, and how often you file, depends on the régimen you are registered under with the SAT. It appears on your Constancia de Situación Fiscal. Both the SAT and PRODECON, the taxpayers' ombudsman, give guidance for free. Once you know your share, set it aside each time you are paid.",
        },
        task: 'List your sources of income and mark any with no tax withheld. Write down one question to take to a free tax adviser.',
      },
      es: {
        title: 'Si nadie te retiene impuestos',
        reading: {
          US: 'Un patrón descuenta los impuestos antes de pagarte. Si trabajas por tu cuenta, por lo general eso te toca a ti, y una parte de cada cobro solo va de paso.\n\nPuede que debas impuesto sobre el ingreso y sobre el trabajo por cuenta propia, a menudo en pagos estimados durante el año. El efectivo también cuenta. El IRS explica en español cómo calcularlo, y su programa VITA ayuda gratis a quienes califican. Cuando sepas qué parte es, sepárala en cada cobro.',
          MX: 'Un patrón descuenta los impuestos antes de pagarte. Si trabajas por tu cuenta, por lo general eso te toca a ti, y una parte de cada cobro solo va de paso.\n\nCuánto pagas y cada cuándo declaras depende del régimen en el que te diste de alta en el SAT. Viene en tu Constancia de Situación Fiscal. Tanto el SAT como la PRODECON, que defiende a los contribuyentes, orientan gratis. Cuando sepas qué parte es, sepárala en cada cobro.',
        },
        task: 'Anota de dónde vienen tus ingresos y marca los que llegan sin retención. Escribe una duda para llevarla a una asesoría gratuita.',
      },
    },
    {
      en: {
        title: 'Prepare to ask for more',
        reading:
          "Spending can only be cut so far. If you have trimmed what you can and it still doesn't stretch, the next conversation may be about your pay or your prices.\n\nWhoever decides will be moved most by facts about the work. Perhaps you now train the new hires, or you have charged the same for three years while materials went up. Find out what others nearby get for similar work, and name a figure. The answer may be no. In that case, ask what would need to change and when you could talk again.",
        task: 'Write down two things you do better than a year ago, and the figure you would ask for in this job or the next.',
      },
      es: {
        title: 'Prepárate para pedir más',
        reading:
          'Los gastos solo se pueden recortar hasta cierto punto. Si ya ajustaste lo posible y aun así no rinde, quizá la siguiente plática sea sobre tu sueldo o tus precios.\n\nA quien decide lo convencen más los hechos del trabajo. Tal vez ahora capacitas a los nuevos, o llevas tres años cobrando igual mientras el material sube. Averigua cuánto se paga por algo parecido en tu zona y di una cifra. Puede que te digan que no. En ese caso, pregunta qué tendría que cambiar y cuándo pueden volver a hablarlo.',
        task: 'Anota dos cosas que haces mejor que hace un año y la cifra que pedirías en este trabajo o en el siguiente.',
      },
    },
  ],
};
