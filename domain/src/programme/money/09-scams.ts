import type { ProgrammeWeek } from '../lesson';

export const SCAMS_WEEK: ProgrammeWeek = {
  theme: { en: 'Scams', es: 'Fraudes' },
  lessons: [
    {
      en: {
        title: 'The hurry is the clue',
        reading:
          '"This is your bank. Someone is emptying your account, and we need to move your money now." The caller knows your name, and the screen even shows the bank\'s number, which can be faked.\n\nCareful, intelligent people fall for this, because fright leaves no room to think. The stories change all the time, but nearly all of them need you to act before you talk to anyone. So let the rush itself be your alarm. Hang up and dial the number you saved last week. A real bank never asks you to transfer money to keep it safe.',
        task: 'Find a recent message that pressed you to act fast, or imagine one. Without opening any link, write down how you would check it.',
      },
      es: {
        title: 'La prisa los delata',
        reading:
          '"Le hablamos de su banco. Están vaciando su cuenta y hay que mover su dinero ya". Saben tu nombre y hasta aparece el número del banco en la pantalla, porque eso se puede falsificar.\n\nCae gente lista y precavida, pues el susto no deja pensar. El cuento cambia a cada rato, pero casi siempre necesita que actúes antes de hablar con alguien. Que la prisa sea tu alarma: cuelga y marca tú al número que guardaste la semana pasada. Un banco de verdad nunca te pide transferir dinero para protegerlo.',
        task: 'Busca un mensaje reciente que te metiera prisa, o imagina uno. Sin abrir ningún enlace, escribe cómo comprobarías si es cierto.',
      },
    },
    {
      en: {
        title: 'Six digits that are yours',
        reading:
          'Someone says they have a package for you, and just need the code that was sent to your phone. That code is really the key to your chat or bank account, and it arrived because they are trying to get in at that very moment.\n\nRead the whole message to see who sent it and what it opens. A sign-in code belongs only in an app or page that you opened yourself. Two-step verification adds a second lock, so that one distracted moment is less likely to cost you the account.',
        task: 'Open the account settings of your messaging app or email and turn on two-step verification.',
      },
      es: {
        title: 'Seis números que son tuyos',
        reading:
          'Alguien dice que trae un paquete para ti y que solo necesita el código que te acaba de llegar. En realidad es la llave de tus mensajes o de tu banco, y te llegó porque en ese momento están intentando entrar.\n\nLee el mensaje completo para ver quién lo manda y qué abre. Un código de acceso solo se escribe en una aplicación o página que abriste tú. La verificación en dos pasos pone una segunda chapa, para que sea más difícil perder la cuenta por un descuido.',
        task: 'Entra a los ajustes de tu aplicación de mensajes o de tu correo y activa la verificación en dos pasos.',
      },
    },
    {
      en: {
        title: 'Is it really your nephew?',
        reading:
          "A message comes with his photo: he has a new number, he is in trouble, and please don't tell his mother. Or it is a call, with someone crying. Photos can be copied, accounts stolen and voices imitated, so recognizing him is no longer proof.\n\nCall the number you have always had for him. If he doesn't answer, try someone who would know where he is. A real emergency can stand those two minutes. It also helps to have a family word, something that has never appeared on social media.",
        task: 'Agree on a family word with one relative, in person or on a call you make. Start with whoever would be quickest to send money.',
      },
      es: {
        title: '¿De veras es tu sobrino?',
        reading:
          'Te llega un mensaje con su foto: cambió de número, está en un apuro y por favor no le digas a su mamá. O es una llamada y se oye a alguien llorando. Las fotos se copian, las cuentas se roban y hasta la voz se imita, así que reconocerlo ya no basta.\n\nMárcale al número de siempre. Si no contesta, busca a alguien que sepa dónde anda. Una emergencia real aguanta esos dos minutos. También sirve tener una palabra clave en la familia, algo que nunca haya salido en redes.',
        task: 'Acuerda una palabra clave con un familiar, en persona o llamándole tú. Empieza por quien mandaría dinero más rápido.',
      },
    },
    {
      en: {
        title: 'When you must pay to be paid',
        reading: {
          US: 'Your loan is approved, with no credit check. All that is missing is a deposit of $150 for paperwork. Once you pay, there turns out to be an insurance fee, and then a tax. Each time it is harder to stop, because stopping means accepting that the earlier money is gone.\n\nThe same trick comes dressed as a prize, a government benefit or a job rating products online. When a stranger needs money from you in order to release money to you, end the conversation. If you have already paid, keeping the next payment is a real win.',
          MX: 'Your loan is approved, with no credit check. All that is missing is a deposit of 800 pesos for paperwork. Once you pay, there turns out to be an insurance fee, and then a tax. Each time it is harder to stop, because stopping means accepting that the earlier money is gone.\n\nThe same trick comes dressed as a prize, a government benefit or a job rating products online. When a stranger needs money from you in order to release money to you, end the conversation. If you have already paid, keeping the next payment is a real win.',
        },
        task: 'Explain this trick in a short message or voice note to someone who is looking for work or a loan.',
      },
      es: {
        title: 'Pagar para que te paguen',
        reading: {
          US: 'Tu préstamo está aprobado, sin revisar tu crédito. Solo falta un depósito de $150 para el trámite. Lo pagas y resulta que hay un seguro, y luego un impuesto. Cada vez cuesta más parar, porque sería aceptar que lo anterior ya se perdió.\n\nEl mismo truco se disfraza de premio, de apoyo del gobierno o de empleo calificando productos por internet. Cuando un desconocido necesite tu dinero para liberarte un dinero, termina la plática. Y si ya pagaste, quedarte con el siguiente depósito es ganancia.',
          MX: 'Tu préstamo está aprobado, sin revisar Buró. Solo falta un depósito de $800 para el trámite. Lo pagas y resulta que hay un seguro, y luego un impuesto. Cada vez cuesta más parar, porque sería aceptar que lo anterior ya se perdió.\n\nEl mismo truco se disfraza de premio, de apoyo del gobierno o de empleo calificando productos por internet. Cuando un desconocido necesite tu dinero para liberarte un dinero, termina la plática. Y si ya pagaste, quedarte con el siguiente depósito es ganancia.',
        },
        task: 'Explícale este truco, en un mensaje o un audio corto, a alguien que ande buscando trabajo o un préstamo.',
      },
    },
    {
      en: {
        title: 'High returns, no risk?',
        reading: {
          US: "An offer of high returns with no risk often comes from a friend who sincerely believes in it. She may even have been paid. In this kind of fraud, early members are paid with the deposits of later ones, until too few new people arrive.\n\nSo a screenshot of earnings proves nothing. Ask where the money comes from, and whether it would keep coming if nobody else joined. Check the seller's registration with your state securities regulator on your own. If questions are treated as a lack of faith, you have learned enough.",
          MX: "An offer of high returns with no risk often comes from a friend who sincerely believes in it. She may even have been paid. In this kind of fraud, early members are paid with the deposits of later ones, until too few new people arrive.\n\nSo a screenshot of earnings proves nothing. Ask where the money comes from, and whether it would keep coming if nobody else joined. Check the seller's registration with the CNBV on your own. If questions are treated as a lack of faith, you have learned enough.",
        },
        task: 'Write down two questions you will ask before putting money into any opportunity, and the name of an outsider you will consult.',
      },
      es: {
        title: '¿Ganar mucho sin riesgo?',
        reading: {
          US: 'La invitación a ganar mucho sin riesgo suele venir de una amiga que de veras se lo cree. Puede que hasta le hayan pagado. En estos fraudes, a los primeros les pagan con lo que depositan los siguientes, hasta que deja de llegar gente.\n\nPor eso una captura de pantalla con ganancias no prueba nada. Pregunta de dónde sale el dinero y si seguiría saliendo aunque ya no entrara nadie. Verifica por tu cuenta el registro ante el regulador de valores de tu estado. Si tus preguntas les parecen falta de fe, ya sabes lo suficiente.',
          MX: 'La invitación a ganar mucho sin riesgo suele venir de una amiga que de veras se lo cree. Puede que hasta le hayan pagado. En estos fraudes, a los primeros les pagan con lo que depositan los siguientes, hasta que deja de llegar gente.\n\nPor eso una captura de pantalla con ganancias no prueba nada. Pregunta de dónde sale el dinero y si seguiría saliendo aunque ya no entrara nadie. Verifica por tu cuenta el registro ante la CNBV. Si tus preguntas les parecen falta de fe, ya sabes lo suficiente.',
        },
        task: 'Escribe dos preguntas que harás antes de meter dinero en cualquier oportunidad, y el nombre de alguien de fuera a quien vas a consultar.',
      },
    },
    {
      en: {
        title: 'A receipt can be faked',
        reading: {
          US: 'You are selling a used bicycle. The buyer sends a picture of the transfer, says it can take a while to show, and has a driver already waiting outside. Sometimes the picture shows too much, and you are asked to return the difference.\n\nA receipt takes a minute to edit. Hand things over only when you see the money available in your own account. Watch for a check, which can bounce even after it shows in your balance. Anyone who says they overpaid can take it up with their bank.',
          MX: 'You are selling a used bicycle. The buyer sends a picture of the transfer, says it can take a while to show, and has a driver already waiting outside. Sometimes the picture shows too much, and you are asked to return the difference.\n\nA receipt takes a minute to edit. Hand things over only when you see the money available in your own account. Watch for a deposit marked "salvo buen cobro," which is a check that can still bounce. Anyone who says they overpaid can take it up with their bank.',
        },
        task: 'Save a friendly reply for the next time you sell anything: "Thanks! I\'ll hand it over as soon as it shows in my account."',
      },
      es: {
        title: 'El comprobante falso',
        reading: {
          US: 'Vendes una bicicleta usada. El comprador manda la foto de la transferencia, dice que tarda en reflejarse y ya tiene a un chofer esperando afuera. A veces la foto trae una cantidad mayor y te pide que le regreses la diferencia.\n\nUn comprobante se altera en un minuto. No entregues nada hasta ver el dinero disponible en tu propia cuenta. Cuidado con los cheques, que pueden rebotar aun después de aparecer en tu saldo. Quien diga que te pagó de más puede aclararlo con su banco.',
          MX: 'Vendes una bicicleta usada. El comprador manda la foto de la transferencia, dice que tarda en reflejarse y ya tiene a un chofer esperando afuera. A veces la foto trae una cantidad mayor y te pide que le regreses la diferencia.\n\nUn comprobante se altera en un minuto. No entregues nada hasta ver el dinero disponible en tu propia cuenta. Cuidado con los depósitos "salvo buen cobro": son cheques que todavía pueden rebotar. Quien diga que te pagó de más puede aclararlo con su banco.',
        },
        task: 'Guarda una respuesta amable para cuando vendas algo: "¡Gracias! Te lo entrego en cuanto se refleje en mi cuenta".',
      },
    },
    {
      en: {
        title: 'If it happens to you',
        reading: {
          US: "Embarrassment keeps many people silent through the hours when they could do the most. You were up against someone who does this all day, and the fault is theirs.\n\nCall the bank or payment company first and ask them to try to stop the money. Next, change your passwords, beginning with your email. Save the chats and receipts, and report it to the Federal Trade Commission and your local police. The money doesn't always come back. Be wary of anyone who appears afterward offering to recover it for a fee, as that is often the second half of the scam.",
          MX: "Embarrassment keeps many people silent through the hours when they could do the most. You were up against someone who does this all day, and the fault is theirs.\n\nCall the bank or payment company first and ask them to try to stop the money. Next, change your passwords, beginning with your email. Save the chats and receipts, and report it to your state's cyber police and the Ministerio Público. The money doesn't always come back. Be wary of anyone who appears afterward offering to recover it for a fee, as that is often the second half of the scam.",
        },
        task: "Write these steps on paper, with your bank's number and one person you would tell. Keep it somewhere other than your phone.",
      },
      es: {
        title: 'Si te llega a pasar',
        reading: {
          US: 'Por pena, mucha gente se calla justo en las horas en que más se puede hacer. Del otro lado había alguien que se dedica a eso todo el día, y la culpa es suya.\n\nLlama primero al banco o al servicio de pago y pide que intenten detener el dinero. Luego cambia tus contraseñas, empezando por la del correo. Guarda mensajes y comprobantes, y denuncia ante la Comisión Federal de Comercio y la policía local. El dinero no siempre regresa. Desconfía de quien aparezca después cobrando por recuperarlo: suele ser la segunda parte del fraude.',
          MX: 'Por pena, mucha gente se calla justo en las horas en que más se puede hacer. Del otro lado había alguien que se dedica a eso todo el día, y la culpa es suya.\n\nLlama primero al banco o al servicio de pago y pide que intenten detener el dinero. Luego cambia tus contraseñas, empezando por la del correo. Guarda mensajes y comprobantes, y denuncia ante la policía cibernética de tu estado y el Ministerio Público. El dinero no siempre regresa. Desconfía de quien aparezca después cobrando por recuperarlo: suele ser la segunda parte del fraude.',
        },
        task: 'Anota estos pasos en un papel, con el teléfono de tu banco y el de alguien a quien le contarías. Guárdalo aparte del celular.',
      },
    },
  ],
};
