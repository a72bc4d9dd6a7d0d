import type { ProgrammeWeek } from '../lesson';

export const HABITS_WEEK: ProgrammeWeek = {
  theme: { en: 'Habits', es: 'Hábitos' },
  lessons: [
    {
      en: {
        title: 'Small enough for a bad day',
        reading:
          'We tend to make plans on our best days. Rested and hopeful, we promise an hour of exercise every morning. Then the plan gets handed to someone who slept badly and has a child with a cough.\n\nDesign your habit for that second person. Shrink it until it takes about two minutes: walk to the corner, or read a single page. It may seem too little to matter, but for now you are learning to begin, and beginning is where most of the effort goes. Pick just one habit. We will work on it all week.',
        task: 'Which habit do you want, and what version of it could you manage on your worst day?',
      },
      es: {
        title: 'Que quepa en un mal día',
        reading:
          'Los planes los hacemos en nuestros mejores días. Con la pila llena, prometemos una hora de ejercicio cada mañana. Luego le toca cumplir a alguien que durmió mal y tiene un niño con tos.\n\nPiensa tu hábito para esa segunda persona. Achícalo hasta que dure unos dos minutos: caminar a la esquina, o leer una sola página. Te va a parecer muy poquito, pero por ahora estás aprendiendo a arrancar, y en el arranque se va casi todo el esfuerzo. Escoge un solo hábito. Con ese vamos a trabajar toda la semana.',
        task: '¿Qué hábito quieres tener y qué versión de él podrías cumplir hasta en tu peor día?',
      },
    },
    {
      en: {
        title: 'Right after the coffee',
        reading:
          'When, exactly, will you do your two minutes? If the answer is "when I get a chance", you will have to remember and decide all over again every day.\n\nYour routine already has things that happen without fail. You start the coffee, or you take off your shoes at the door. Attach the new habit to the end of one of them: "After I start the coffee, I stretch my back." Choose a moment that happens in the right place and leaves you a little slack. In time the old action will do the reminding for you.',
        task: 'Complete this sentence with something you already do daily: "After I..., I will..."',
      },
      es: {
        title: 'Después del café',
        reading:
          '¿En qué momento vas a hacer tus dos minutos? Si la respuesta es "cuando tenga chance", cada día tendrás que acordarte y decidirlo otra vez.\n\nEn tu rutina ya hay cosas que nunca fallan. Pones el café, o te quitas los zapatos al llegar. Amarra el hábito nuevo al final de una de ellas: "Después de poner el café, estiro la espalda". Busca un momento que ocurra en el lugar adecuado y en el que no andes a las carreras. Con el tiempo, la costumbre vieja se encargará de recordarte la nueva.',
        task: 'Completa la frase con algo que ya haces a diario: "Después de..., voy a...".',
      },
    },
    {
      en: {
        title: "Leave it where you'll see it",
        reading:
          'A guitar in its case, in the back of the closet, gets played at Christmas. The same guitar leaning on the sofa gets played most evenings. Its owner loves music equally in both homes.\n\nEvery step between you and an action is a chance to drop it. So trace the path to your habit and look for the snag: shoes you have to hunt for, fruit hidden at the back of the fridge. Remove that step ahead of time. It works in reverse too. Whatever you want to do less can go live in the back of the closet.',
        task: 'What could you move right now to make your habit easier tomorrow?',
      },
      es: {
        title: 'Déjalo a la vista',
        reading:
          'Una guitarra guardada en su funda, arriba del ropero, se toca en Navidad. Esa misma guitarra recargada en el sillón suena casi todas las tardes. A su dueño le gusta la música igual en los dos casos.\n\nCada paso entre tú y una acción es una oportunidad de dejarla para luego. Recorre el camino hacia tu hábito y fíjate dónde se atora: los tenis que nunca aparecen, la fruta escondida al fondo del refri. Quita ese estorbo desde antes. También funciona al revés. Lo que quieras hacer menos puede irse a vivir arriba del ropero.',
        task: '¿Qué podrías cambiar de lugar ahorita para que mañana tu hábito sea más fácil?',
      },
    },
    {
      en: {
        title: 'Give it something to enjoy',
        reading:
          'Good habits pay late. You walk today and the stronger legs arrive months from now, while the sofa pays on the spot. No wonder it wins so often.\n\nYou can even things up by adding a pleasure that comes right away. Save your favorite songs for the walk, or fold the laundry while you talk with the cousin who makes you laugh. When you finish, take a second to tell yourself "done" and feel it. None of this has to cost money. We go back to what we enjoyed, so enjoyment deserves a place in the plan.',
        task: 'What free pleasure could you pair with your habit?',
      },
      es: {
        title: 'Agárrale el gusto',
        reading:
          'Los buenos hábitos pagan tarde. Caminas hoy y las piernas fuertes llegan dentro de meses, mientras que el sillón paga de contado. Con razón gana tan seguido.\n\nPuedes emparejar las cosas si le agregas un gusto que llegue en el momento. Guarda tus canciones favoritas para la caminata, o dobla la ropa mientras hablas con esa prima que te hace reír. Al terminar, date un segundo para decir "ya estuvo" y saborearlo. Nada de esto tiene que costar dinero. Siempre volvemos a lo que disfrutamos, así que el disfrute merece un lugar en el plan.',
        task: '¿Qué gusto que no cueste nada podrías juntar con tu hábito?',
      },
    },
    {
      en: {
        title: 'What the old habit does for you',
        reading:
          'Every afternoon, Raúl leaves the workshop to buy a soda. He has tried to quit several times. One day he pays attention and notices that he rarely finishes it. What he likes is ten minutes away from the noise and a chat with the shopkeeper.\n\nA habit that sticks around is usually doing a job. Choose one you would like to loosen and, for today, just watch it. Note the time, the place and what came before. Then ask what feels better afterward. Leave it unchanged for now, because tomorrow you will need that answer.',
        task: 'Which habit would you like to loosen? When does it show up, and what does it give you?',
      },
      es: {
        title: 'Lo que te da el viejo hábito',
        reading:
          'Todas las tardes, Raúl sale del taller por un refresco. Ya intentó dejarlo varias veces. Un día se fija bien y descubre que casi nunca se lo acaba. Lo que le gusta son los diez minutos lejos del ruido y la plática con el de la tienda.\n\nCuando una costumbre dura, casi siempre es porque sirve para algo. Elige una que quieras soltar y hoy nada más obsérvala. Apunta la hora, el lugar y lo que pasó antes. Luego pregúntate qué se siente mejor después. Todavía no le cambies nada, que mañana vas a ocupar esa respuesta.',
        task: '¿Qué costumbre quisieras soltar? ¿Cuándo aparece y qué te da?',
      },
    },
    {
      en: {
        title: 'Hire a replacement',
        reading:
          'If you simply remove a habit, its job goes undone, and sooner or later you call it back. Raúl lasted three days without his soda because he had also given up his only break. Now he makes the same trip, has the same chat and buys sparkling water.\n\nLook at what you discovered yesterday and find something else that meets that need at that moment. The match matters. A carrot will do little for you if what you wanted was company. Give your candidate a few days on trial, and if it fails, interview another.',
        task: 'What else could give you what that habit gives you, just as quickly?',
      },
      es: {
        title: 'Búscale un relevo',
        reading:
          'Si nada más quitas una costumbre, su chamba se queda sin hacer y tarde o temprano la vuelves a llamar. Raúl aguantó tres días sin refresco porque también se había quitado su único descanso. Ahora da la misma vuelta, echa la misma plática y pide agua mineral.\n\nRevisa lo que descubriste ayer y busca otra cosa que cubra esa necesidad a esa misma hora. Tiene que embonar: de poco te sirve una zanahoria si lo que querías era compañía. Pon a prueba el relevo unos días y, si no da el ancho, intenta con otro.',
        task: '¿Qué otra cosa podría darte lo mismo que esa costumbre, igual de rápido?',
      },
    },
    {
      en: {
        title: 'When to add more',
        reading:
          'After a few good days comes the urge to overhaul everything. If two minutes went well, why not forty, plus a new diet?\n\nUse a simple test first. Do you start your habit without arguing with yourself? If so, add a little, perhaps one more block, and stay there until that feels ordinary too. If you still have to push, keep it the same size. Habits take different amounts of time to settle, and there is no deadline to miss. However much yours grows, the two-minute version will always count on a hard day.',
        task: 'Is your habit ready to grow, or does it need more time at this size? How can you tell?',
      },
      es: {
        title: 'Cuándo subirle',
        reading:
          'Después de unos días buenos dan ganas de cambiarlo todo. Si dos minutos salieron bien, ¿por qué no cuarenta, y de una vez dieta nueva?\n\nAntes hazte una pregunta sencilla: ¿ya empiezas tu hábito sin discutir contigo? Si es así, súbele tantito, quizá una cuadra más, y quédate ahí hasta que eso también se sienta normal. Si todavía tienes que empujarte, déjalo del mismo tamaño. Cada hábito tarda lo suyo en asentarse y nadie te está correteando. Por mucho que crezca el tuyo, la versión de dos minutos siempre va a contar en un día difícil.',
        task: '¿Tu hábito ya puede crecer o necesita más tiempo así? ¿En qué lo notas?',
      },
    },
  ],
};
