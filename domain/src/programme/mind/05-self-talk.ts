import type { ProgrammeWeek } from '../lesson';

export const SELF_TALK_WEEK: ProgrammeWeek = {
  theme: { en: 'Self-talk', es: 'Voz interior' },
  lessons: [
    {
      en: {
        title: 'Meet the commentator',
        reading:
          'The keys are missing again, and a voice in your head has something to say about it. It comments on your cooking and on what you said at the party. You have heard it for so long that you may no longer notice the words, only the mood they leave behind.\n\nThis week starts with taking dictation. When your spirits dip, ask, "What did I just tell myself?" Write it exactly, rude parts included, inside quotation marks. There is no need to argue yet. On paper, a sentence that seemed like the plain truth starts to look like one opinion.',
        task: 'What does your inner voice say most often when something goes wrong? Use its exact words.',
      },
      es: {
        title: 'Quién narra tu partido',
        reading:
          'Otra vez no aparecen las llaves, y una voz en tu cabeza ya tiene algo que decir. Opina de cómo cocinas y de lo que dijiste en la fiesta. Llevas tanto tiempo oyéndola que quizá ya ni distingues las palabras, solo el ánimo que te dejan.\n\nEsta semana empieza tomándole dictado. Cuando sientas un bajón, pregúntate: "¿Qué me acabo de decir?". Escríbelo tal cual, entre comillas, con todo y groserías. Todavía no hace falta discutirle. Ya en el papel, una frase que parecía la pura verdad empieza a verse como una opinión más.',
        task: '¿Qué te dice más seguido tu voz interior cuando algo sale mal? Usa sus palabras exactas.',
      },
    },
    {
      en: {
        title: 'What would a camera see?',
        reading:
          'A neighbor walks past without saying hello. By the time you reach your door, you know that she is upset with you, and you have a good idea why.\n\nA camera would have recorded much less: a woman walking fast, looking at the ground. The rest was added by you, so quickly that it felt like seeing. Minds fill gaps, and they often fill them with something about us. When a moment stings, separate the footage from the story. Then think of two other stories that fit the same footage. If it still matters, you can ask her how she is.',
        task: 'Describe something that stung as a camera would record it. What else could explain it?',
      },
      es: {
        title: '¿Qué grabaría una cámara?',
        reading:
          'Una vecina pasa sin saludarte. Para cuando llegas a tu puerta, ya sabes que está sentida contigo y hasta te imaginas por qué.\n\nUna cámara habría grabado mucho menos: una señora que camina de prisa, mirando al piso. Lo demás lo pusiste tú, tan rápido que creíste haberlo visto. La mente rellena huecos, y le encanta rellenarlos con algo sobre nosotros. Cuando algo te cale, separa la grabación de la novela. Luego piensa en otras dos historias que cuadren con la misma escena. Si te sigue importando, puedes preguntarle cómo ha estado.',
        task: 'Cuenta algo que te caló tal como lo grabaría una cámara. ¿Qué otra explicación podría tener?',
      },
    },
    {
      en: {
        title: 'Always, never, everything',
        reading:
          '"I always ruin everything" is a large conclusion to draw from one pot of burnt rice. Certain words stretch a single moment over your entire life, and they are easy to spot once you listen for them.\n\nWhen you hear one, ask for details as a fair judge would. When, exactly? How many times? Was there a day when it went differently? Then say it again at its true size: "I burned the rice tonight while I was on the phone." You don\'t have to make it cheerful. An accurate sentence hurts less and usually shows you what to fix.',
        task: 'Take one of your "always" or "never" sentences and rewrite it with only what happened.',
      },
      es: {
        title: 'Siempre, nunca, todo',
        reading:
          '"Siempre echo todo a perder" es mucha conclusión para una cazuela de arroz quemado. Hay palabras que estiran un solo momento hasta cubrir tu vida entera, y son fáciles de cachar cuando les pones atención.\n\nSi oyes una, pide detalles, como haría un juez justo. ¿Cuándo, exactamente? ¿Cuántas veces? ¿Hubo algún día en que saliera distinto? Luego repite la frase a su tamaño real: "Hoy se me quemó el arroz por estar en el teléfono". No tienes que volverla alegre. Una frase exacta duele menos y casi siempre te deja ver qué corregir.',
        task: 'Toma una de tus frases con "siempre" o "nunca" y escríbela de nuevo solo con lo que pasó.',
      },
    },
    {
      en: {
        title: 'Let the radio play',
        reading:
          'Some thoughts won\'t be reasoned with. You answer them sensibly and they are back by lunch. For those, try a little distance.\n\nBring to mind a mild one, such as "I can\'t handle this." Notice how it feels. Now say, "I\'m having the thought that I can\'t handle this." The words are nearly the same, but you have become the listener. You might even greet it like an overplayed song: ah, this one again. A radio can go on in the next room while you cook, and a thought can go on while you do what you had planned.',
        task: 'Which thought keeps replaying? What could you go ahead and do while it plays?',
      },
      es: {
        title: 'Deja que suene el radio',
        reading:
          'Hay pensamientos que no entienden razones. Les contestas con toda sensatez y a la hora de la comida ya regresaron. Con esos conviene tomar distancia.\n\nPiensa en uno que no sea muy fuerte, como "no puedo con esto". Fíjate qué se siente. Ahora di: "Me está llegando el pensamiento de que no puedo con esto". Son casi las mismas palabras, pero ahora tú eres quien escucha. Hasta puedes saludarlo como a una canción muy choteada: ah, otra vez esa. El radio del vecino puede sonar mientras cocinas, y un pensamiento puede sonar mientras sigues con lo tuyo.',
        task: '¿Qué pensamiento se te repite? ¿Qué podrías hacer de todos modos mientras suena?',
      },
    },
    {
      en: {
        title: 'Borrow your kindest voice',
        reading:
          'Suppose a friend calls to say she made a mistake at work and feels useless. You would never reply, "Yes, and you\'ll probably do it again." You would tell her that it sounds like an awful morning, and then help her work out what to do.\n\nNotice that you can be kind to her without lying or lowering the bar. So you already have the skill. To use it on yourself, it helps to say your own name first, as if you were the one who had called. It may feel awkward, the way a new pair of shoes does.',
        task: 'Write two sentences to yourself about something hard, starting with your name, as you would to a friend.',
      },
      es: {
        title: 'Háblate como a quien quieres',
        reading:
          'Imagina que una amiga te llama porque se equivocó en el trabajo y siente que no sirve para nada. Jamás le contestarías: "Pues sí, y seguro lo vuelves a hacer". Le dirías que qué mañana tan fea, y luego le ayudarías a ver cómo arreglarlo.\n\nFíjate que puedes tratarla con cariño sin mentirle ni darle por su lado. O sea que ya sabes hacerlo. Para aplicarlo contigo, ayuda empezar por tu nombre, como si la llamada fuera tuya. Al principio puede sentirse raro, igual que unos zapatos nuevos que todavía no se amoldan.',
        task: 'Escríbete dos frases sobre algo difícil, empezando por tu nombre, como le hablarías a una amistad.',
      },
    },
    {
      en: {
        title: 'A truce with the mirror',
        reading:
          'For many people the commentator is loudest in front of a mirror or a photo. The eyes go straight to the same spot, and out comes the same remark.\n\nBeing told to love what you see can feel like one more demand. A truce is easier to keep. Describe your body in plain words, without a grade: these are my arms. Then add something they did lately, like carrying the groceries or holding a baby. You can want to change your body and speak to it decently in the meantime. It is coming with you the whole way.',
        task: 'Pick a part of your body that you criticize. What has it let you do this week?',
      },
      es: {
        title: 'Una tregua con el espejo',
        reading:
          'A mucha gente la voz interior le habla más fuerte frente al espejo o al ver una foto. Los ojos se van derechito al mismo lugar y sale el comentario de siempre.\n\nQue te pidan amar lo que ves puede sentirse como una exigencia más. Una tregua es más fácil de cumplir. Describe tu cuerpo con palabras simples, sin calificarlo: estos son mis brazos. Luego agrega algo que hayan hecho hace poco, como cargar el mandado o arrullar a un bebé. Se vale querer cambiar tu cuerpo y, mientras tanto, hablarle con respeto. Te va a acompañar todo el camino.',
        task: 'Elige una parte de tu cuerpo que sueles criticar. ¿Qué te permitió hacer esta semana?',
      },
    },
    {
      en: {
        title: 'Take the credit',
        reading:
          'Listen to how you explain things. When it goes badly, it was your fault. When it goes well, it was luck, or anyone could have done it. With bookkeeping like that, no amount of effort will ever show up in your favor.\n\nCorrect the books tonight. Find one thing that went well and name your part in it: the appointment happened because you kept calling. And the next time someone praises you, try answering "thank you" and stopping there, before the discount slips out. They may have seen something that your commentator left off the record.',
        task: 'What went well this week, and what did you do to make it happen?',
      },
      es: {
        title: 'Date el crédito',
        reading:
          'Escucha cómo explicas las cosas. Si salió mal, fue tu culpa. Si salió bien, fue de chiripa, o cualquiera lo habría hecho. Con esa contabilidad, por más que te esfuerces nunca vas a tener saldo a favor.\n\nCorrige las cuentas esta noche. Busca algo que haya salido bien y di qué pusiste tú: conseguiste la cita porque insististe en llamar. Y la próxima vez que alguien te felicite, prueba a contestar "gracias" y quedarte ahí, antes de que se te salga el "no es para tanto". Quizá esa persona vio algo que tu voz interior no apuntó.',
        task: '¿Qué salió bien esta semana y qué hiciste tú para que pasara?',
      },
    },
  ],
};
