import type { ProgrammeWeek } from '../lesson';

export const EMOTIONS_WEEK: ProgrammeWeek = {
  theme: { en: 'Emotions', es: 'Emociones' },
  lessons: [
    {
      en: {
        title: 'A better word than "bad"',
        reading:
          'Tell a doctor only that it hurts and she will ask where, and whether it burns or throbs. The details decide the treatment. Feelings work in a similar way, yet most of us get by on "fine", "bad" and "stressed".\n\nTry for a closer word. Is it disappointment? Embarrassment? Are you feeling left out, or overloaded? Go through a few until one clicks. Each points somewhere different: overload asks you to drop a task, while feeling left out may ask for a phone call. You might find two at once, even opposites. This week visits the feelings that most often run the day.',
        task: 'What is the most exact word for how you feel now, and what does that feeling ask for?',
      },
      es: {
        title: 'Más preciso que "mal"',
        reading:
          'Si en consulta solo dices que te duele, te van a preguntar dónde, y si arde o punza. De esos detalles depende el remedio. Con las emociones pasa algo parecido, y aun así nos la llevamos con "bien", "mal" y "ahí vamos".\n\nBusca una palabra más exacta. ¿Es decepción? ¿Vergüenza? ¿Nostalgia, agobio? Prueba varias hasta que una te haga clic. Cada una apunta a un lado distinto: el agobio pide soltar un pendiente, y la nostalgia tal vez pida una llamada. Puedes encontrar dos a la vez, hasta contrarias. Esta semana veremos las que más seguido nos manejan el día.',
        task: '¿Cuál es la palabra más exacta para lo que sientes ahora, y qué te pide esa emoción?',
      },
    },
    {
      en: {
        title: 'Anger needs a few minutes',
        reading:
          'Heat rises in your face, and the perfect, devastating reply is ready. Anger often has a point, since it shows up when something seems unfair. It is just very poor at choosing words.\n\nAgree with yourself in advance on a way out: "I\'m too angry to talk well. I\'ll be back in half an hour." Spend that time walking or breathing, because rehearsing the argument keeps the fire fed. Then return as promised and say what mattered, which may turn out to be hurt or fear. If your anger frightens you or the people near you, ask a mental health professional for help.',
        task: 'Think of the last time you got angry. What were you trying to protect?',
      },
      es: {
        title: 'Deja que baje el coraje',
        reading:
          'Se te sube el calor a la cara y ya tienes lista la respuesta que más va a doler. El enojo muchas veces lleva razón, porque aparece cuando algo parece injusto. Nada más que es pésimo escogiendo palabras.\n\nTen preparada una salida: "Traigo mucho coraje para hablar bien. Regreso en media hora". Usa ese rato para caminar o respirar, porque ensayar el pleito le echa más leña. Luego vuelve, como prometiste, y di lo que te importaba, que a veces resulta ser dolor o miedo. Si tu enojo te asusta o asusta a tu gente, busca apoyo psicológico.',
        task: 'Piensa en tu último coraje. ¿Qué estabas tratando de proteger?',
      },
    },
    {
      en: {
        title: 'An appointment for worry',
        reading:
          'Worry will take whatever time it is given, a bit during breakfast and a bit more in the shower. Ordering it to stop seldom works. It is more willing to be rescheduled.\n\nSet aside ten minutes today, well before bedtime. When a "what if" turns up earlier, tell it, "At six." At six, sit down and worry properly, in writing. Some items will need an action, and others will have gone stale while they waited. When the time is up, stand and do something else. If worry fills most of your days or brings attacks of panic, a doctor or therapist can help.',
        task: 'When and where will your ten minutes be? Which worry is first in line?',
      },
      es: {
        title: 'Dale cita a la preocupación',
        reading:
          'La preocupación agarra todo el tiempo que le des, un rato en el desayuno y otro en la regadera. Ordenarle que se calle casi nunca funciona. Es más fácil que acepte un cambio de horario.\n\nApártale diez minutos hoy, lejos de la hora de dormir. Si un "¿y si...?" llega antes, dile: "A las seis". A las seis te sientas y te preocupas en forma, por escrito. Algunos asuntos pedirán una acción y otros se habrán desinflado en la espera. Al terminar, levántate y cambia de actividad. Si la angustia ocupa casi todos tus días o te dan ataques de pánico, busca atención profesional.',
        task: '¿A qué hora y dónde serán tus diez minutos? ¿Qué preocupación va primero en la fila?',
      },
    },
    {
      en: {
        title: 'Play the film to the end',
        reading:
          "Fear is a film that always freezes on the worst frame. The car breaks down, you can't get to work, and there the picture stays.\n\nPress play. What would you do an hour later? Who would you call? Where would things stand in a month? You would probably have a miserable few days, ask for a ride and work something out, as you have before. Fear tends to show the trouble in detail and leave out the person who responds to it. Once you have seen yourself in the film, ask one more thing: what is the most likely ending?",
        task: 'Take one fear past its worst moment. What would you do next, and who would help?',
      },
      es: {
        title: 'Ve la película completa',
        reading:
          'El miedo es una película que siempre se congela en la peor escena. Se descompone el carro, no llegas al trabajo y ahí se queda la imagen.\n\nQuítale la pausa. ¿Qué harías una hora después? ¿A quién le hablarías? ¿Cómo estarían las cosas en un mes? Probablemente pasarías unos días pesados, pedirías aventón y le hallarías el modo, como otras veces. El miedo enseña el problema con lujo de detalle y deja fuera a la persona que lo enfrenta. Cuando ya te hayas visto en la película, pregúntate una cosa más: ¿cuál es el final más probable?',
        task: 'Lleva un miedo más allá de su peor escena. ¿Qué harías después y quién te ayudaría?',
      },
    },
    {
      en: {
        title: "When you don't feel like it",
        reading: {
          MX: 'On low days you cancel the visit and leave the curtains shut, planning to resume life once you feel better. Unfortunately, those were the things that might have lifted you. The wish to do something often arrives after you have begun.\n\nChoose one small thing you used to enjoy, like watering the plants, and do it without expecting much. Slightly less heavy is a good result.\n\nIf sadness or loss of interest lasts two weeks or more, see a health professional. If you think about dying or hurting yourself, call Línea de la Vida at 800 911 2000 now, or 911 in an emergency.',
          US: 'On low days you cancel the visit and leave the curtains shut, planning to resume life once you feel better. Unfortunately, those were the things that might have lifted you. The wish to do something often arrives after you have begun.\n\nChoose one small thing you used to enjoy, like watering the plants, and do it without expecting much. Slightly less heavy is a good result.\n\nIf sadness or loss of interest lasts two weeks or more, see a health professional. If you think about dying or hurting yourself, call or text 988 now, or 911 in an emergency.',
        },
        task: 'What small thing used to do you good? When could you try five minutes of it?',
      },
      es: {
        title: 'Cuando no hay ganas',
        reading: {
          MX: 'En los días de bajón cancelas la visita y dejas las cortinas cerradas, con la idea de retomar la vida cuando te sientas mejor. Lo malo es que justo eso podía levantarte. Muchas veces las ganas llegan cuando ya empezaste.\n\nElige algo pequeño que antes disfrutabas, como regar las plantas, y hazlo sin esperar gran cosa. Si el día pesa tantito menos, ya sirvió.\n\nSi la tristeza o el desinterés duran dos semanas o más, busca atención profesional. Si piensas en morir o en hacerte daño, llama ahora a la Línea de la Vida, 800 911 2000, o al 911 en una emergencia.',
          US: 'En los días de bajón cancelas la visita y dejas las cortinas cerradas, con la idea de retomar la vida cuando te sientas mejor. Lo malo es que justo eso podía levantarte. Muchas veces las ganas llegan cuando ya empezaste.\n\nElige algo pequeño que antes disfrutabas, como regar las plantas, y hazlo sin esperar gran cosa. Si el día pesa tantito menos, ya sirvió.\n\nSi la tristeza o el desinterés duran dos semanas o más, busca atención profesional. Si piensas en morir o en hacerte daño, llama ahora al 988, o al 911 en una emergencia.',
        },
        task: '¿Qué cosa sencilla te hacía bien? ¿Cuándo podrías dedicarle cinco minutos?',
      },
    },
    {
      en: {
        title: 'Room for what you miss',
        reading:
          'A song comes on in the grocery store and suddenly your throat is tight. You can miss a person, a town you left, or the body you had before an illness. It may catch you years later, on an otherwise good day.\n\nThis kind of sadness has no quick fix and keeps no timetable. It tends to soften when it is given a place. Cook the dish she used to make, or tell someone a story about those days. Laughing in the middle is no betrayal. And if the loss keeps you from daily life month after month, a grief counselor can help you carry it.',
        task: 'Who or what do you miss? Write down one memory you want to keep.',
      },
      es: {
        title: 'Un lugar para lo que extrañas',
        reading:
          'Suena una canción en el súper y de repente se te cierra la garganta. Se puede extrañar a una persona, el pueblo que dejaste o el cuerpo que tenías antes de una enfermedad. A veces pega años después, en un día que iba bien.\n\nEsa tristeza no tiene compostura rápida ni sigue un calendario. Suele ablandarse cuando le das un lugar, como se hace con la ofrenda. Prepara aquel guiso, o cuéntale a alguien una historia de entonces. Reírte a la mitad no es ninguna traición. Y si pasan los meses y la pérdida no te deja hacer tu vida, busca acompañamiento profesional.',
        task: '¿A quién o qué extrañas? Escribe un recuerdo que quieras conservar.',
      },
    },
    {
      en: {
        title: 'Stay for the good part',
        reading:
          'One rude remark can keep you company all day, while the first sip of coffee is gone before you notice it. Unpleasant things grab attention by themselves. Pleasant ones usually need an invitation.\n\nWhen something is even mildly good today, stay with it for the length of three breaths. It might be sun on your back or someone laughing in the next room. Say to yourself, "I like this", and notice where you feel it. Your problems can remain exactly as real as they are. You are only making sure that this also gets counted as part of your life.',
        task: 'Describe one good moment from today in enough detail to feel it again.',
      },
      es: {
        title: 'Quédate en lo bueno',
        reading:
          'Un comentario grosero puede acompañarte todo el día, mientras que el primer trago de café se va sin que lo notes. Lo desagradable jala la atención por su cuenta. A lo agradable casi siempre hay que invitarlo.\n\nHoy, cuando algo esté aunque sea un poquito bien, quédate ahí lo que duran tres respiraciones. Puede ser el solecito en la espalda o una risa en el otro cuarto. Di por dentro "esto me gusta" y fíjate dónde lo sientes. Tus problemas siguen siendo igual de reales. Solo te aseguras de que esto también cuente como parte de tu vida.',
        task: 'Describe un buen momento de hoy con tanto detalle que lo vuelvas a sentir.',
      },
    },
  ],
};
