import type { ProgrammeWeek } from '../lesson';

export const SLEEP_WEEK: ProgrammeWeek = {
  theme: { en: 'Sleep', es: 'Sueño' },
  lessons: [
    {
      en: {
        title: 'Start with the alarm',
        reading:
          'Any habit is harder on little sleep, so this week is about your nights. Oddly, the place to begin is the morning. You cannot order yourself to fall asleep, but you can choose when to get up.\n\nSleepiness builds over the hours you spend awake. Rise at six one day and eleven the next, and it arrives at a different time each night. Choose a waking time you can roughly keep, even on days off, and go to bed early enough to allow a full night. If your shifts rotate, keep one time for each run of shifts.',
        task: 'What waking time could you keep most days, and what bedtime would it call for?',
      },
      es: {
        title: 'Empieza por el despertador',
        reading:
          'Cualquier hábito cuesta más con desvelo, así que esta semana toca hablar de tus noches. Curiosamente, se empieza por la mañana. No puedes ordenarte dormir, pero sí decidir a qué hora te levantas.\n\nEl sueño se va juntando desde que abres los ojos. Si un día te paras a las seis y otro a las once, cada noche te llega a distinta hora. Elige un horario que puedas respetar más o menos, incluso en tus descansos, y acuéstate con tiempo para dormir completo. Si rolas turnos, mantén una hora fija mientras dure cada turno.',
        task: '¿A qué hora podrías levantarte casi todos los días, y a qué hora tendrías que acostarte?',
      },
    },
    {
      en: {
        title: 'Let the daylight in',
        reading:
          'How does your body know what time it is? Mostly by the light that reaches your eyes. Brightness after you wake tells it that the day has begun, which also helps set the hour when you will get sleepy.\n\nA lit kitchen seems bright, yet even a cloudy sky gives far more light. Spend a few minutes outside early, without looking at the sun. Drink your coffee on the step, or wait for the bus in the open. If you work nights, follow your own hours: plenty of light when your day starts, and as little as possible before bed.',
        task: 'Where could a few minutes of daylight fit into the start of your day?',
      },
      es: {
        title: 'Que te dé la luz',
        reading:
          '¿Cómo sabe tu cuerpo qué hora es? Sobre todo por la luz que te llega a los ojos. La claridad al despertar le avisa que ya empezó el día, y eso también ayuda a fijar la hora en que te dará sueño.\n\nLa cocina con el foco prendido parece muy iluminada, pero hasta un cielo nublado alumbra mucho más. Sal unos minutos temprano, sin mirar al sol. Tómate el café en la puerta o en el patio. Si trabajas de noche, acomódalo a tu horario: mucha luz al empezar tu jornada y la menos posible antes de acostarte.',
        task: '¿En qué parte del inicio de tu día caben unos minutos de luz natural?',
      },
    },
    {
      en: {
        title: 'What your cup does at night',
        reading:
          'You sleep poorly, so you have a coffee at five to get through the afternoon. At eleven, part of that caffeine is still at work. You sleep poorly again, and the next day the coffee seems even more necessary.\n\nCola, energy drinks and black or green tea can keep the same circle turning. Alcohol plays a different trick: it makes you drowsy at first and then breaks up the second half of the night. People vary, so run your own test. For a few days, have your last caffeine about eight hours before bed and see how you wake.',
        task: 'What did you drink yesterday after midday? Which drink could you move earlier or swap?',
      },
      es: {
        title: 'Tu taza también se desvela',
        reading:
          'Duermes mal, así que a las cinco te tomas un café para aguantar la tarde. A las once, parte de esa cafeína sigue trabajando. Vuelves a dormir mal y al otro día el café hace todavía más falta.\n\nEl refresco de cola, las bebidas energéticas y el té negro o verde mueven esa misma rueda. El alcohol engaña de otro modo: primero da sueño y luego te lo corta en la madrugada. Cada cuerpo es distinto, así que haz la prueba. Por unos días, deja la cafeína unas ocho horas antes de acostarte y fíjate cómo amaneces.',
        task: '¿Qué tomaste ayer después del mediodía? ¿Qué bebida podrías adelantar o cambiar?',
      },
    },
    {
      en: {
        title: 'Put yourself to bed',
        reading:
          "Nobody expects a toddler to go straight from a party to sleep. There is a bath, the lights go down, someone tells the same story as always. Yet we expect ourselves to drop off a minute after checking the bank balance.\n\nAdults need the slope too. Take the last twenty minutes of your evening and fill them with a few quiet things, always in the same order. You might lay out tomorrow's clothes, wash your face and listen to something gentle. Leave out anything that has no natural ending, such as one video after another.",
        task: 'What will your last twenty minutes look like tonight, step by step?',
      },
      es: {
        title: 'Llévate a dormir',
        reading:
          'Nadie espera que un niño chiquito pase de la piñata a la cama y se duerma. Primero viene el baño, se baja la luz, alguien le cuenta el cuento de siempre. En cambio, tú quieres conciliar el sueño un minuto después de revisar cuánto debes.\n\nLa gente grande también necesita esa bajadita. Aparta los últimos veinte minutos de la noche para unas cuantas cosas tranquilas, siempre en el mismo orden. Puedes preparar la ropa de mañana, lavarte la cara y oír algo suave. Deja fuera lo que nunca se acaba, como un video tras otro.',
        task: '¿Cómo van a ser tus últimos veinte minutos de hoy, paso por paso?',
      },
    },
    {
      en: {
        title: 'Inspect the place you sleep',
        reading:
          "Tonight, lie down for a minute as if you were a guest in your own bed. What would a guest notice? Maybe the streetlight through the curtain, a blanket too heavy for the season, or a phone that glows with every message. You have stopped noticing these things, though they may still wake you.\n\nSleep comes more easily somewhere dark and cool, with few sudden sounds. A folded T-shirt can cover your eyes, and a fan can blur the neighbor's dog. If you share the room, ask what bothers the other person and trade one fix each.",
        task: 'What disturbs you most where you sleep, and how could you soften it with what you have?',
      },
      es: {
        title: 'Revisa dónde duermes',
        reading:
          'Esta noche acuéstate un minuto como si estuvieras de visita en tu propia cama. ¿Qué notaría una visita? Tal vez la luz del poste que se cuela, una cobija demasiado gruesa o el celular que se prende con cada mensaje. Tú ya ni te fijas, pero puede que te sigan despertando.\n\nSe duerme mejor en un lugar oscuro y fresco, con pocos ruidos repentinos. Una playera doblada sirve de antifaz, y el ventilador disimula al perro del vecino. Si compartes el cuarto, pregunta qué le molesta a la otra persona y arreglen una cosa cada quien.',
        task: '¿Qué es lo que más te molesta donde duermes y cómo podrías mejorarlo con lo que tienes?',
      },
    },
    {
      en: {
        title: 'Awake at three',
        reading:
          'You check the clock and do the math: if I fall asleep now, I get three hours. Then you try very hard to sleep, and the trying wakes you further.\n\nBrief waking is a normal part of the night. Turn the clock away and let yourself simply lie there. If a good while passes and you are getting frustrated, get up carefully, or sit up if leaving the bed is difficult. Do something dull in dim light until your eyelids grow heavy, then lie down again. This helps keep the bed from becoming the place where you struggle.',
        task: 'What quiet, slightly boring thing could you leave ready in case you wake tonight?',
      },
      es: {
        title: 'Las tres de la mañana',
        reading:
          'Ves el reloj y sacas cuentas: si me duermo ahorita, todavía alcanzo tres horas. Entonces le echas muchas ganas a dormir, y con tanto esfuerzo se te espanta más el sueño.\n\nDespertar un momento es parte normal de la noche. Voltea el reloj y quédate descansando. Si pasa un buen rato y te empiezas a desesperar, levántate con cuidado, o siéntate si te cuesta salir de la cama. Haz algo aburrido con poca luz hasta que te pesen los ojos y acuéstate de nuevo. Así evitas que la cama se vuelva el lugar donde batallas.',
        task: '¿Qué actividad tranquila y medio aburrida puedes dejar a la mano por si despiertas hoy?',
      },
    },
    {
      en: {
        title: 'The day after a bad night',
        reading:
          'Some nights go badly whatever you do. The next day, everything looks worse than it is, including your job and the people you love. Treat those verdicts as tiredness talking and postpone big decisions. Keep your usual hours, nap briefly and early if you can, and never drive while drowsy.\n\nOne rough night usually sorts itself out. See a doctor if poor sleep goes on for weeks, if you keep nodding off during the day, or if someone tells you that you snore loudly or stop breathing. Those problems need more than a routine, and they can be treated.',
        task: 'How does tiredness change you, and what will you go easier on after your next bad night?',
      },
      es: {
        title: 'Después de una mala noche',
        reading:
          'Hay noches que salen mal hagas lo que hagas. Al otro día todo se ve peor de lo que es, hasta tu trabajo y la gente que quieres. Toma esas opiniones como cosa del cansancio y aplaza las decisiones grandes. Respeta tu horario, echa una siesta corta y temprano si puedes, y nunca manejes con sueño.\n\nUna desvelada suele arreglarse sola. Ve a consulta si llevas semanas durmiendo mal, si cabeceas seguido durante el día o si te dicen que roncas fuerte o dejas de respirar. Para eso no basta una rutina, y hay tratamiento.',
        task: '¿Cómo te cambia el cansancio y en qué te vas a exigir menos tras la próxima mala noche?',
      },
    },
  ],
};
