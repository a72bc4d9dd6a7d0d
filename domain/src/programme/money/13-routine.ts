import type { ProgrammeWeek } from '../lesson';

export const ROUTINE_WEEK: ProgrammeWeek = {
  theme: { en: 'Keep going', es: 'Constancia' },
  lessons: [
    {
      en: {
        title: 'Count again',
        reading: {
          US: 'On the first day you counted the money you had. Today you can take a fuller picture: what you have, minus what you owe. This is called net worth, though it measures only money.\n\nIt catches progress that a balance hides. Someone with the same $200 as before, whose debt went from $1,500 to $1,200, is $300 better off. The result is often negative, and a hard season can push it down however well you did. Take it every few months and watch which way it moves.',
          MX: 'On the first day you counted the money you had. Today you can take a fuller picture: what you have, minus what you owe. This is called net worth, though it measures only money.\n\nIt catches progress that a balance hides. Someone with the same 2,000 pesos as before, whose debt went from 15,000 to 12,000, is 3,000 pesos better off. The result is often negative, and a hard season can push it down however well you did. Take it every few months and watch which way it moves.',
        },
        task: "Add up your cash, accounts and savings, then subtract your debts. Write the result with today's date.",
      },
      es: {
        title: 'Vuelve a contar',
        reading: {
          US: 'El primer día contaste el dinero que tenías. Hoy puedes sacar una foto más completa: lo que tienes menos lo que debes. A eso se le llama patrimonio neto.\n\nAhí se ven avances que el saldo esconde. Quien sigue con los mismos $200, pero bajó su deuda de $1,500 a $1,200, está $300 mejor que antes. Es común que el resultado salga negativo, y una mala racha puede bajarlo aunque hayas hecho todo bien. Sácalo cada pocos meses y fíjate hacia dónde se mueve.',
          MX: 'El primer día contaste el dinero que tenías. Hoy puedes sacar una foto más completa: lo que tienes menos lo que debes. A eso se le llama patrimonio neto.\n\nAhí se ven avances que el saldo esconde. Quien sigue con los mismos $2,000, pero bajó su deuda de $15,000 a $12,000, está $3,000 mejor que antes. Es común que el resultado salga negativo, y una mala racha puede bajarlo aunque hayas hecho todo bien. Sácalo cada pocos meses y fíjate hacia dónde se mueve.',
        },
        task: 'Suma tu efectivo, tus cuentas y tus ahorros, y resta tus deudas. Anota el resultado con la fecha de hoy.',
      },
    },
    {
      en: {
        title: 'Find the pattern in your month',
        reading:
          'One expense tells you very little. A month of them starts to show habits: perhaps spending jumps just after you are paid, or on the days you get home too late to cook.\n\nLook at your most expensive days and remember what was going on. Leave out the rent and other bills you expected. If the rest have something in common, work on that circumstance. A meal waiting in the freezer will do more for a late night than a promise to be stronger.',
        task: "Look over this month's chart and entries, or your statement. Find two costly days and write down what they had in common.",
      },
      es: {
        title: 'Lo que se repite en tu mes',
        reading:
          'Un gasto suelto dice muy poco. Los de todo un mes ya dejan ver costumbres: quizá gastas más justo después de cobrar, o los días en que llegas demasiado tarde para cocinar.\n\nBusca tus días más caros y recuerda qué estaba pasando. No cuentes la renta ni los pagos que ya esperabas. Si los demás se parecen en algo, atiende esa circunstancia. Para una noche de cansancio ayuda más un guisado en el congelador que la promesa de aguantarte.',
        task: 'Mira la gráfica y los movimientos de este mes, o tu estado de cuenta. Encuentra dos días caros y anota en qué se parecen.',
      },
    },
    {
      en: {
        title: "Other people's money",
        reading:
          "You can see your neighbor's new truck and your cousin's beach photos. You can't see the monthly payments, or the help they got, or the years they saved. Meanwhile the things you have been building are invisible too. Nobody posts a picture of a bill paid on time.\n\nComparing will happen anyway, so give yourself a measure of your own. Describe what enough would look like in an ordinary week of your life. When envy comes, check whether the thing you just saw is anywhere in that description.",
        task: 'Finish this in two or three lines: "I would feel I had enough if, in an ordinary week, I could…"',
      },
      es: {
        title: 'El dinero de los demás',
        reading:
          'Ves la camioneta nueva del vecino y las fotos de tu prima en la playa. No ves las mensualidades, ni quién les ayudó, ni los años que ahorraron. Lo que tú has ido construyendo tampoco se ve. Nadie sube la foto de un recibo pagado a tiempo.\n\nCompararse es inevitable, así que más vale tener una medida propia. Describe cómo sería tener suficiente en una semana cualquiera de tu vida. Cuando llegue la envidia, revisa si eso que acabas de ver aparece en tu descripción.',
        task: 'Completa en dos o tres renglones: "Sentiría que tengo suficiente si, en una semana normal, pudiera…"',
      },
    },
    {
      en: {
        title: 'When there is a little more',
        reading: {
          US: "One day a debt will end, or your pay will go up. For a month or two it will feel roomy. Then a better phone plan and a few more takeout dinners will become normal, and things will be as tight as ever.\n\nThe easiest time to keep part of an increase is before you get used to it. If you have $80 more each month, you could live better on $40 and send the rest to your goal. Be slowest to add new monthly payments, since those stay even if the increase doesn't.",
          MX: "One day a debt will end, or your pay will go up. For a month or two it will feel roomy. Then a better phone plan and a few more takeout dinners will become normal, and things will be as tight as ever.\n\nThe easiest time to keep part of an increase is before you get used to it. If you have 600 pesos more each month, you could live better on 300 and send the rest to your goal. Be slowest to add new monthly payments, since those stay even if the increase doesn't.",
        },
        task: 'Write down when you might next have more room each month, the one thing you would improve, and the share you would keep.',
      },
      es: {
        title: 'Cuando haya un poco más',
        reading: {
          US: 'Un día vas a terminar de pagar una deuda, o te van a subir el sueldo. Uno o dos meses se sentirá el desahogo. Luego un mejor plan de celular y unas cenas fuera se volverán lo normal, y todo quedará igual de apretado.\n\nEl mejor momento para guardar parte de un aumento es antes de acostumbrarte. Con $80 más al mes, podrías vivir mejor con $40 y mandar el resto a tu meta. Piénsalo dos veces antes de sumar mensualidades, porque esas se quedan aunque el aumento se vaya.',
          MX: 'Un día vas a terminar de pagar una deuda, o te van a subir el sueldo. Uno o dos meses se sentirá el desahogo. Luego un mejor plan de celular y unas cenas fuera se volverán lo normal, y todo quedará igual de apretado.\n\nEl mejor momento para guardar parte de un aumento es antes de acostumbrarte. Con $600 más al mes, podrías vivir mejor con $300 y mandar el resto a tu meta. Piénsalo dos veces antes de sumar mensualidades, porque esas se quedan aunque el aumento se vaya.',
        },
        task: 'Anota cuándo podrías tener más margen cada mes, qué sería lo primero que mejorarías y qué parte guardarías.',
      },
    },
    {
      en: {
        title: 'A page someone could follow',
        reading:
          "If you spent two weeks in the hospital, would anyone know when the rent is due, or that you have an insurance policy? In many homes all of that lives in one person's head.\n\nOver these weeks you have gathered nearly everything needed for a one-page guide: where the accounts are, what gets paid when, and where the important papers are kept. Leave out PINs and passwords. The page only has to tell someone you trust what exists and whom to call. You will probably be the one who uses it most.",
        task: 'Start the page with your three most important payments and where your papers are. Tell one person where you will keep it.',
      },
      es: {
        title: 'Una hoja por si no estás',
        reading:
          'Si pasaras dos semanas en el hospital, ¿alguien sabría cuándo se paga la renta, o que tienes un seguro? En muchas casas todo eso vive en la cabeza de una sola persona.\n\nEn estas semanas ya juntaste casi todo para hacer una guía de una hoja: dónde están las cuentas, qué se paga en qué fecha y dónde guardas los papeles importantes. No pongas claves ni contraseñas. Basta con que alguien de confianza sepa qué hay y a quién llamar. Seguramente quien más la va a consultar eres tú.',
        task: 'Empieza la hoja con tus tres pagos más importantes y el lugar de tus papeles. Dile a una persona dónde la vas a guardar.',
      },
    },
    {
      en: {
        title: 'Five minutes, once a week',
        reading:
          "Most of what you have done here only needs doing now and then. What keeps it working is a short weekly look: see how much you have, see what is due before the next look, and make one adjustment.\n\nTie it to something that already happens, like the first coffee on your day off. Some weeks you will skip it, and at some point you may skip a whole month. When you come back, don't try to rebuild the missing days. Today's balance already includes everything that happened, so you can start from there.",
        task: 'Choose the moment for your weekly look and set a repeating reminder. Use the minutes left to do the first one.',
      },
      es: {
        title: 'Cinco minutos por semana',
        reading:
          'Casi todo lo que has hecho aquí se repite solo de vez en cuando. Lo que lo mantiene andando es un vistazo semanal: ver cuánto tienes y qué vence antes del siguiente, y hacer un ajuste.\n\nJúntalo con algo que ya haces, como el primer café de tu día de descanso. Alguna semana se te va a pasar, y quizá hasta un mes entero. Cuando regreses, no intentes reconstruir los días perdidos. El saldo de hoy ya incluye todo lo que pasó, y desde ahí puedes seguir.',
        task: 'Elige el momento de tu vistazo semanal y pon un recordatorio que se repita. Con los minutos que te sobren, haz el primero.',
      },
    },
    {
      en: {
        title: 'Choose what comes next',
        reading:
          "Thirteen weeks ago, the task was simply to look. Since then you have made a plan, questioned some prices and perhaps had a conversation you had been avoiding. Your balance may have changed a lot or hardly at all. Either way, you know things about your money that you didn't know then.\n\nTomorrow the lessons begin again, and you will meet them with different numbers. Some that didn't apply this time will be just what you need. Take one priority into the next round, and let the others wait their turn.",
        task: 'Write down the change you are proudest of, and one thing you want to be true of your money thirteen weeks from now.',
      },
      es: {
        title: 'Elige lo que sigue',
        reading:
          'Hace trece semanas, la tarea era nada más mirar. Desde entonces hiciste un plan, pusiste en duda algunos precios y quizá tuviste una plática que venías evitando. Tu saldo pudo cambiar mucho o casi nada. De cualquier modo, hoy sabes cosas de tu dinero que entonces no sabías.\n\nMañana las lecciones vuelven a empezar y las vas a recibir con otros números. Alguna que esta vez no era para ti te va a llegar justo a tiempo. Llévate una sola prioridad a la siguiente vuelta y deja que las demás esperen su turno.',
        task: 'Escribe el cambio que más orgullo te da y algo que quieras poder decir de tu dinero dentro de trece semanas.',
      },
    },
  ],
};
