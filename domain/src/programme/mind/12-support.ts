import type { ProgrammeWeek } from '../lesson';

export const SUPPORT_WEEK: ProgrammeWeek = {
  theme: { en: 'Support', es: 'Tu gente' },
  lessons: [
    {
      en: {
        title: 'Draw your circle',
        reading:
          "Who would you call with good news? Who would lend you a ladder, or tell you honestly that you are making a mistake? Chances are those are different people.\n\nStress is lighter and habits last longer with others around, but we often expect one person to supply everything, and feel let down when they can't. Your funniest friend may be useless in a crisis and still be a treasure. Write down the people in your life and what each is good for. Include the distant ones. If the page looks bare, that is common after moves and busy years, and this week will help you add to it.",
        task: 'Who is in your circle, and what kind of support are you missing?',
      },
      es: {
        title: 'Con quién cuentas',
        reading:
          '¿A quién le hablarías para dar una buena noticia? ¿Quién te prestaría una escalera, o te diría de frente que la estás regando? Lo más seguro es que sean personas distintas.\n\nEn compañía el estrés pesa menos y los hábitos duran más, pero a veces le pedimos todo a una sola persona y nos duele que no pueda. Tu amigo más chistoso quizá no sirva en una emergencia y aun así vale oro. Anota a tu gente y lo que cada quien sabe dar. Incluye a quienes viven lejos. Si salen pocos nombres, es común tras mudanzas o años pesados, y esta semana irás sumando.',
        task: '¿Con quién cuentas y qué tipo de apoyo te está faltando?',
      },
    },
    {
      en: {
        title: 'Be the one who writes first',
        reading:
          "There is someone you think of often and haven't spoken to in ages. Nothing happened between you. It has just been so long that a message seems to require an explanation, and the explanation grows every month.\n\nImagine it the other way around. If that person wrote today to say a song had reminded them of you, would you be annoyed about the silence? Most likely it would brighten your afternoon. Skip the long apology and send the memory. A slow reply usually means a full life, so send it as a gift, with nothing owed in return.",
        task: 'Who has been on your mind? Write the two lines you could send them today.',
      },
      es: {
        title: 'Escribe tú primero',
        reading:
          'Hay alguien en quien piensas seguido y con quien hace años no hablas. No hubo pleito. Solo pasó tanto tiempo que un mensaje parece necesitar explicación, y la explicación crece cada mes.\n\nImagínalo al revés. Si esa persona te escribiera hoy para contarte que oyó una canción y se acordó de ti, ¿le reclamarías el silencio? Lo más probable es que te alegrara la tarde. Sáltate la disculpa larga y manda el recuerdo. Si tarda en contestar, seguramente trae la vida llena, así que mándalo como un regalo, sin esperar nada a cambio.',
        task: '¿De quién te has acordado últimamente? Escribe las dos líneas que podrías mandarle hoy.',
      },
    },
    {
      en: {
        title: 'The people you almost know',
        reading:
          "The woman at the bakery, the man who is always at your bus stop: you might not call them friends, but a day with their greetings in it feels different from a day without.\n\nThese light ties are how a place comes to feel like yours. They are also where adult friendships tend to start, through turning up at the same spot again and again. You needn't be outgoing. Add one sentence to your usual nod, or ask a name you should have asked long ago. If you are short of company, choose somewhere free and go at the same hour each week.",
        task: 'Whose face do you know without knowing their name? What could you say next time?',
      },
      es: {
        title: 'Los conocidos de vista',
        reading:
          'La señora de la panadería, el señor que siempre está en tu parada: quizá no los llames amigos, pero un día con sus saludos se siente distinto a uno sin ellos.\n\nGracias a esos lazos ligeros, una colonia se va volviendo tuya. De ahí suelen salir también las amistades de la vida adulta, de tanto coincidir en el mismo sitio. No necesitas tener mucha labia. Agrégale una frase al "buenos días", o pregunta ese nombre que nunca preguntaste. Si te falta compañía, escoge un lugar gratuito y ve cada semana a la misma hora.',
        task: '¿A quién conoces de vista sin saber su nombre? ¿Qué podrías decirle la próxima vez?',
      },
    },
    {
      en: {
        title: 'Let someone help',
        reading:
          '"Tell me if you need anything," they say, and you answer that you\'re fine, with a bag in each hand and a third in your teeth.\n\nThink back to the last time you were able to help someone you care about. You probably felt useful, and a bit closer to them. When you always manage alone, the people around you never get to feel that. Many mean their offer and simply don\'t know what to do. Keep an answer ready, something with a clear beginning and end, like picking up a prescription. Afterward, try not to rush to repay it.',
        task: 'Who has offered you help? What one specific thing could you let them do?',
      },
      es: {
        title: 'Déjate ayudar',
        reading:
          '"Lo que se te ofrezca", te dicen, y tú contestas que todo bien, con una bolsa en cada mano y otra en los dientes.\n\nAcuérdate de la última vez que pudiste echarle la mano a alguien que quieres. Seguramente te sentiste útil y un poco más cerca de esa persona. Si siempre puedes con todo, tu gente se queda sin sentir eso. Muchos lo ofrecen de corazón y nada más no saben qué hacer. Ten lista una respuesta, algo con principio y fin, como pasar por una medicina. Y después no corras a devolver el favor.',
        task: '¿Quién te ha ofrecido ayuda? ¿Qué cosa concreta podrías dejar que hiciera?',
      },
    },
    {
      en: {
        title: 'An ear or an answer?',
        reading:
          'Andrés comes home and describes a dreadful day. His partner, wanting to help, offers four solutions. He gets irritated, his partner feels unappreciated, and neither understands what went wrong.\n\nSometimes we tell a problem to get it solved, and sometimes so as not to be alone with it. The listener can\'t tell which. You can save a lot of friction by saying so at the start: "I only need to let this out for five minutes." When it is your turn to listen, ask whether they want ideas. If they don\'t, "that sounds really hard" is a complete contribution.',
        task: 'What is weighing on you now? Would you like ideas or just to be heard, and by whom?',
      },
      es: {
        title: '¿Consejo o desahogo?',
        reading:
          'Andrés llega a casa y cuenta que tuvo un día espantoso. Su pareja, por ayudar, le da cuatro soluciones. Él se molesta, su pareja se ofende y nadie entiende qué salió mal.\n\nA veces contamos un problema para resolverlo y a veces para no cargarlo a solas. Quien escucha no puede adivinar qué buscamos. Te ahorras muchos roces si lo aclaras desde el principio: "Nada más necesito desahogarme cinco minutos". Cuando te toque escuchar, pregunta si quieren ideas. Si te dicen que no, con un "qué difícil, aquí estoy" ya hiciste bastante.',
        task: '¿Qué te pesa ahora? ¿Quieres ideas o solo que te escuchen, y quién te gustaría que fuera?',
      },
    },
    {
      en: {
        title: 'Someone waiting at the corner',
        reading:
          'It is easy to cancel on yourself at seven in the morning. It is much harder when a neighbor is already at the corner in her sneakers.\n\nCompany can carry a habit through the weeks when enthusiasm runs out. The other person doesn\'t need the same goal or even the same city. A message that says "done" is enough. Choose someone steady who won\'t lecture, and agree on what happens when one of you misses. "See you tomorrow?" works better than a scolding. Try it for two weeks, so that either of you can bow out gracefully.',
        task: 'Which habit would be easier with company? Who could you invite, and to do what exactly?',
      },
      es: {
        title: 'Alguien te espera en la esquina',
        reading:
          'Es fácil cancelarte el plan a las siete de la mañana. Cuesta mucho más cuando la vecina ya está en la esquina con los tenis puestos.\n\nLa compañía sostiene un hábito en las semanas en que se acaba el entusiasmo. La otra persona no necesita tener tu misma meta, ni vivir en tu ciudad. Basta un mensaje que diga "ya cumplí". Escoge a alguien constante que no sermonee, y acuerden qué pasa cuando alguien falte. Un "¿mañana sí?" funciona mejor que un regaño. Pruébenlo dos semanas, para que cualquiera pueda bajarse sin pena.',
        task: '¿Qué hábito sería más fácil en compañía? ¿A quién invitarías y a qué, exactamente?',
      },
    },
    {
      en: {
        title: 'Thanks, with the details',
        reading:
          'Someone once did something for you that you still think about, and there is a fair chance they have no idea. We assume people know what they meant to us. Often it only gets said at the funeral.\n\n"Thanks for everything" is pleasant, but the details are what a person keeps. Tell them what they did and what it changed: "When I was new, you saved me a seat at lunch, and that\'s why I didn\'t quit." A voice message will do if saying it face to face is too much. Remember the people at home too, whose help is easiest to stop seeing.',
        task: 'Who would you like to thank? Write what they did and the difference it made.',
      },
      es: {
        title: 'Gracias, con detalles',
        reading:
          'Alguien hizo una vez algo por ti que todavía recuerdas, y es muy posible que ni se lo imagine. Damos por hecho que la gente sabe lo que significó. Muchas veces no se dice sino hasta el velorio.\n\nUn "gracias por todo" es bonito, pero lo que se guarda son los detalles. Dile qué hizo y qué cambió con eso: "Cuando acababa de entrar, me apartabas lugar en la comida, y por eso no renuncié". Si en persona te gana la pena, manda un audio. Acuérdate también de la gente de tu casa, cuya ayuda es la más fácil de dejar de ver.',
        task: '¿A quién quieres darle las gracias? Escribe qué hizo y qué cambió para ti.',
      },
    },
  ],
};
