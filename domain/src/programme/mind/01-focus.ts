import type { ProgrammeWeek } from '../lesson';

export const FOCUS_WEEK: ProgrammeWeek = {
  theme: { en: 'Focus', es: 'Enfoque' },
  lessons: [
    {
      en: {
        title: 'One thing at a time',
        reading:
          "You start making lunch, answer a message, remember a bill, and come back to the stove unsure whether you added the salt. It feels like doing three things at once. Really you are switching between them, and after every switch you have to find your place again.\n\nThat searching takes effort, which is how a day can wear you out and leave everything half done. You don't need more discipline to change it, only a smaller promise: one task, for ten minutes, with the phone out of reach. Whatever else comes up can wait that long.",
        task: 'Which task will get your ten minutes today, and what is most likely to interrupt it?',
      },
      es: {
        title: 'Una cosa a la vez',
        reading:
          'Empiezas a hacer la comida, contestas un mensaje, te acuerdas de un recibo y, cuando vuelves a la estufa, ya no sabes si le pusiste sal. Parece que haces tres cosas al mismo tiempo. En realidad vas brincando de una a otra, y en cada brinco tienes que buscar dónde te quedaste.\n\nEso cansa. Por eso hay días en que acabas sin pila y con todo a medias. Para cambiarlo no te hace falta más disciplina, sino una promesa más chica: una sola tarea, diez minutos, con el celular lejos. Lo demás puede esperar ese ratito.',
        task: '¿A qué tarea le vas a dar tus diez minutos hoy, y qué es lo que más podría interrumpirte?',
      },
    },
    {
      en: {
        title: 'Empty your head',
        reading:
          'Not every interruption rings. Some come from inside: call the dentist, buy eggs, answer your sister. Your mind repeats them because it is afraid you will forget, and it has no sense of timing. It will bring up the eggs in the middle of a conversation.\n\nIt quiets down when it trusts that the reminder is safe somewhere else. Choose one place, a notebook or a single note on your phone, and pour everything into it without sorting. From now on, when something pops up while you work, write it there in three words and go back to what you were doing.',
        task: 'Write down everything you are trying not to forget. Which one has been following you the longest?',
      },
      es: {
        title: 'Vacía la cabeza',
        reading:
          'No todas las interrupciones suenan. Algunas vienen de adentro: hablarle al dentista, comprar huevo, contestarle a tu hermana. Tu mente las repite porque teme que se te olviden, y no sabe escoger el momento. Es capaz de sacar lo del huevo a media plática.\n\nSe calma cuando confía en que el pendiente quedó guardado en otro lado. Elige un solo lugar, una libreta o una nota en el celular, y vacía ahí todo, sin ordenarlo. De hoy en adelante, si algo te brinca mientras trabajas, apúntalo en tres palabras y regresa a lo que estabas haciendo.',
        task: 'Anota todo lo que estás tratando de no olvidar. ¿Qué pendiente lleva más tiempo persiguiéndote?',
      },
    },
    {
      en: {
        title: 'Choose what counts',
        reading:
          "Yesterday's list is probably longer than a day. Faced with that, most of us start with whatever is easiest or whoever is loudest. By evening we have crossed out eight small things, and the one that mattered is still there.\n\nBefore the day fills up, ask a different question: if I could finish only one thing, which would let me go to bed calmer? It is often something nobody is chasing you for, such as a checkup or an overdue conversation. Give it a time. The small things will find their own gaps, as they always do.",
        task: 'What one thing would make today worthwhile, and at what time will you do it?',
      },
      es: {
        title: 'Elige lo que cuenta',
        reading:
          'Seguramente la lista de ayer no cabe en un día. Ante eso, casi siempre empezamos por lo más fácil o por quien más insiste. Llega la noche, tachamos ocho cositas y lo que de verdad importaba sigue ahí.\n\nAntes de que se te llene el día, hazte otra pregunta: si solo pudiera terminar una cosa, ¿cuál me dejaría dormir más en paz? Muchas veces es algo que nadie te está pidiendo, como una revisión médica o una plática que has pospuesto. Ponle hora. Las cosas chicas encuentran solas su huequito, como siempre lo hacen.',
        task: '¿Qué cosa haría que hoy valiera la pena, y a qué hora la vas a hacer?',
      },
    },
    {
      en: {
        title: 'Just before the phone',
        reading:
          "Sometimes the phone is in your hand and you don't remember deciding to pick it up. Rewind a few seconds and there is usually a small discomfort: the task got hard, the line was slow, someone said something that stung. The screen offered a quick way out.\n\nThere is nothing shameful in that. But once you can see the moment, you get a choice. Today, when your hand starts to move, pause for one breath and name what you feel: bored, tired, stuck, lonely. Then look if you still want to. Sometimes what you needed was a glass of water or a short walk.",
        task: 'Think of the last time you picked up your phone for no reason. What were you feeling just before?',
      },
      es: {
        title: 'Justo antes del celular',
        reading:
          'A veces ya tienes el celular en la mano y ni recuerdas haber decidido agarrarlo. Si regresas la película unos segundos, suele aparecer una pequeña incomodidad: la tarea se complicó, la fila no avanzaba, alguien dijo algo que te caló. La pantalla te ofreció una salida rápida.\n\nNo hay nada de qué apenarse. Pero cuando alcanzas a ver ese momento, puedes elegir. Hoy, cuando se te vaya la mano, respira una vez y ponle nombre a lo que sientes: aburrimiento, cansancio, atorón, soledad. Luego revísalo si todavía quieres. A veces lo que necesitabas era agua o estirar las piernas.',
        task: 'Piensa en la última vez que agarraste el celular sin motivo. ¿Qué sentías justo antes?',
      },
    },
    {
      en: {
        title: 'Coming back is the skill',
        reading:
          'People who concentrate well get distracted too. The difference is in what happens next. One person notices she has drifted and spends five minutes scolding herself, which is a second distraction. Another notices, thinks "there I go", and returns to the sentence she was reading.\n\nYou can practice that return. Sit comfortably and count ten breaths. When you discover that you are planning dinner, start again from one, without comment. You may never reach ten, and the exercise has still worked. Each return is a repetition, just like lifting a weight, and it is the same movement you need at work.',
        task: 'Try the ten breaths. Where did your mind go, and how did you speak to yourself when you noticed?',
      },
      es: {
        title: 'El chiste es volver',
        reading:
          'La gente que se concentra bien también se distrae. La diferencia está en lo que pasa después. Una persona nota que se fue y se regaña cinco minutos, lo cual es una segunda distracción. Otra lo nota, piensa "ya me fui" y regresa al renglón que estaba leyendo.\n\nEse regreso se practica. Siéntate a gusto y cuenta diez respiraciones. Cuando descubras que ya estás planeando la cena, empieza otra vez desde uno, sin reclamos. Puede que nunca llegues a diez y aun así el ejercicio sirvió. Cada regreso es una repetición, igual que con las pesas, y es el mismo movimiento que necesitas al trabajar.',
        task: 'Prueba las diez respiraciones. ¿A dónde se fue tu mente y cómo te hablaste al notarlo?',
      },
    },
    {
      en: {
        title: 'Listen all the way',
        reading:
          "Attention isn't only for getting things done. It is also how people can tell that they matter to you. You know the feeling of talking to someone whose eyes keep sliding to a screen, and how you shorten your story without meaning to.\n\nIn a conversation, the strongest distraction is often your own reply. While you prepare it, you stop hearing. Use yesterday's practice here: notice that you have left, and come back to the other person's words. When they finish, ask one question about what they said before offering anything of your own. The important part often comes after that question.",
        task: 'Who would you like to listen to fully today, and what could you ask them?',
      },
      es: {
        title: 'Escucha hasta el final',
        reading:
          'La atención no solo sirve para sacar pendientes. También es la forma en que los demás notan que te importan. Ya sabes lo que se siente platicar con alguien que voltea a cada rato a la pantalla, y cómo sin querer le vas recortando a tu historia.\n\nEn una conversación, la distracción más fuerte suele ser tu propia respuesta. Mientras la preparas, dejas de oír. Usa aquí la práctica de ayer: nota que te fuiste y vuelve a las palabras de la otra persona. Cuando termine, hazle una pregunta antes de contar lo tuyo. Muchas veces lo importante sale después de esa pregunta.',
        task: '¿A quién te gustaría escuchar de verdad hoy, y qué le podrías preguntar?',
      },
    },
    {
      en: {
        title: 'Find your best hour',
        reading:
          "Look back over this week and you may notice that focusing was easier at some times than at others. Perhaps it was early, before the house woke up, or late, once the dishes were done. The same task can take twenty minutes in your good hour and a whole afternoon outside it.\n\nYou may not control most of your schedule, and you don't have to. Find one clear stretch, even a short one, and stop spending it on messages and errands that you could do half asleep. Keep it for the thing that counts, and tell the people around you, so they can help you protect it.",
        task: 'When did you think most clearly this week? What will you save that time for from now on?',
      },
      es: {
        title: 'Encuentra tu mejor hora',
        reading:
          'Si repasas esta semana, quizá notes que concentrarte fue más fácil a ciertas horas. Tal vez temprano, antes de que despertara la casa, o ya de noche, con los trastes lavados. La misma tarea puede llevarte veinte minutos en tu hora buena y toda la tarde fuera de ella.\n\nA lo mejor no mandas en casi nada de tu horario, y no hace falta. Encuentra un rato despejado, aunque sea corto, y deja de gastarlo en mensajes y mandados que podrías hacer con sueño. Resérvalo para lo que cuenta y avísale a tu gente, para que te ayude a cuidarlo.',
        task: '¿En qué momento pensaste con más claridad esta semana? ¿Para qué vas a apartar ese rato?',
      },
    },
  ],
};
