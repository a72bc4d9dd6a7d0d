import type { ProgrammeWeek } from '../lesson';

export const SETBACKS_WEEK: ProgrammeWeek = {
  theme: { en: 'Setbacks', es: 'Tropiezos' },
  lessons: [
    {
      en: {
        title: "The day isn't ruined",
        reading:
          'If you dropped one egg, you wouldn\'t throw the rest of the carton on the floor. Yet a missed morning walk can turn into "today is lost", and then into "I\'ll start over next month".\n\nThe slip itself costs very little. Most of the damage comes from waiting for a clean start. Around the middle of any long effort, slips are to be expected, so it pays to have clean starts close together. Think of the day as having a morning, an afternoon and an evening, each with its own beginning. When one goes wrong, the next is only hours away.',
        task: 'What have you been waiting to restart? What piece of it fits in the next part of today?',
      },
      es: {
        title: 'El día no está perdido',
        reading:
          'Si se te cae un huevo, no avientas al piso el resto del cartón. Sin embargo, una caminata que no hiciste se convierte en "hoy ya valió" y luego en "mejor empiezo el mes que entra".\n\nEl tropiezo sale barato. Lo caro es quedarse esperando el borrón y cuenta nueva. A la mitad de cualquier esfuerzo largo es normal fallar, así que conviene tener comienzos más seguido. Piensa que la mañana, la tarde y la noche traen cada una su propio arranque. Si una sale mal, la siguiente está a unas cuantas horas.',
        task: '¿Qué tienes pendiente de retomar? ¿Qué pedacito cabe en lo que queda de hoy?',
      },
    },
    {
      en: {
        title: 'Look under the hood',
        reading:
          "A good mechanic doesn't call a stalled car lazy. She asks when it stopped, what it sounded like and what had changed, and keeps going until she finds a part she can work on.\n\nExamine a recent slip the same way. You skipped the walk. Why? You got up late. And before that? You were washing uniforms at midnight. Now you have something useful, because the laundry can be moved. If your explanation ends in a flaw of character, keep looking. Stop when you reach a time, an object or an arrangement that could be different.",
        task: 'Trace a recent slip backward, step by step. Where did it really begin?',
      },
      es: {
        title: 'Abre el cofre',
        reading:
          'Un buen mecánico no le dice flojo al carro que se paró. Pregunta cuándo falló, qué ruido hizo y qué había cambiado, y le sigue hasta dar con una pieza que pueda arreglar.\n\nRevisa así un tropiezo reciente. No saliste a caminar. ¿Por qué? Te levantaste tarde. ¿Y antes de eso? Estabas lavando uniformes a medianoche. Ahí ya tienes algo útil, porque la lavada se puede cambiar de hora. Si tu explicación termina en un defecto tuyo, sigue buscando. Detente cuando llegues a un horario, un objeto o un acuerdo que podría ser distinto.',
        task: 'Recorre hacia atrás un tropiezo reciente, paso por paso. ¿Dónde empezó en realidad?',
      },
    },
    {
      en: {
        title: 'Plan for rain',
        reading:
          'Street vendors keep a plastic sheet folded under the table on the sunniest morning. When the first drops fall, they have the goods covered in seconds, with no discussion.\n\nYou can probably name your own rain already: overtime, visitors, a trip, a sick child. Deciding what to do in the middle of it is hard, so decide now, in one sentence. "If I have to stay late, then I\'ll get off the bus one stop early and count that as my walk." Make the backup easier than the original, and picture yourself using it once.',
        task: 'What is likely to get in your way this week? Write your plan: "If..., then I will..."',
      },
      es: {
        title: 'Por si llueve',
        reading:
          'En el tianguis, los puesteros traen su plástico doblado aunque amanezca con sol. A las primeras gotas tapan la mercancía en segundos, sin ponerse a discutirlo.\n\nSeguro tú ya sabes cuáles son tus aguaceros: horas extra, visitas, un viaje, alguien que se enferma en casa. Decidir en pleno chubasco cuesta mucho, así que decide desde ahora, en una sola frase. "Si salgo tarde, me bajo una parada antes y esa es mi caminata". Procura que el plan de repuesto sea más fácil que el original, e imagínate usándolo por lo menos una vez.',
        task: '¿Qué se te podría atravesar esta semana? Escribe tu plan: "Si pasa..., entonces voy a...".',
      },
    },
    {
      en: {
        title: 'When nothing seems to move',
        reading:
          'At first every week brought something new. Now you make the same effort and the number you are watching sits still. Flat stretches come in nearly everything people practice, and they are a common place to quit.\n\nBefore you do, check whether you are measuring too narrowly. Results like weight or savings depend on many things and move in fits. Look also at what has become easier. Maybe you climb the stairs while talking, or get over an argument by dinner. If a good while passes with no sign anywhere, adjust one thing and keep the rest, so you can tell what helped.',
        task: 'What is easier now than it was six weeks ago, even if no number shows it?',
      },
      es: {
        title: 'Cuando nada parece avanzar',
        reading:
          'Al principio cada semana traía una novedad. Ahora haces el mismo esfuerzo y el número que vigilas ni se mueve. En casi todo lo que se practica hay tramos planos, y ahí mucha gente tira la toalla.\n\nAntes de hacerlo, revisa si estás midiendo muy poquitas cosas. El peso o el ahorro dependen de mucho y avanzan a jalones. Mira también qué se te ha hecho más fácil. A lo mejor ya subes la escalera platicando, o el enojo se te pasa antes de la cena. Si en un buen tiempo no ves ninguna señal, ajusta una sola cosa para saber qué funcionó.',
        task: '¿Qué te cuesta menos que hace seis semanas, aunque ningún número lo muestre?',
      },
    },
    {
      en: {
        title: "Someone else's after photo",
        reading:
          'You were pleased with your progress until you saw hers. Nothing in your life changed during those three seconds, yet now it looks small.\n\nA photo leaves out where a person started, who watches their children and how many attempts went unposted. You know all of that about yourself, so the comparison can never be even. Still, the pang holds a clue. Ask what exactly you wanted when you felt it. Perhaps it was her energy, or having friends to exercise with. Take that wish with you and leave the ranking. You may also mute whatever reliably makes you feel worse.',
        task: 'Who did you last compare yourself with, and what does that tell you about what you want?',
      },
      es: {
        title: 'La foto de alguien más',
        reading:
          'Tu avance te tenía de buenas hasta que viste el de otra persona. En esos tres segundos no cambió nada de tu vida, pero ahora te parece poca cosa.\n\nLa foto no cuenta desde dónde empezó, quién le cuida a los hijos ni cuántos intentos se quedaron sin publicar. De ti sí sabes todo eso, así que la comparación nunca es pareja. Aun así, el piquete trae una pista. Pregúntate qué se te antojó exactamente. Quizá su energía, o tener con quién hacer ejercicio. Quédate con ese deseo y olvida la competencia. También se vale silenciar lo que siempre te deja mal.',
        task: '¿Con quién te comparaste por última vez y qué te dice eso de lo que quieres?',
      },
    },
    {
      en: {
        title: 'When your slip hurts someone',
        reading:
          'Some setbacks land on other people. You snapped at your son, or forgot something you had promised. Feeling terrible for days can seem like a way of paying, but none of that payment reaches them.\n\nA repair does. Say what you did and how you think it affected them, then offer what you will do about it. "I shouted, and I think it scared you. I\'m sorry. Next time I\'ll step outside first." Watch for the word "but", which takes the apology back. They may need time before they answer. Your part from then on is to do what you said.',
        task: 'Is there a small repair you owe someone? Draft it here without the word "but".',
      },
      es: {
        title: 'Cuando lastimas a alguien',
        reading:
          'Hay tropiezos que les caen a otros. Le contestaste feo a tu hijo, o se te olvidó algo que prometiste. Sentirte fatal varios días parece una forma de pagar, solo que a la otra persona no le llega nada de ese pago.\n\nLo que sí le llega es una disculpa. Di qué hiciste, cómo crees que le afectó y qué harás al respecto. "Te grité y creo que te asusté. Perdón. La próxima vez me salgo un momento". Cuidado con el "pero", que borra todo lo anterior. Tal vez necesite tiempo para contestarte. A ti te toca cumplir lo que dijiste.',
        task: '¿Le debes una disculpa a alguien? Ensáyala aquí sin usar la palabra "pero".',
      },
    },
    {
      en: {
        title: 'Change the route',
        reading:
          'Three times Denise signed up to run at dawn, and three times she stopped. She was about to try a fourth when she admitted that she hates running and is no friend of dawn. These days she dances in the park twice a week and rarely misses.\n\nWhen the same plan keeps failing after honest adjustments, you are allowed to retire it. Ask what it was meant to get you, and look for another way there. One question helps tell a rough patch from a poor fit: on the days you did manage it, were you glad afterward?',
        task: 'Which plan have you restarted many times? What other route leads to the same place?',
      },
      es: {
        title: 'Cambia de ruta',
        reading:
          'Tres veces se propuso Denise correr de madrugada y tres veces lo dejó. Iba por la cuarta cuando aceptó que correr le choca y que madrugar tampoco es lo suyo. Ahora baila en el parque dos veces por semana y casi nunca falta.\n\nSi un plan sigue fallando aunque ya le hiciste ajustes, tienes permiso de jubilarlo. Pregúntate a dónde querías llegar con él y busca otro camino. Para saber si es una mala racha o si de plano no va contigo, sirve esta pregunta: los días que sí lo cumpliste, ¿te dio gusto haberlo hecho?',
        task: '¿Qué plan has vuelto a empezar muchas veces? ¿Qué otra ruta lleva al mismo lugar?',
      },
    },
  ],
};
