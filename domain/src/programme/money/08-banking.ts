import type { ProgrammeWeek } from '../lesson';

export const BANKING_WEEK: ProgrammeWeek = {
  theme: { en: 'Banking', es: 'Tu banco' },
  lessons: [
    {
      en: {
        title: 'What your account costs',
        reading: {
          US: 'Bank fees have quiet names, such as maintenance or membership, and nobody hands you a bill for them. Some are charged precisely because your balance was low. At $12 a month, that is $144 a year to hold your own money.\n\nMany banks and credit unions offer accounts with no monthly fee, or drop it when you have direct deposit. You may have to ask. If you switch, close the old account formally and keep the confirmation, since an empty account is still an open one.',
          MX: 'Bank fees have quiet names, such as maintenance or membership, and nobody hands you a bill for them. Some are charged precisely because your balance was low. At 150 pesos a month, that is 1,800 pesos a year to hold your own money.\n\nBanks that take deposits from the public must offer a cuenta básica, with no fee for opening or keeping it. You may have to ask. If you switch, close the old account formally and keep the confirmation, since an empty account is still an open one.',
        },
        task: 'Look for fees on your last statement and total them. If you have no account, look up the requirements for one with no monthly fee.',
      },
      es: {
        title: 'Cuánto te cuesta tu cuenta',
        reading: {
          US: 'Las comisiones tienen nombres discretos, como manejo de cuenta o membresía, y nadie te avisa al cobrarlas. Algunas llegan justo por tener poco saldo. A $12 por mes, son $144 al año por guardarte tu propio dinero.\n\nMuchos bancos y cooperativas de crédito tienen cuentas sin cargo mensual, o te lo quitan si recibes depósito directo. A veces hay que preguntar. Si te cambias, cancela formalmente la anterior y guarda el comprobante, porque dejarla en ceros no la cierra.',
          MX: 'Las comisiones tienen nombres discretos, como manejo de cuenta o membresía, y nadie te avisa al cobrarlas. Algunas llegan justo por tener poco saldo. A $150 por mes, son $1,800 al año por guardarte tu propio dinero.\n\nLos bancos que reciben depósitos del público deben ofrecer una cuenta básica, sin comisión por apertura ni por manejo. A veces hay que preguntar. Si te cambias, cancela formalmente la anterior y guarda el comprobante, porque dejarla en ceros no la cierra.',
        },
        task: 'Busca las comisiones de tu último estado de cuenta y súmalas. Si no tienes cuenta, averigua qué piden para abrir una sin cobro mensual.',
      },
    },
    {
      en: {
        title: 'The nearest ATM',
        reading: {
          US: 'The machine on the corner belongs to another bank, and it wants $4 to give you $40. That is 10% extra before you have bought anything.\n\nThe fee is usually the same whatever you take out, so small, hurried withdrawals are the expensive ones. Work out the cash you need for the week and get it where it is free. Some supermarkets also hand you cash when you pay by debit. Read each screen before pressing accept, and remember that your own bank may add a second fee.',
          MX: 'The machine on the corner belongs to another bank, and it wants 30 pesos to give you 300. That is 10% extra before you have bought anything.\n\nThe fee is usually the same whatever you take out, so small, hurried withdrawals are the expensive ones. Work out the cash you need for the week and get it where it is free. Some supermarkets also hand you cash when you pay by debit. Read each screen before pressing accept, because some machines slip in an offer of insurance or a loan.',
        },
        task: "Find a fee-free place to get cash along a route you already travel, and save it in your phone's map.",
      },
      es: {
        title: 'El cajero más cercano',
        reading: {
          US: 'El cajero de la esquina es de otro banco y te cobra $4 por darte $40. Ya pagaste 10% de más y todavía no compras nada.\n\nLa comisión suele ser la misma saques lo que saques, así que los retiros chicos y de prisa son los caros. Calcula el efectivo de la semana y sácalo donde no te cobren. En algunos supermercados también puedes retirar al pagar con débito. Y lee cada pantalla antes de aceptar: al cargo que ves ahí, tu propio banco puede sumarle otro.',
          MX: 'El cajero de la esquina es de otro banco y te cobra $30 por darte $300. Ya pagaste 10% de más y todavía no compras nada.\n\nLa comisión suele ser la misma saques lo que saques, así que los retiros chicos y de prisa son los caros. Calcula el efectivo de la semana y sácalo donde no te cobren. En algunos supermercados también puedes retirar al pagar con débito. Y lee cada pantalla antes de aceptar: hay cajeros que de pasada te ofrecen un seguro o un préstamo.',
        },
        task: 'Busca dónde sacar efectivo sin comisión por tu ruta de siempre y guarda el lugar en el mapa de tu celular.',
      },
    },
    {
      en: {
        title: 'When the balance runs short',
        reading: {
          US: 'Your app shows $30, an automatic payment of $45 comes through, and the bank pays it anyway. That is an overdraft, and its fee can be larger than the $15 you were missing.\n\nFor everyday debit purchases and ATM withdrawals, a bank needs your consent to charge that fee, and you can take the consent back. The card will then simply be declined. Checks and automatic bills can still overdraw you, so treat those as spent before they appear.',
          MX: "Your app shows 900 pesos, so you spend 600. The next morning an automatic payment of 500, a domiciliación, finds only 300 and bounces. Now the bill is late, and there may be a charge for that.\n\nYour balance doesn't know what is coming, so subtract scheduled payments before you trust it. If one keeps landing on a bad day, you can ask your bank to cancel the domiciliación at no cost. You will still owe the bill, and can pay it yourself on time.",
        },
        task: 'Subtract the payments due in the next seven days from the money you have now. Write down what is really available.',
      },
      es: {
        title: 'Cuando el saldo no alcanza',
        reading: {
          US: 'Tienes $30, entra un pago automático de $45 y el banco lo cubre de todos modos. Eso es un sobregiro, u overdraft, y el cargo puede ser mayor que los $15 que te faltaban.\n\nEn compras comunes con débito y en cajeros, el banco necesita tu permiso para cobrarlo, y puedes retirárselo. Entonces la tarjeta simplemente no pasa. Los cheques y los pagos automáticos sí pueden seguir sobregirándote, así que dalos por gastados desde antes.',
          MX: 'Tu aplicación marca $900 y gastas $600. Al otro día llega un pago domiciliado de $500, encuentra solo $300 y rebota. Ahora traes un atraso y quizá un recargo.\n\nTu saldo no sabe lo que viene, así que réstale los cobros programados antes de creerle. Si alguno cae siempre en mal día, puedes pedirle a tu banco que cancele la domiciliación, sin costo. El recibo lo sigues debiendo, pero ya lo pagas tú antes de que venza.',
        },
        task: 'Réstale al dinero que tienes hoy los pagos de los próximos siete días. Anota cuánto queda libre de verdad.',
      },
    },
    {
      en: {
        title: 'Who protects your deposit',
        reading: {
          US: 'Two apps can look alike, each with a card and a balance, and be very different on the day the company fails.\n\nDeposits at an insured bank are protected, up to a limit, by the FDIC, and at a federally insured credit union by the NCUA. A payment app is often not a bank, and money left in it may lack that protection. Both agencies let you search for an institution by name. Check before you keep your cushion there.',
          MX: 'Two apps can look alike, each with a card and a balance, and be very different on the day the company fails.\n\nBank deposits are protected, up to a limit, by the IPAB. Authorized sofipos and savings cooperatives have their own funds, with lower limits. A digital wallet or an unauthorized caja may have none. CONDUSEF keeps a registry, SIPRES, where you can see what kind of institution yours is. Check before you keep your cushion there.',
        },
        task: 'Look up the place where you keep money, or one you are considering. Write down who insures its deposits.',
      },
      es: {
        title: 'Quién respalda tu dinero',
        reading: {
          US: 'Dos aplicaciones pueden verse iguales, con su tarjeta y su saldo, y ser muy distintas el día en que la empresa quiebra.\n\nEn un banco asegurado, la FDIC protege tus depósitos hasta cierto límite; en una cooperativa con seguro federal lo hace la NCUA. Muchas aplicaciones de pago no son bancos, y lo que dejas ahí puede quedar sin esa protección. Las dos agencias tienen un buscador por nombre. Revísalo antes de confiarle tu colchón.',
          MX: 'Dos aplicaciones pueden verse iguales, con su tarjeta y su saldo, y ser muy distintas el día en que la empresa quiebra.\n\nEn un banco, el IPAB protege tus depósitos hasta cierto límite. Las sofipos y las cooperativas autorizadas tienen sus propios fondos, con topes menores. Un monedero digital o una caja sin autorización pueden no tener ninguno. En el SIPRES, el registro de la CONDUSEF, ves qué tipo de institución es la tuya. Revísalo antes de confiarle tu colchón.',
        },
        task: 'Busca el lugar donde guardas tu dinero, o uno que te interese. Anota quién protege sus depósitos.',
      },
    },
    {
      en: {
        title: 'Before you press send',
        reading: {
          US: 'An instant transfer behaves like cash handed through a window. Once it arrives, getting it back usually depends on the goodwill of whoever received it.\n\nGive yourself ten seconds on the last screen. Compare the phone number or email with the one you were given, and read the amount aloud, zeros included. For a large payment to someone new, send a tiny amount first and wait for them to confirm. Keep the receipt: its confirmation number is how a missing payment gets traced.',
          MX: 'An instant transfer behaves like cash handed through a window. Once a SPEI payment arrives, getting it back usually depends on the goodwill of whoever received it.\n\nGive yourself ten seconds on the last screen. Compare the CLABE with the one you were given, and read the amount aloud, zeros included. For a large payment to someone new, send a tiny amount first and wait for them to confirm. Keep the receipt: its clave de rastreo is how a missing payment gets traced.',
        },
        task: 'Look through the contacts you might send money to. Give full names to any you could mix up, and remove old numbers.',
      },
      es: {
        title: 'Antes de darle enviar',
        reading: {
          US: 'Una transferencia inmediata es como pasar billetes por una ventana. Ya que llegó, recuperar el dinero casi siempre depende de la buena voluntad de quien lo recibió.\n\nDate diez segundos en la última pantalla. Compara el teléfono o el correo con los datos que te dieron y lee la cantidad en voz alta, con todo y ceros. Si es un pago fuerte a alguien nuevo, manda primero un poquito y espera a que te confirme. Guarda el comprobante: con el número de confirmación se localiza un pago que no aparece.',
          MX: 'Una transferencia inmediata es como pasar billetes por una ventana. Ya que llegó el SPEI, recuperar el dinero casi siempre depende de la buena voluntad de quien lo recibió.\n\nDate diez segundos en la última pantalla. Compara la CLABE con los datos que te dieron y lee la cantidad en voz alta, con todo y ceros. Si es un pago fuerte a alguien nuevo, manda primero un poquito y espera a que te confirme. Guarda el comprobante: con la clave de rastreo se localiza un pago que no aparece.',
        },
        task: 'Revisa los contactos a los que podrías mandarles dinero. Ponles nombre completo a los que se confundan y borra los números viejos.',
      },
    },
    {
      en: {
        title: 'Let your phone keep watch',
        reading:
          "Someone who gets hold of a card number may try a very small purchase first, to see whether anyone is looking. If you only read your statement once a month, they have weeks to continue.\n\nAn alert for every transaction shortens that to seconds. Notifications in a bank's app are usually free, and you can often set the minimum amount to zero. While you are there, find the switch that locks your card. On the day your wallet goes missing, you will be glad to know where it is.",
        task: 'Turn on transaction alerts and find the card lock. If you only use cash, check that your phone has a screen lock instead.',
      },
      es: {
        title: 'Que tu celular vigile',
        reading:
          'Quien consigue un número de tarjeta a veces prueba con una compra muy chica, para ver si alguien se da cuenta. Si solo revisas tus movimientos una vez al mes, le quedan semanas para seguirle.\n\nCon un aviso por cada operación te enteras en segundos. Las notificaciones de la aplicación del banco suelen ser gratis, y muchas dejan poner el monto mínimo en cero. Ya que andas ahí, busca el botón para apagar tu tarjeta. El día que no aparezca la cartera vas a agradecer saber dónde está.',
        task: 'Activa los avisos de movimientos y ubica cómo apagar tu tarjeta. Si solo usas efectivo, revisa que tu celular tenga bloqueo de pantalla.',
      },
    },
    {
      en: {
        title: "A charge you don't recognize",
        reading: {
          US: "First, search for the name, since many shops bill under a different one, and ask whoever shares the card. If it is still a mystery, lock the card and call the bank that same day. There are deadlines for disputes, and acting early protects you best.\n\nSay plainly that you want to dispute a charge, with its date and amount. Don't hang up without a case number and a date for the answer. If the bank doesn't resolve it, you can complain for free to its regulator or the CFPB.",
          MX: "First, search for the name, since many shops bill under a different one, and ask whoever shares the card. If it is still a mystery, lock the card and call the bank that same day. There are deadlines for disputes, and acting early protects you best.\n\nSay plainly that you want to dispute a charge, with its date and amount. Don't hang up without a folio number and a date for the answer. If the bank doesn't resolve it, you can complain for free to CONDUSEF.",
        },
        task: 'Copy the phone number from the back of your card into your contacts, or help someone at home do it with theirs.',
      },
      es: {
        title: 'Un cargo que no reconoces',
        reading: {
          US: 'Primero busca el nombre, porque muchos comercios cobran con otro, y pregúntale a quien comparta la tarjeta contigo. Si sigue el misterio, bloquéala y llama al banco ese mismo día. Las aclaraciones tienen plazo, y entre más pronto avises, mejor.\n\nDi claramente que quieres reclamar un cargo no reconocido, con su fecha y su monto. No cuelgues sin un número de caso y una fecha de respuesta. Si el banco no lo resuelve, puedes quejarte gratis ante su regulador o el CFPB.',
          MX: 'Primero busca el nombre, porque muchos comercios cobran con otro, y pregúntale a quien comparta la tarjeta contigo. Si sigue el misterio, bloquéala y llama al banco ese mismo día. Las aclaraciones tienen plazo, y entre más pronto avises, mejor.\n\nDi claramente que quieres reclamar un cargo no reconocido, con su fecha y su monto. No cuelgues sin un número de folio y una fecha de respuesta. Si el banco no lo resuelve, puedes quejarte gratis ante la CONDUSEF.',
        },
        task: 'Guarda en tus contactos el teléfono que viene al reverso de tu tarjeta, o ayúdale a alguien de tu casa a guardar el suyo.',
      },
    },
  ],
};
