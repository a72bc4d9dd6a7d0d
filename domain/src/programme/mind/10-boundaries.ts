import type { ProgrammeWeek } from '../lesson';

export const BOUNDARIES_WEEK: ProgrammeWeek = {
  theme: { en: 'Boundaries', es: 'Límites' },
  lessons: [
    {
      en: {
        title: 'Follow the resentment',
        reading:
          '"Of course, no problem," you say, and then you bang the pots around all evening. Now that you can name feelings more closely, this one is worth knowing. Resentment often marks the spot where you gave more than you had.\n\nEach yes is paid for with something, whether sleep, money or time with someone else. Plenty are worth the price, and helping your people can be one of the best parts of life. You can tell them apart by the aftertaste. For today, change nothing. Just notice which favors leave you warm and which leave you keeping score.',
        task: 'Which recent yes left you resentful, and what did you give up for it?',
      },
      es: {
        title: 'La pista del resentimiento',
        reading:
          '"Claro, con mucho gusto", dices, y luego te pasas la tarde azotando cazuelas. Ahora que distingues mejor tus emociones, vale la pena conocer esta. El resentimiento suele marcar el lugar donde diste más de lo que tenías.\n\nCada sí se paga con algo, ya sea sueño, dinero o tiempo con alguien más. Muchos valen lo que cuestan, y ayudar a tu gente puede ser de lo mejor de la vida. Se distinguen por el sabor que dejan. Por hoy no cambies nada. Solo observa qué favores te dejan a gusto y cuáles te ponen a llevar la cuenta.',
        task: '¿Qué sí reciente te dejó mal sabor y a qué renunciaste por darlo?',
      },
    },
    {
      en: {
        title: 'Let me get back to you',
        reading:
          'For some of us, yes leaves the mouth before the question has finished. The other person is standing there, the silence is uncomfortable, and agreeing ends it fastest.\n\nYou can interrupt that reflex without refusing anything. Learn one line by heart: "Let me check, and I\'ll tell you tonight." Away from their expectant face, look at your week and your wallet. Ask whether you would agree if the favor were due tomorrow, since distant dates always look empty. Then answer when you said you would. If someone insists that you decide this instant, that is a good reason to go slower.',
        task: 'Write your line for buying time. Who are you most likely to need it with?',
      },
      es: {
        title: 'Déjame ver y te aviso',
        reading:
          'Hay a quienes se nos sale el sí antes de que acabe la pregunta. La otra persona está ahí enfrente, el silencio incomoda y aceptar es lo más rápido.\n\nPuedes frenar ese reflejo sin negarte a nada. Apréndete una frase: "Déjame revisar y te digo en la noche". Ya sin su mirada encima, checa tu semana y tu cartera. Pregúntate si aceptarías en caso de que el favor fuera para mañana, porque las fechas lejanas siempre parecen libres. Luego contesta a la hora que quedaste. Si alguien te exige decidir en ese instante, con más razón ve despacio.',
        task: 'Escribe tu frase para ganar tiempo. ¿Con quién es más probable que la necesites?',
      },
    },
    {
      en: {
        title: 'A short, warm no',
        reading:
          'Compare two answers. The first: "I\'d love to, it\'s just that the car is acting up, and I might have to work, but maybe." The second: "Thanks for thinking of me. I can\'t this time."\n\nThe first feels gentler, but it leaves the other person waiting, and it invites them to solve your excuses. They will offer you a ride. The second lets them go and ask someone else. Put the warmth in your tone and keep the answer clear. If there is a smaller thing you would gladly do, offer that. Practice on something easy before you try it on family.',
        task: 'Think of a request you want to turn down. Write your answer in two sentences.',
      },
      es: {
        title: 'Un no corto y amable',
        reading:
          'Compara dos respuestas. La primera: "Me encantaría, es que el carro anda fallando y a lo mejor trabajo, pero igual y sí". La segunda: "Gracias por pensar en mí. Esta vez no puedo".\n\nLa primera parece más cortés, pero deja a la otra persona esperando y la invita a resolver tus pretextos. Te va a ofrecer pasar por ti. La segunda le permite ir a buscar a alguien más. Pon el cariño en el tono y deja clara la respuesta. Si hay algo más chico que harías con gusto, ofrécelo. Practica con algo fácil antes de intentarlo con la familia.',
        task: 'Piensa en algo a lo que quieres decir que no. Escribe tu respuesta en dos frases.',
      },
    },
    {
      en: {
        title: 'The guilt that comes after',
        reading:
          'You said no, politely, and now you feel awful. Your thumb is hovering over a message that takes it all back.\n\nGuilt sounds the same whether you have done harm or merely done something new. So check. Did you lie, break a promise or treat someone cruelly? If so, you know how to make a repair. If all that happened is that someone is disappointed, they can be disappointed and go on loving you. Let a night pass before you change your answer or make up for it with a bigger favor. The feeling usually gets quieter with each try.',
        task: 'Recall a no that made you feel guilty. Did you cause harm, or only disappointment?',
      },
      es: {
        title: 'La culpa que viene después',
        reading:
          'Dijiste que no, de buena manera, y ahora te sientes fatal. Ya tienes el dedo sobre un mensaje para echarte para atrás.\n\nLa culpa suena igual cuando hiciste daño que cuando solo hiciste algo nuevo. Por eso hay que revisar. ¿Mentiste, rompiste una promesa o trataste mal a alguien? Si fue así, ya sabes cómo disculparte. Si lo único que pasó es que alguien se desilusionó, puede desilusionarse y seguirte queriendo. Deja pasar una noche antes de cambiar tu respuesta o de compensar con un favor más grande. Esa sensación suele bajar con cada intento.',
        task: 'Recuerda un no que te dio culpa. ¿Causaste un daño o solo una desilusión?',
      },
    },
    {
      en: {
        title: 'Ask without hinting',
        reading:
          'Sighing next to a full sink is a message, but it seldom gets delivered. Neither does "nobody helps around here", which people hear as an accusation and answer with a defense.\n\nSome limits take the form of a request. Choose a calm moment and one person. Say what is happening to you and what you would like, precisely enough that they would know when it was done: "I\'m getting to bed very late. Could you take over the dinner dishes?" They may propose something different, and you can negotiate. If they agree, let them do it their way, or the job will come back to you.',
        task: 'What have you been hoping someone would notice? Turn it into a clear request.',
      },
      es: {
        title: 'Pide sin indirectas',
        reading:
          'Suspirar junto al fregadero lleno es un mensaje, pero casi nunca llega. Tampoco llega el "aquí nadie ayuda", que suena a reclamo y pone a todos a defenderse.\n\nAlgunos límites se ponen pidiendo. Escoge un momento tranquilo y a una sola persona. Dile qué te pasa y qué te gustaría, con tanta claridad que pueda saber cuándo ya cumplió: "Me estoy acostando muy tarde. ¿Te encargas de los trastes de la cena?". Quizá te proponga otra cosa, y se puede negociar. Si acepta, deja que lo haga a su modo, o la tarea va a regresar a ti.',
        task: '¿Qué llevas tiempo esperando que alguien note? Conviértelo en una petición clara.',
      },
    },
    {
      en: {
        title: 'When they keep pushing',
        reading:
          'You asked your brother to stop joking about your weight, and at the next meal he does it again. People who are used to the old arrangement often test the new one.\n\nYou can\'t control his mouth, so decide what you will do: "If that comes up, I\'m going to step outside." Pick something you can really carry out, and do it calmly each time, without a fresh speech.\n\nThis advice is for relationships where you are safe. If someone threatens, controls or hurts you, it is not your fault. Contact a domestic violence service before confronting them, and call 911 if you are in danger.',
        task: 'Which limit of yours gets ignored? What could you safely do when that happens?',
      },
      es: {
        title: 'Cuando te siguen insistiendo',
        reading:
          'Le pediste a tu hermano que dejara las bromas sobre tu peso y en la siguiente comida vuelve a lo mismo. Quien se acostumbró al trato de antes suele calar el nuevo.\n\nComo no mandas en su boca, decide qué harás tú: "Si sale ese tema, me voy un rato al patio". Elige algo que puedas cumplir y hazlo con calma cada vez, sin sermón.\n\nEsto aplica en relaciones donde no corres riesgo. Si alguien te amenaza, te controla o te lastima, no es tu culpa. Busca un servicio de atención a la violencia antes de confrontarle, y llama al 911 si estás en peligro.',
        task: '¿Qué límite tuyo no se respeta? ¿Qué podrías hacer, sin ponerte en riesgo, cuando eso pase?',
      },
    },
    {
      en: {
        title: 'Post your opening hours',
        reading:
          'Even the corner store pulls down its shutter, and the neighbors don\'t take offense. They know when it opens. A phone, though, can leave you open all night to customers, bosses and the family group chat.\n\nPeople learn your hours from when you reply. Choose a stretch that you can realistically close, even if it is only dinner, and tell those affected: "After nine I answer in the morning. If it\'s urgent, call." Then extend the same courtesy. When someone is slow to answer you, or tells you no, accept it the way you hope yours will be accepted.',
        task: 'Which part of your day will be closed to messages, and who needs to know?',
      },
      es: {
        title: 'Pon tu horario de atención',
        reading:
          'Hasta la tiendita de la esquina baja la cortina, y los vecinos no se ofenden. Ya saben a qué hora abre. El celular, en cambio, te puede tener despachando toda la noche a clientes, jefes y al grupo de la familia.\n\nLa gente aprende tu horario según cuándo contestas. Elige un rato que de verdad puedas cerrar, aunque sea la cena, y avisa: "Después de las nueve respondo hasta el otro día. Si urge, márcame". Luego ten la misma cortesía. Cuando alguien tarde en contestarte o te diga que no, tómalo como te gustaría que lo tomaran contigo.',
        task: '¿Qué parte de tu día vas a cerrar a los mensajes y a quién tienes que avisarle?',
      },
    },
  ],
};
