import type { ProgrammeWeek } from '../lesson';

export const VALUES_WEEK: ProgrammeWeek = {
  theme: { en: 'Values', es: 'Valores' },
  lessons: [
    {
      en: {
        title: 'Who do you admire?',
        reading:
          'Think of someone you have known personally and deeply respect. Picture one particular thing they did. Maybe your grandfather walked back to the market to return extra change, or a coworker stayed patient with a frightened customer.\n\nOut of everything you have witnessed, you kept that scene, and that says something about you. What we admire in others tends to be what we most want to live by. Find the word for it: honesty, patience, courage, good humor, or one of your own. This last week is about those words, because they are what your focus and habits are for.',
        task: 'Who came to mind, and what did they do? Name two qualities of theirs that you want to live by.',
      },
      es: {
        title: '¿A quién admiras?',
        reading:
          'Piensa en alguien que hayas conocido en persona y que respetes de verdad. Recuerda una cosa concreta que hizo. Tal vez tu abuelo regresó al mercado a devolver un cambio de más, o una compañera le tuvo paciencia a un cliente asustado.\n\nDe todo lo que has visto, guardaste esa escena, y eso dice algo de ti. Lo que admiramos en otros suele ser lo que más queremos vivir. Ponle nombre: honradez, paciencia, valentía, buen humor o el que tú elijas. Esta última semana trata de esas palabras, porque para eso sirven tu atención y tus hábitos.',
        task: '¿En quién pensaste y qué hizo? Nombra dos cualidades suyas que quieras vivir tú.',
      },
    },
    {
      en: {
        title: 'A goal and a direction',
        reading:
          'Paying off a debt is a goal. One day it will be done, and until then it is not. Looking after your family is a direction, like heading south. You can travel that way this afternoon, from wherever you stand, and you never use it up.\n\nGoals are useful, but on their own they keep satisfaction in the future. Take one of yours and ask why it matters, then ask again, until you reach a way of living. If the only answer is that people will stop criticizing, the goal may belong to someone else, and you are free to rethink it.',
        task: 'Choose one of your goals. What direction lies behind it, and how could you move that way today?',
      },
      es: {
        title: 'La meta y el rumbo',
        reading:
          'Liquidar una deuda es una meta. Un día se cumple, y mientras tanto sigue pendiente. Cuidar a tu familia es un rumbo, como ir hacia el sur. Puedes avanzar para allá esta misma tarde, desde donde estés, y nunca se te acaba.\n\nLas metas sirven, pero solas dejan la satisfacción siempre para después. Toma una tuya y pregúntate para qué la quieres, y luego otra vez, hasta llegar a una manera de vivir. Si la única respuesta es el qué dirán, puede que esa meta sea de alguien más, y tienes derecho a replantearla.',
        task: 'Elige una de tus metas. ¿Qué rumbo hay detrás y cómo podrías avanzar hacia allá hoy?',
      },
    },
    {
      en: {
        title: 'Where yesterday went',
        reading:
          "If a stranger had followed you around yesterday, what would they say you care about?\n\nGo through the hours and be fair. Much of what looks like mere obligation is a value in work clothes: the long commute feeds people you love. Recognizing that can change how the commute feels. Then look for anything you hold dear that got no time at all. There is usually one, and it may explain a vague ache at the end of busy days. It doesn't need equal hours. A quarter of an hour, taken from something you wouldn't miss, puts it back in your life.",
        task: 'Which of your values showed up yesterday, and which one is waiting for fifteen minutes?',
      },
      es: {
        title: 'En qué se fue el día de ayer',
        reading:
          'Si un desconocido te hubiera seguido ayer todo el día, ¿qué diría que te importa?\n\nRepasa las horas con justicia. Mucho de lo que parece pura obligación es un valor en ropa de trabajo: ese trayecto tan largo le da de comer a gente que quieres. Reconocerlo puede cambiar cómo se siente el camino. Luego busca algo muy tuyo a lo que no le tocó ni un minuto. Casi siempre lo hay, y quizá explique ese huequito al final de los días llenos. No necesita las mismas horas. Con quince minutos, quitados a algo que no extrañarías, vuelve a tu vida.',
        task: '¿Cuál de tus valores apareció ayer y cuál sigue esperando sus quince minutos?',
      },
    },
    {
      en: {
        title: 'When two good things collide',
        reading:
          'The extra shift would cover the school shoes. It also falls on the afternoon of the school play. Whichever Rosa chooses, she will feel she has failed at something, though both options come from the same love.\n\nHard choices often hurt because two values are involved, and no clever schedule can always fit both. Ask which one needs you more in this season, and which chance will come around again. Then find a small way to honor the other. Rosa takes the shift and gets a private performance in the kitchen. She is still a little sad, and she chose with care.',
        task: 'Which two things that matter are pulling against each other? How could you honor the one that must wait?',
      },
      es: {
        title: 'Cuando chocan dos cosas buenas',
        reading:
          'Con el turno extra salen los zapatos de la escuela. Pero cae justo la tarde del festival. Escoja lo que escoja, Rosa va a sentir que falló en algo, aunque las dos opciones nacen del mismo cariño.\n\nMuchas decisiones duelen porque hay dos valores de por medio, y no siempre existe un horario donde quepan ambos. Pregúntate cuál te necesita más en esta temporada y qué oportunidad se va a repetir. Luego busca un gesto para el otro. Rosa toma el turno y pide función privada en la cocina. Le queda algo de tristeza, y aun así eligió con cuidado.',
        task: '¿Qué dos cosas importantes te jalan hacia lados distintos? ¿Qué gesto tendrías con la que debe esperar?',
      },
    },
    {
      en: {
        title: 'Choose how you show up',
        reading:
          'Some days offer no choice about what you do. There is a waiting room to sit in, or a parent to bathe. It can seem that values are for people with free time.\n\nYet the manner is still partly yours. The same bath can be given hurriedly or tenderly, and the same wait can include a kind word to the person beside you. Before something unavoidable today, pick one of your words and ask what it would look like there. Nobody else may notice. You will know, at night, that a piece of the day carried your signature.',
        task: 'What do you have to do today regardless? Which quality do you want to bring to it?',
      },
      es: {
        title: 'El modo lo pones tú',
        reading:
          'Hay días en que no puedes escoger qué hacer. Toca esperar horas en la clínica, o bañar a tu papá. Pareciera que los valores son para gente con tiempo libre.\n\nSin embargo, el modo sigue siendo en parte tuyo. El mismo baño se puede dar a las prisas o con ternura, y en la misma espera cabe una palabra amable para quien está a tu lado. Hoy, antes de algo inevitable, elige una de tus palabras y piensa cómo se vería ahí. Puede que nadie más lo note. En la noche, tú sabrás que un pedazo del día llevó tu firma.',
        task: '¿Qué tienes que hacer hoy sí o sí? ¿Qué cualidad quieres ponerle?',
      },
    },
    {
      en: {
        title: 'Write your own instructions',
        reading:
          'You have tried a great many things in these weeks, and nobody could keep them all. Some did nothing for you. A few probably fit so well that you already use them without thinking.\n\nLook back through your journal and pick out those few. Then write them as instructions for a difficult day, when you won\'t feel like searching. Start with your warning sign and follow it with what helps: "When I start skipping meals and snapping at people, I need an early night and a call with my sister." Keep it short, and put it somewhere you will come across it.',
        task: 'What are your warning signs, which practices help you most, and who will you call?',
      },
      es: {
        title: 'Escribe tu propio instructivo',
        reading:
          'En estas semanas probaste muchísimas cosas, y nadie podría quedarse con todas. Algunas no te hicieron ni cosquillas. Otras te quedaron tan bien que quizá ya las usas sin pensar.\n\nHojea tu diario y escoge esas pocas. Luego escríbelas como instrucciones para un día difícil, cuando no vas a tener ganas de buscar. Empieza por tu señal de alerta y sigue con lo que te ayuda: "Cuando me salto comidas y contesto de malas, necesito dormirme temprano y hablar con mi hermana". Que quede corto, y ponlo en un lugar donde te lo vayas a topar.',
        task: '¿Cuáles son tus señales de alerta, qué prácticas te ayudan más y a quién vas a llamar?',
      },
    },
    {
      en: {
        title: 'A note for the next time around',
        reading:
          'Ninety lessons ago, you gave one task ten minutes. Since then you have kept returning, on good days and on days when it was the last thing you felt like doing. However long it took, you did that.\n\nNext, the lessons begin again, and you will see what you wrote the time before. The readings will be the same, but you will bring different problems to them, and one that passed you by may turn out to be the one you need. Before you go on, leave a few words for the person who will reach this page thirteen weeks from now.',
        task: 'Write to your future self: what has changed, what is still hard, and what do you hope you keep doing?',
      },
      es: {
        title: 'Un recado para la otra vuelta',
        reading:
          'Hace noventa lecciones le diste diez minutos a una sola tarea. Desde entonces has seguido volviendo, en días buenos y en días en que era lo último que se te antojaba. Te haya tomado lo que te haya tomado, eso lo hiciste tú.\n\nAhora las lecciones empiezan de nuevo y vas a ver lo que escribiste la vez anterior. Las lecturas serán las mismas, pero llegarás con otros problemas, y alguna que te pasó de largo puede ser justo la que necesites. Antes de seguir, déjale unas palabras a la persona que llegará a esta página dentro de trece semanas.',
        task: 'Escríbele a tu yo del futuro: ¿qué cambió, qué te sigue costando y qué esperas seguir haciendo?',
      },
    },
  ],
};
