import type { ProgrammeWeek } from '../lesson';

export const STRESS_WEEK: ProgrammeWeek = {
  theme: { en: 'Stress', es: 'Estrés' },
  lessons: [
    {
      en: {
        title: 'Your body knows first',
        reading:
          'The message says "We need to talk", and before you have a single thought about it your stomach has tightened. That is stress: the body getting ready to deal with something. It prepares in much the same way for a loose dog as for a late rent payment.\n\nEach person has a spot where it shows first. Take a moment now to check your forehead, jaw, shoulders, stomach and hands. Is anything working harder than it needs to? Learn that early signal, because tension is easier to ease while it is small. This week you will collect ways to do it.',
        task: 'Where does stress show up first in your body, and when did you last feel it there?',
      },
      es: {
        title: 'El cuerpo avisa primero',
        reading:
          'El mensaje dice "Tenemos que hablar" y, antes de que pienses nada, ya se te hizo un nudo en el estómago. Eso es el estrés: el cuerpo preparándose para enfrentar algo. Se alista casi igual ante un perro suelto que ante la renta atrasada.\n\nA cada quien se le nota primero en un lugar. Revisa ahora tu frente, la mandíbula, los hombros, la panza y las manos. ¿Hay algo haciendo fuerza de más? Apréndete esa señal, porque la tensión se afloja mejor cuando apenas empieza. Esta semana vas a juntar varias maneras de lograrlo.',
        task: '¿En qué parte del cuerpo notas primero el estrés y cuándo lo sentiste ahí por última vez?',
      },
    },
    {
      en: {
        title: 'Cool the soup',
        reading:
          "Try this as you read. Breathe in through your nose, an ordinary amount, while you count to three. Now let the air out through your lips for a count of five or six, as though cooling a spoonful of soup. Do it four more times.\n\nThe heart tends to slow a little as you breathe out, so a longer exhale nudges the body toward calm. Huge breaths are unnecessary, and if you get dizzy, go back to breathing normally. Practice at easy moments, like waiting in line, and it will be familiar when yesterday's signal appears.",
        task: 'What changed, if anything, after five slow breaths out? Where could you use them today?',
      },
      es: {
        title: 'Enfría la sopa',
        reading:
          'Hazlo mientras lees. Toma aire por la nariz, sin exagerar, contando hasta tres. Ahora suéltalo por la boca contando hasta cinco o seis, como si le soplaras a una cucharada de caldo. Repítelo cuatro veces más.\n\nEl corazón tiende a ir un poco más despacio cuando sacas el aire, y por eso alargar la salida ayuda al cuerpo a calmarse. No hace falta inflarte mucho; si te mareas, vuelve a respirar normal. Practica en ratos fáciles, como la fila de las tortillas, y ya te saldrá solo cuando aparezca la señal que encontraste ayer.',
        task: '¿Notaste algún cambio después de soltar el aire cinco veces? ¿Dónde podrías usarlo hoy?',
      },
    },
    {
      en: {
        title: 'Squeeze, then let go',
        reading:
          'Being told to relax rarely helps. A shoulder that has been raised since breakfast no longer feels raised, so you have nothing to aim for. The way around this is to tighten it on purpose first.\n\nLift both shoulders toward your ears and hold them there for five seconds, still breathing. Let them fall, and spend a little while feeling the difference. Do the same with your fists, then with your toes. Go gently and skip any part that is sore or injured. The contrast reminds your muscles what loose feels like, and with practice they find it sooner.',
        task: 'Which part of you was holding more than you realized? What had you been doing?',
      },
      es: {
        title: 'Aprieta y suelta',
        reading:
          'Que te digan "relájate" casi nunca sirve. Un hombro que anda levantado desde el desayuno ya ni se siente levantado, así que no sabes qué aflojar. El truco está en apretarlo primero a propósito.\n\nSube los dos hombros hacia las orejas y déjalos ahí cinco segundos, sin aguantar el aire. Suéltalos y quédate un momento sintiendo la diferencia. Haz lo mismo con los puños y luego con los dedos de los pies. Ve con suavidad y sáltate cualquier parte que te duela. El contraste les recuerda a tus músculos cómo se siente descansar, y con la práctica lo logran más pronto.',
        task: '¿Qué parte de tu cuerpo cargaba más tensión de la que creías? ¿Qué habías estado haciendo?',
      },
    },
    {
      en: {
        title: 'Which part is yours?',
        reading:
          "There are rumors of fewer shifts at Elena's job. She spends her evenings guessing what the manager will decide, and ends up exhausted with nothing changed.\n\nOne night she draws a line down a sheet of paper. On the left goes what other people control: the budget, the decision, the date. On the right goes what she can do, which is to ask directly and call a former coworker about openings. The right side is short, and the situation is still unfair. But her energy now has somewhere to go. With the body a little calmer, you can sort a problem this way too.",
        task: 'Split one current problem in two. What is out of your hands, and what is in them?',
      },
      es: {
        title: '¿Qué parte te toca?',
        reading:
          'En el trabajo de Elena se rumora que van a recortar turnos. Ella se pasa las noches adivinando qué decidirá el gerente, y acaba rendida sin que nada cambie.\n\nUn día parte una hoja con una raya. A la izquierda pone lo que depende de otros: el presupuesto, la decisión, la fecha. A la derecha, lo que ella puede hacer, que es preguntar de frente y hablarle a una excompañera por si sabe de vacantes. Ese lado queda cortito y la situación sigue siendo injusta. Pero su energía ya tiene a dónde ir. Tú también puedes repartir así un problema.',
        task: 'Divide en dos un problema que tengas. ¿Qué está fuera de tus manos y qué sí depende de ti?',
      },
    },
    {
      en: {
        title: 'Use up the leftover alarm',
        reading:
          'The difficult customer left an hour ago, so why are you still buzzing? Your body got ready to run or fight, and then you stood there being polite. The problem ended without anyone telling your legs.\n\nMovement is a good way to pass on the news. Walk quickly around the block, dance through a whole song, or sweep the floor with more vigor than it deserves. If you need to stay seated, shake out your arms and hands. Stop when you notice a sigh or a yawn, or simply that you have begun thinking about something else.',
        task: 'What is already over but still has you tense? How could you move for a few minutes?',
      },
      es: {
        title: 'Sacúdete el susto',
        reading:
          'El cliente difícil se fue hace una hora, ¿y por qué sigues con el motor acelerado? Tu cuerpo se preparó para correr o pelear, y tú te quedaste ahí, contestando con toda educación. El problema se acabó y nadie les avisó a tus piernas.\n\nMoverte es una buena forma de pasarles el recado. Dale una vuelta rápida a la manzana, baila una canción entera o barre con más ganas de las necesarias. Si no puedes levantarte, sacude los brazos y las manos. Detente cuando se te salga un suspiro o notes que ya estás pensando en otra cosa.',
        task: '¿Qué asunto ya pasó, pero lo sigues trayendo en el cuerpo? ¿Cómo podrías moverte unos minutos?',
      },
    },
    {
      en: {
        title: 'A pause at the door',
        reading:
          'Stress travels. It gets on the bus with you after work, walks into your home and lands on whoever left a backpack in the hallway. That person receives a reaction meant for the entire day.\n\nPut a small border between one part of your life and the next. Before going in, stop and say to yourself what you are leaving behind and who you are about to see. Mark it with an action, such as washing your hands or changing your shirt. If you work where you live, put the work out of sight. On heavy days, tell people you need five minutes.',
        task: 'Who tends to get your leftover stress, and what could you do just before you see them?',
      },
      es: {
        title: 'Una pausa en la puerta',
        reading:
          'El estrés viaja. Se sube contigo al camión, entra a tu casa y le cae encima a quien dejó la mochila en el pasillo. A esa persona le toca el coraje de todo el día.\n\nPon una pequeña frontera entre una parte de tu vida y la siguiente. Antes de entrar, detente y piensa qué dejas atrás y a quién vas a ver. Márcalo con una acción, como lavarte las manos o cambiarte la playera. Si trabajas donde vives, guarda las cosas del trabajo. Y en los días pesados, avisa que necesitas cinco minutos.',
        task: '¿A quién le suele tocar el estrés que te sobra y qué podrías hacer justo antes de verle?',
      },
    },
    {
      en: {
        title: 'Rest that fits the tiredness',
        reading:
          "An hour on the sofa can leave you just as drained as before. Often the rest didn't match the effort. After lifting boxes all day, you need to lie down. After a day of attending to people, silence may do more, and after hours at a screen you may want to use your hands. Ask which part of you worked, and give that part ten minutes off, even with chores unfinished.\n\nIf nothing restores you for weeks, talk with a doctor. Chest pain or trouble breathing needs emergency care right away, so never assume it is only stress.",
        task: 'What kind of tired are you today, and what would be the opposite of what caused it?',
      },
      es: {
        title: 'A cada cansancio, su descanso',
        reading:
          'Puedes pasar una hora en el sillón y levantarte igual de mal. Muchas veces el descanso no correspondía al esfuerzo. Si cargaste cajas, necesitas acostarte. Si atendiste gente todo el día, quizá te ayude más el silencio, y tras horas de pantalla, hacer algo con las manos. Pregúntate qué parte de ti trabajó y dale diez minutos libres, aunque falte quehacer.\n\nSi pasan semanas y con nada te repones, ve a consulta. El dolor de pecho o la falta de aire se atienden de inmediato en urgencias; nunca des por hecho que son puros nervios.',
        task: '¿Qué tipo de cansancio traes hoy y qué sería lo contrario de lo que lo causó?',
      },
    },
  ],
};
