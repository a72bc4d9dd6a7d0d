import type { ProgrammeWeek } from '../lesson';

export const BELIEFS_WEEK: ProgrammeWeek = {
  theme: { en: 'Beliefs', es: 'Creencias' },
  lessons: [
    {
      en: {
        title: 'Sayings you grew up with',
        reading:
          "Every home has its sayings. In this family we don't ask for favors. Sitting down is for lazy people. Some were never spoken at all, and you learned them by watching who got served last.\n\nUnderneath your everyday thoughts lie beliefs like these, picked up before you were old enough to question them. Many helped the people who raised you get through hard times. You can respect that and still check whether they suit the life you have now, as you would with inherited furniture. This week you will choose one and look at it from every side.",
        task: 'What did your home teach you about rest, money or asking for help? Which lesson weighs on you?',
      },
      es: {
        title: 'Lo que se decía en tu casa',
        reading:
          'Cada casa tiene sus dichos. En esta familia no se piden favores. Sentarse es de flojos. Algunos ni se decían en voz alta: los aprendiste viendo a quién le servían al último.\n\nDebajo de tus pensamientos de todos los días hay creencias así, que recogiste antes de tener edad para dudar. Muchas ayudaron a quienes te criaron a salir de tiempos duros. Puedes respetar eso y aun así revisar si caben en tu vida de ahora, como harías con unos muebles heredados. Esta semana vas a escoger una para mirarla por todos lados.',
        task: '¿Qué aprendiste en casa sobre el descanso, el dinero o pedir ayuda? ¿Cuál de esas ideas te pesa?',
      },
    },
    {
      en: {
        title: 'Check the date on the label',
        reading:
          'At nine years old, Tomás was picked last for a team. At fifty he still says, "I\'m not athletic", though he is on his feet all day and cycles to work. A few children made a quick decision one morning, and he has honored it ever since.\n\nBeliefs that begin with "I am" feel permanent, so they save us from trying. Take one of yours and ask who wrote it and how much they knew. Then restate it as experience: "I haven\'t had much practice with numbers." Said that way, it describes your past and leaves next month open.',
        task: 'Which label have you carried for years? Where did it come from, and how could you restate it?',
      },
      es: {
        title: 'Las etiquetas caducan',
        reading:
          'A los nueve años, a Tomás lo escogieron al último para la cascarita. A los cincuenta sigue diciendo que el deporte no se le da, aunque pasa el día de pie y se va al trabajo en bici. Unos niños decidieron algo en un recreo y él lo ha respetado desde entonces.\n\nLas creencias que empiezan con "yo soy" parecen definitivas, y por eso ya ni lo intentamos. Toma una tuya y pregúntate quién la escribió y qué tanto sabía. Luego dila como experiencia: "He practicado poco con los números". Así describe tu pasado y deja abierto lo que viene.',
        task: '¿Qué etiqueta cargas desde hace años? ¿De dónde salió y de qué otra forma podrías decirla?',
      },
    },
    {
      en: {
        title: 'The evidence you skip',
        reading:
          "When someone in the family is expecting, the streets suddenly fill with strollers. They were there before. Your attention has simply been told what to collect.\n\nA belief gives the same kind of order. If you hold that nobody can be counted on, you will file away every letdown, while the coworker who covered your shift gets dismissed as an exception. After years of this the case looks overwhelming. For one day, work for the other side. Gather anything, however small, that doesn't fit your belief, and write it down before you can explain it away.",
        task: "Name a belief that limits you. What are two real events that don't fit it?",
      },
      es: {
        title: 'Las pruebas que no ves',
        reading:
          'Cuando alguien de la familia espera bebé, de pronto la calle se llena de carriolas. Siempre estuvieron ahí. Lo que pasa es que tu atención recibió el encargo de juntarlas.\n\nUna creencia hace encargos parecidos. Si piensas que no se puede contar con nadie, vas a archivar cada vez que te fallen, y la compañera que te cubrió el turno quedará como simple excepción. Con los años, el expediente parece aplastante. Por un día, trabaja para la parte contraria. Junta todo lo que no cuadre con tu creencia, por chico que sea, y apúntalo antes de encontrarle un pretexto.',
        task: 'Nombra una creencia que te limita. ¿Qué dos hechos reales no cuadran con ella?',
      },
    },
    {
      en: {
        title: 'The rule behind the "should"',
        reading:
          'Visitors are coming in ten minutes and you are scrubbing the stove in a panic. When a reaction is much bigger than its cause, there is often a private rule nearby.\n\nTo find it, take your "should" and ask what would happen otherwise. The house should be spotless. Or else? They will think I can\'t cope. And then? They will respect me less. Now the whole rule is visible: people only respect me if I never look tired or behind. Read it aloud. Would you sign that contract today? Do you hold the people you love to it?',
        task: 'Follow one of your "shoulds" by asking "or else what?" until you reach the rule. What does it say?',
      },
      es: {
        title: 'La regla detrás del "debería"',
        reading:
          'Faltan diez minutos para que lleguen las visitas y tú estás tallando la estufa con angustia. Cuando la reacción es mucho más grande que el motivo, suele haber una regla escondida.\n\nPara encontrarla, toma tu "debería" y pregunta qué pasaría si no. La casa debería estar impecable. ¿Y si no? Van a pensar que no puedo con todo. ¿Y entonces? Me van a respetar menos. Ya salió la regla completa: solo me respetan si nunca se me nota el cansancio. Léela en voz alta. ¿Firmarías hoy ese contrato? ¿Se lo exiges a la gente que quieres?',
        task: 'Toma uno de tus "debería" y pregunta "¿y si no?" hasta llegar a la regla. ¿Qué dice?',
      },
    },
    {
      en: {
        title: 'Run a small experiment',
        reading:
          'You can know that a rule is unreasonable and still feel it in your stomach. The stomach is persuaded by experience, so give it some.\n\nChoose a safe, minor way to break your rule. Ask a question you think you ought to know the answer to, or receive a friend with dishes in the sink. Beforehand, write exactly what you expect: she will make a face and leave early. Afterward, write what happened. The first note matters, because memory likes to claim it knew all along. Even if things get a bit awkward, you will have learned how well you survive awkward.',
        task: 'What small, safe test could you run today, and what do you predict will happen?',
      },
      es: {
        title: 'Haz un experimento chiquito',
        reading:
          'Puedes saber que una regla es absurda y seguir sintiéndola en el estómago. Al estómago se le convence con hechos, así que dale algunos.\n\nBusca una forma pequeña y segura de romper tu regla. Pregunta algo que según tú ya deberías saber, o recibe a una amiga con trastes en el fregadero. Antes, escribe qué esperas exactamente: va a poner cara y se irá temprano. Después anota lo que pasó. La primera nota importa, porque a la memoria le gusta decir que ya lo sabía. Y si pasas un poco de pena, habrás comprobado que la pena se aguanta.',
        task: '¿Qué prueba pequeña y segura podrías hacer hoy, y qué crees que va a pasar?',
      },
    },
    {
      en: {
        title: 'Too late for what?',
        reading:
          '"At my age?" Few beliefs close as many doors as the idea that there was a schedule and you missed it. People say it at seventy, and they also say it at twenty-six.\n\nSome options do expire, and it is fair to be sad about them. But look at what you wanted from the thing. A career as a swimmer may be gone while the pleasure of crossing a pool is still available. Often the real obstacle is being seen as a beginner, which lasts a few uncomfortable weeks. You also bring something you lacked back then: years of practice at getting through hard things.',
        task: 'What have you decided it is too late for? Which part of it is still open to you?',
      },
      es: {
        title: '¿Tarde para qué?',
        reading:
          '"¿A estas alturas?". Pocas creencias cierran tantas puertas como la idea de que había un calendario y se te fue el tren. Lo dice gente de setenta años y también gente de veintiséis.\n\nAlgunas oportunidades sí se vencen, y se vale que duela. Pero fíjate qué buscabas en ellas. Quizá ya no hagas carrera en la natación, y el gusto de cruzar una alberca sigue disponible. Muchas veces lo que frena es que te vean empezar de cero, y eso dura unas cuantas semanas incómodas. Además, hoy traes algo que antes no tenías: años de práctica en salir adelante.',
        task: '¿Qué has descartado por creer que ya es tarde? ¿Qué parte de eso sigue a tu alcance?',
      },
    },
    {
      en: {
        title: 'A sentence you can believe',
        reading:
          'Repeat "I am unstoppable" to the mirror, and part of you will probably answer with a list of the times you were stopped. A new belief has to be believable to be of any use.\n\nBuild yours from what you found this week. Go just one step beyond the old one. "I never finish anything" might become "I can stay with things when I keep them small." Test it by saying it aloud: you are looking for a quiet "well, that\'s true". The old belief will still turn up when you are tired, and now you will have a reply with evidence behind it.',
        task: 'Write your new sentence, followed by one fact from your life that supports it.',
      },
      es: {
        title: 'Una frase que sí te creas',
        reading:
          'Repite "soy imparable" frente al espejo y lo más seguro es que una parte de ti saque la lista de las veces que te pararon. Para que una creencia nueva sirva, tienes que poder creértela.\n\nArma la tuya con lo que encontraste esta semana. Ve solo un paso más allá de la anterior. "Nunca termino nada" puede volverse "soy constante cuando empiezo con poco". Dila en voz alta; sabrás que funciona si por dentro oyes un "pues sí, es cierto". La creencia vieja volverá en los días de cansancio, y ahora tendrás con qué contestarle.',
        task: 'Escribe tu frase nueva y un hecho de tu vida que la respalde.',
      },
    },
  ],
};
