import type { ProgrammeWeek } from '../lesson';

export const ACTION_WEEK: ProgrammeWeek = {
  theme: { en: 'Taking action', es: 'En marcha' },
  lessons: [
    {
      en: {
        title: 'What are you putting off?',
        reading:
          "The envelope has been on the table for nine days. Opening it would take ten seconds, so lack of time can't be the reason. In those same days you cleaned the entire fridge, which rules out laziness.\n\nWe mostly postpone tasks to avoid a feeling, such as dread of bad news or of not understanding. Each delay brings a little relief, and the relief teaches us to delay again. With some of your time now protected, choose one postponed thing to work on this week. Begin by naming the feeling it stirs. You have been enduring it in installments anyway.",
        task: 'What have you been putting off, and what do you expect to feel when you face it?',
      },
      es: {
        title: '¿A qué le sacas la vuelta?',
        reading:
          'El sobre lleva nueve días en la mesa. Abrirlo toma diez segundos, así que por falta de tiempo no es. En esos mismos días lavaste el refri completo, lo cual descarta la flojera.\n\nCasi siempre posponemos para no sentir algo, como el temor a una mala noticia o a no entender. Cada "luego lo veo" da un poco de alivio, y ese alivio nos enseña a posponer otra vez. Ahora que cuidas mejor tu tiempo, escoge un pendiente atorado para esta semana. Empieza por nombrar lo que te hace sentir. De todos modos ya lo vienes sufriendo en abonos.',
        task: '¿Qué has estado posponiendo y qué crees que vas a sentir al enfrentarlo?',
      },
    },
    {
      en: {
        title: 'Find the first move',
        reading:
          '"Sort out the paperwork" can sit on a list for a year, because nobody knows how to do that. It is a dozen tasks under one name, and each time you read it your mind slides off.\n\nAsk what your hands would do first. Perhaps they would take the blue folder out of the drawer. If you can\'t tell, then the first move is a question, and you need only decide whom to ask. Rewrite the item so that it starts with a verb someone could watch you perform. After you do it, write the next move before you walk away.',
        task: 'What is the very first physical step of your postponed task? Can you take it now?',
      },
      es: {
        title: 'El primer movimiento',
        reading:
          '"Arreglar los papeles" puede quedarse un año en la lista, porque nadie sabe cómo se hace eso. Son doce tareas con un solo nombre, y cada vez que lo lees tu mente se resbala hacia otra cosa.\n\nPregúntate qué harían primero tus manos. A lo mejor sacar el fólder azul del cajón. Si no tienes idea, el primer movimiento es una pregunta y solo falta decidir a quién hacérsela. Vuelve a escribir el pendiente con una acción que alguien pudiera verte hacer. Cuando la termines, deja anotada la siguiente antes de irte a otra cosa.',
        task: '¿Cuál es el primer paso concreto de tu pendiente? ¿Puedes darlo ahora mismo?',
      },
    },
    {
      en: {
        title: 'Make a bad first version',
        reading:
          'Lucía wants to ask for a change of shift. She has been composing the message in her head for a month, where it remains flawless and unsent.\n\nHigh standards are useful at the end of a job. At the start they block the door, because you are trying to make something and judge it in the same moment. Separate the two. Give yourself five minutes to produce a version that is clumsy on purpose and that nobody will see. Lucía\'s began, "I need mornings, please, thanks." Fixing it took less time than boiling an egg.',
        task: 'Use this space for a rough first version of something you have been waiting to get right.',
      },
      es: {
        title: 'Primero hazlo feo',
        reading:
          'Lucía quiere pedir un cambio de turno. Lleva un mes redactando el mensaje en su cabeza, donde sigue perfecto y sin enviarse.\n\nLa exigencia sirve al final de un trabajo. Al principio estorba, porque quieres hacer algo y calificarlo al mismo tiempo. Separa las dos cosas. Date cinco minutos para sacar una versión mal hecha a propósito, que nadie más va a ver. La de Lucía decía: "Ocupo las mañanas, porfa, gracias". Ya con algo escrito, arreglarlo le tomó menos que cocer un huevo, y esa misma tarde lo mandó.',
        task: 'Usa este espacio para el borrador feo de algo que no has hecho por querer que salga perfecto.',
      },
    },
    {
      en: {
        title: 'How long it really takes',
        reading:
          "Guess how many minutes you need to get out of the house. Now think of the last three times you did it. Was the guess closer to those, or to an ideal morning when nothing went missing?\n\nWe plan with the smooth version and then blame ourselves for running late. Dreaded chores get the opposite error: the call you avoided for weeks lasts six minutes. A clock corrects both. Today, estimate one task and then time it. From then on, plan with the real figure, and leave a gap afterward for whatever you couldn't foresee.",
        task: 'Pick a task, write your guess and time it. How far off were you, and in which direction?',
      },
      es: {
        title: 'Cuánto tarda de verdad',
        reading:
          'Calcula cuántos minutos necesitas para salir de tu casa. Ahora acuérdate de las últimas tres veces. ¿Tu cálculo se parece a esas, o a una mañana ideal en la que no se perdió nada?\n\nPlaneamos con la versión sin contratiempos y luego nos regañamos por llegar tarde. Con lo que nos da miedo ocurre al revés: la llamada que evitaste por semanas dura seis minutos. El reloj corrige los dos errores. Hoy calcula una tarea y después tómale el tiempo. De ahí en adelante planea con el dato real y deja un colchón para los imprevistos.',
        task: 'Elige una tarea, anota cuánto crees que tarda y mídela. ¿Le calculaste de más o de menos?',
      },
    },
    {
      en: {
        title: 'Decide and move on',
        reading:
          'Sometimes a task stalls because a choice is hiding inside it. Which clinic? Which color? You collect one more opinion, and then another, and feel less sure with each.\n\nAsk how hard the choice would be to undo. Signing for a loan deserves slow thought and a second reader. Most other things can be changed later at little cost. For those, name the two conditions that really matter, such as nearby and open late, and take the first option that meets both. Then stop looking. Some doubt will linger, as it does after good decisions too.',
        task: 'Which small decision is holding you up? What two conditions would make an option good enough?',
      },
      es: {
        title: 'Decide y sigue',
        reading:
          'A veces un pendiente se atora porque trae una decisión escondida. ¿Cuál clínica? ¿De qué color? Pides una opinión, luego otra, y con cada una dudas más.\n\nPregúntate qué tan difícil sería dar marcha atrás. Firmar un préstamo merece pensarse despacio y que alguien más lo lea. Casi todo lo demás se puede cambiar después sin gran costo. En esos casos, define las dos condiciones que de verdad importan, como que quede cerca y cierre tarde, y quédate con la primera opción que las cumpla. Luego deja de buscar. Algo de duda quedará, como pasa también con las buenas decisiones.',
        task: '¿Qué decisión pequeña te está frenando? ¿Qué dos condiciones bastan para elegir?',
      },
    },
    {
      en: {
        title: 'Only so many burners',
        reading:
          "A stove has a few burners, and owning more pots doesn't add any. Yet we keep starting things: the online course, the half-painted room, the plan to sell desserts. Each gets an occasional stir, and none reaches the table.\n\nList what you have under way. Choose the two that will get heat for now, favoring any that is nearly done. Give each of the others a date when you will look at it again, or admit that you no longer want it. What you already spent on a project is gone either way, so let only its future decide.",
        task: 'What do you have half done? Which will you finish first, and which can you let go?',
      },
      es: {
        title: 'No hay tantas hornillas',
        reading:
          'La estufa tiene unas cuantas hornillas, y por más ollas que compres no le salen otras. Aun así seguimos empezando cosas: el curso en línea, el cuarto a medio pintar, la idea de vender postres. A todo le damos una meneada de vez en cuando y nada llega a la mesa.\n\nAnota lo que traes empezado. Escoge dos cosas para dejar en la lumbre, de preferencia las que ya casi están. A las demás ponles fecha para revisarlas, o acepta que ya no las quieres. Lo que les invertiste ya se gastó; decide por lo que todavía pueden darte.',
        task: '¿Qué tienes a medias? ¿Qué vas a terminar primero y qué puedes soltar?',
      },
    },
    {
      en: {
        title: 'Say what finished means',
        reading:
          'Housework has no last page. Neither does selling, or caring for someone. With work like that, you can be busy from dawn and still go to bed feeling behind, because there was never a line to cross.\n\nDraw the line yourself before you begin. "Done today means two loads washed" or "done means five calls made". Base it on what you do, since how others respond is up to them. When you get there, resist moving it. Look for a moment at what you finished, and let whatever is left belong to tomorrow.',
        task: 'What will count as enough for today? And where does the task you chose this week stand now?',
      },
      es: {
        title: 'Define hasta dónde',
        reading:
          'El quehacer no tiene última página. Las ventas tampoco, ni cuidar a alguien. Con trabajos así puedes andar de arriba abajo desde temprano y acostarte sintiendo que quedaste a deber, porque nunca hubo una meta que cruzar.\n\nPinta tú la raya antes de empezar. "Hoy termino cuando haya lavado dos cargas", o "cuando haya hecho cinco llamadas". Ponla en lo que tú haces, porque la respuesta de los demás es cosa suya. Al llegar, aguántate las ganas de recorrerla. Mira un momento lo que acabaste y deja que el resto le toque a mañana.',
        task: '¿Qué va a contar como suficiente por hoy? ¿Y cómo va el pendiente que elegiste esta semana?',
      },
    },
  ],
};
