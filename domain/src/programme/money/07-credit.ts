import type { ProgrammeWeek } from '../lesson';

export const CREDIT_WEEK: ProgrammeWeek = {
  theme: { en: 'Credit', es: 'Crédito' },
  lessons: [
    {
      en: {
        title: 'The record lenders read',
        reading: {
          US: 'Your credit report is a history of what you have borrowed and how you paid it. Three national bureaus each keep one, and landlords as well as lenders may ask to see it. Payments made on time appear there too, and speak in your favor.\n\nFederal law lets you see your reports for free, through annualcreditreport.com. Checking your own never lowers your score. If a page asks for a card number to show them, you are in the wrong place.',
          MX: 'People say "I\'m in the Buró" as though it were a blacklist. In fact, nearly anyone who has had a card or a loan is in the Buró de Crédito. It keeps a history of how you paid, and payments made on time speak in your favor. Each lender makes its own decision.\n\nYou are entitled to a free Reporte de Crédito Especial every twelve months. Asking for your own does not harm your record. Have a recent statement nearby, since the form asks about your accounts.',
        },
        task: 'Find the official page for your free report. Request it, or save the page and note what you need to have ready.',
      },
      es: {
        title: 'Tu historial de crédito',
        reading: {
          US: 'Tu reporte de crédito cuenta qué te han prestado y cómo lo has pagado. Hay tres agencias nacionales, cada una con el suyo, y te lo pueden revisar para un préstamo o para rentarte una vivienda. Los pagos puntuales también aparecen y hablan bien de ti.\n\nPor ley federal puedes verlos gratis en annualcreditreport.com. Consultar los tuyos nunca baja tu puntaje. Si una página te pide una tarjeta para mostrártelos, estás en el lugar equivocado.',
          MX: 'Se dice "estoy en el Buró" como si fuera una lista negra. En realidad, casi cualquiera que haya tenido una tarjeta o un préstamo está en el Buró de Crédito. Ahí se registra cómo has pagado, y los pagos puntuales hablan bien de ti. Prestarte o no lo decide cada institución.\n\nTienes derecho a un Reporte de Crédito Especial gratis cada doce meses. Pedir el tuyo no afecta tu historial. Ten a la mano un estado de cuenta, porque te van a preguntar por tus créditos.',
        },
        task: 'Busca la página oficial para pedir tu reporte gratuito. Solicítalo, o guarda la página y anota qué datos necesitas.',
      },
    },
    {
      en: {
        title: 'Reports can be wrong',
        reading: {
          US: 'A loan you paid off still shows a balance. An account appears from a store you have never entered. Mistakes like these can get you turned down, and the second could mean someone is using your name.\n\nYou can dispute an error with the bureau yourself, without hiring anyone, and it has to be looked into. Proof of payment makes your case much stronger. Accurate information is another matter: it stays for the period the law sets, whatever someone who charges to "clean" your record may promise.',
          MX: 'A loan you paid off still shows a balance. An account appears from a store you have never entered. Mistakes like these can get you turned down, and the second could mean someone is using your name.\n\nYou can file a reclamación with the Buró de Crédito yourself, without hiring anyone, and it has to be looked into. Proof of payment makes your case much stronger. Accurate information is another matter: it stays for the period the law sets, whatever someone who charges to "clean" your record may promise.',
        },
        task: "Check that you recognize each account on your report. If you don't have it yet, list the accounts that should appear.",
      },
      es: {
        title: 'El reporte también se equivoca',
        reading: {
          US: 'Un préstamo que ya liquidaste sigue con saldo. Aparece una cuenta de una tienda en la que nunca has entrado. Por errores así te pueden negar un crédito, y el segundo podría indicar que alguien usa tu nombre.\n\nPuedes presentar una reclamación ante la agencia de crédito sin contratar a nadie, y la tienen que revisar. Un comprobante de pago ayuda muchísimo. Los datos correctos son otro asunto: se quedan el tiempo que marca la ley, prometa lo que prometa quien cobra por "limpiar" tu historial.',
          MX: 'Un préstamo que ya liquidaste sigue con saldo. Aparece una cuenta de una tienda en la que nunca has entrado. Por errores así te pueden negar un crédito, y el segundo podría indicar que alguien usa tu nombre.\n\nPuedes presentar una reclamación ante el Buró de Crédito sin contratar a nadie, y la tienen que revisar. Un comprobante de pago ayuda muchísimo. Los datos correctos son otro asunto: se quedan el tiempo que marca la ley, prometa lo que prometa quien cobra por "limpiar" tu historial.',
        },
        task: 'Revisa que reconozcas cada cuenta de tu reporte. Si aún no lo tienes, haz la lista de las que deberían aparecer.',
      },
    },
    {
      en: {
        title: 'What moves your score',
        reading: {
          US: 'A credit score squeezes your history into one number, a guess at how likely you are to repay. The formulas vary, but paying on time weighs heavily in all of them.\n\nHow full your cards are also counts. Owing $900 on a $1,000 limit suggests strain, while owing $200 suggests room to spare. Many applications close together can hurt as well. You never need to pay interest to build a good record. One small account, paid in full month after month, does it, and old stumbles gradually matter less.',
          MX: 'A credit score squeezes your history into one number, a guess at how likely you are to repay. The formulas vary, but paying on time weighs heavily in all of them.\n\nHow full your cards are also counts. Owing 9,000 pesos on a 10,000 limit suggests strain, while owing 2,000 suggests room to spare. Many applications close together can hurt as well. You never need to pay interest to build a good record. One small account, paid in full month after month, does it, and old stumbles gradually matter less.',
        },
        task: 'Set a monthly reminder three days before the payment you are most likely to forget.',
      },
      es: {
        title: 'Qué mueve tu puntaje',
        reading: {
          US: 'El puntaje de crédito resume tu historial en un número que estima qué tan probable es que pagues. Hay varias fórmulas, pero en todas pesa mucho la puntualidad.\n\nTambién cuenta qué tan llenas traes las tarjetas. Deber $900 con un límite de $1,000 habla de apuros; deber $200, de holgura. Hacer muchas solicitudes seguidas tampoco ayuda. Para formar un buen historial no necesitas pagar intereses. Basta una cuenta chica, cubierta por completo mes tras mes, y los tropiezos viejos van pesando menos.',
          MX: 'El puntaje de crédito resume tu historial en un número que estima qué tan probable es que pagues. Hay varias fórmulas, pero en todas pesa mucho la puntualidad.\n\nTambién cuenta qué tan llenas traes las tarjetas. Deber $9,000 con un límite de $10,000 habla de apuros; deber $2,000, de holgura. Hacer muchas solicitudes seguidas tampoco ayuda. Para formar un buen historial no necesitas pagar intereses. Basta una cuenta chica, cubierta por completo mes tras mes, y los tropiezos viejos van pesando menos.',
        },
        task: 'Pon un recordatorio mensual tres días antes del pago que más fácil se te olvida.',
      },
    },
    {
      en: {
        title: 'A card has two dates',
        reading: {
          US: "On the closing date, your card adds up the month's purchases. On the due date, at least three weeks later, it expects to be paid.\n\nPay the full statement balance by then, every month, and ordinary purchases usually cost no interest. If your card closes on the 10th, something bought on the 9th is on this bill, while something bought on the 11th waits for the next. Cash withdrawals seldom get that grace. They tend to carry a fee and start charging interest the same day.",
          MX: 'On the fecha de corte, your card adds up the month\'s purchases. On the fecha límite de pago, about twenty days later, it expects to be paid.\n\nPay the amount called "pago para no generar intereses" by then, every month, and ordinary purchases usually cost no interest. If your card closes on the 10th, something bought on the 9th is on this bill, while something bought on the 11th waits for the next. Cash withdrawals seldom get that grace. They tend to carry a fee and start charging interest the same day.',
        },
        task: 'Find both dates and the amount that avoids interest on your statement. With no card, find the billing period and due date on any bill.',
      },
      es: {
        title: 'Las dos fechas de tu tarjeta',
        reading: {
          US: 'En la fecha de corte, la tarjeta suma tus compras del mes. En la fecha límite, al menos tres semanas después, espera su pago.\n\nSi cada mes cubres a tiempo el saldo completo del corte, o statement balance, por lo general tus compras normales no te cuestan de más. Con corte el día 10, lo que compras el 9 entra en esta cuenta y lo del 11 se va a la siguiente. Sacar efectivo casi nunca tiene esa ventaja: suele llevar comisión e intereses desde el primer día.',
          MX: 'En la fecha de corte, la tarjeta suma tus compras del mes. En la fecha límite, unos veinte días después, espera su pago.\n\nSi cada mes cubres a tiempo el "pago para no generar intereses", por lo general tus compras normales no te cuestan de más. Con corte el día 10, lo que compras el 9 entra en esta cuenta y lo del 11 se va a la siguiente. Sacar efectivo casi nunca tiene esa ventaja: suele llevar comisión e intereses desde el primer día.',
        },
        task: 'Ubica en tu estado de cuenta las dos fechas y el monto que evita intereses. Si no tienes tarjeta, busca el periodo y el vencimiento en cualquier recibo.',
      },
    },
    {
      en: {
        title: { US: 'Compare loans by APR', MX: 'Compare loans by CAT' },
        reading: {
          US: 'One lender quotes a weekly payment, another a monthly rate, and a third has a low rate with a fee for opening the loan. They are hard to compare until you put them on the same scale.\n\nThat scale is the APR, or annual percentage rate. On a loan it combines interest and certain fees into a yearly cost, and lenders must show it before you sign. On a card it covers interest only, so check the annual fee too. For the same amount and term, the lower figure is the cheaper loan.',
          MX: 'One lender quotes a weekly payment, another a monthly rate, and a third has a low rate with a fee for opening the loan. They are hard to compare until you put them on the same scale.\n\nThat scale is the CAT, or Costo Anual Total. It combines interest, fees and required insurance into one yearly percentage, shown before IVA. Ads give an average, so ask for the one on your own offer. For the same amount and term, the lower figure is the cheaper loan.',
        },
        task: {
          US: 'Find the APR on two offers or contracts, without applying for anything. Write down which is lower.',
          MX: 'Find the CAT on two offers or contracts, without applying for anything. Write down which is lower.',
        },
      },
      es: {
        title: { US: 'Compara con el APR', MX: 'Compara con el CAT' },
        reading: {
          US: 'En un lugar te dicen el pago semanal, en otro la tasa mensual y en otro presumen tasa baja, pero cobran por apertura. Para compararlos hay que medirlos con la misma vara.\n\nEsa vara es el APR, la tasa de porcentaje anual. En un préstamo junta los intereses y ciertos cargos, y te lo deben mostrar antes de firmar. En una tarjeta solo incluye intereses, así que revisa también la anualidad. Con el mismo monto y el mismo plazo, el número más bajo es el préstamo más barato.',
          MX: 'En un lugar te dicen el pago semanal, en otro la tasa mensual y en otro presumen tasa baja, pero cobran por apertura. Para compararlos hay que medirlos con la misma vara.\n\nEsa vara es el CAT, el Costo Anual Total. Junta intereses, comisiones y seguros obligatorios en un solo porcentaje, sin IVA. El de los anuncios es un promedio, así que pide el de tu oferta. Con el mismo monto y el mismo plazo, el número más bajo es el préstamo más barato.',
        },
        task: {
          US: 'Busca el APR de dos ofertas o contratos, sin solicitar nada. Anota cuál es más bajo.',
          MX: 'Busca el CAT de dos ofertas o contratos, sin solicitar nada. Anota cuál es más bajo.',
        },
      },
    },
    {
      en: {
        title: 'When interest-free piles up',
        reading: {
          US: 'Buy now, pay later plans can really cost nothing extra. The trouble comes from how easily they stack. With $40 a month for a phone, $35 for shoes and $50 for a mattress, $125 of next month is gone before it starts.\n\nAdd up the plans you already have before accepting another, and keep them for things that will outlast the payments. Read "no interest if paid in full" carefully: leave any balance at the deadline and interest can be charged back to the day you bought.',
          MX: "Meses sin intereses can really cost nothing extra. The trouble comes from how easily they stack. With 400 pesos a month for a phone, 350 for shoes and 500 for a mattress, 1,250 pesos of next month is gone before it starts.\n\nAdd up the plans you already have before accepting another, and keep them for things that will outlast the payments. Remember too that they live on your card: an installment you don't cover in full starts to collect the card's normal interest.",
        },
        task: 'Total your monthly installments and note when the last one ends. If you have none, decide the most you would ever take on.',
      },
      es: {
        title: { US: 'Sin intereses, pero se juntan', MX: 'Los meses sin intereses se suman' },
        reading: {
          US: 'Los planes de "compra ahora y paga después" de veras pueden salir sin costo extra. El problema es lo fácil que se enciman. Con $40 al mes del celular, $35 de los zapatos y $50 de la cama, ya se fueron $125 de un mes que ni ha empezado.\n\nAntes de aceptar otro plan, suma los que ya traes, y resérvalos para cosas que duren más que los pagos. Ojo con la frase "no interest if paid in full": si al final del plazo queda saldo, te pueden cobrar intereses desde el día de la compra.',
          MX: 'Los meses sin intereses de veras pueden salir sin costo extra. El problema es lo fácil que se enciman. Con $400 al mes del celular, $350 de los zapatos y $500 de la cama, ya se fueron $1,250 de un mes que ni ha empezado.\n\nAntes de aceptar otro plan, suma los que ya traes, y resérvalos para cosas que duren más que los pagos. Recuerda además que van en tu tarjeta: la mensualidad que no cubres completa empieza a generar los intereses normales.',
        },
        task: 'Suma tus mensualidades y anota cuándo termina la última. Si no tienes, decide cuánto sería lo máximo que aceptarías.',
      },
    },
    {
      en: {
        title: 'Before you sign for someone',
        reading: {
          US: "\"It's only a signature,\" says someone you love. But as a cosigner you agree to pay the whole debt if they don't. Their late payments can land on your record, and taking your name off later is very difficult.\n\nTrust is only part of the question, because honest people lose jobs and get sick. Ask yourself whether you could make every payment on your own. If you couldn't, say so kindly and offer another kind of help, such as comparing loans together with what you learned this week.",
          MX: "\"It's only a signature,\" says someone you love. But as an aval or obligado solidario you agree to pay the whole debt if they don't. Their late payments can land on your record, and taking your name off later is very difficult.\n\nTrust is only part of the question, because honest people lose jobs and get sick. Ask yourself whether you could make every payment on your own. If you couldn't, say so kindly and offer another kind of help, such as comparing loans together with what you learned this week.",
        },
        task: 'Write the answer you would give. You could begin: "I don\'t sign for anyone\'s loans, but I can help you…"',
      },
      es: {
        title: 'Antes de firmar por alguien',
        reading: {
          US: '"Es nada más una firma", te dice alguien que quieres. Pero como cofirmante, o cosigner, te comprometes a pagar toda la deuda si esa persona no lo hace. Sus atrasos pueden acabar en tu historial, y retirar tu nombre después es muy difícil.\n\nLa confianza no lo resuelve todo, porque la gente cumplida también se enferma o se queda sin trabajo. Pregúntate si podrías cubrir cada pago por tu cuenta. Si no, dilo con cariño y ofrece otra ayuda, como comparar préstamos con lo que aprendiste esta semana.',
          MX: '"Es nada más una firma", te dice alguien que quieres. Pero como aval u obligado solidario te comprometes a pagar toda la deuda si esa persona no lo hace. Sus atrasos pueden acabar en tu historial, y retirar tu nombre después es muy difícil.\n\nLa confianza no lo resuelve todo, porque la gente cumplida también se enferma o se queda sin trabajo. Pregúntate si podrías cubrir cada pago por tu cuenta. Si no, dilo con cariño y ofrece otra ayuda, como comparar préstamos con lo que aprendiste esta semana.',
        },
        task: 'Escribe la respuesta que darías. Puede empezar así: "Yo no firmo créditos de nadie, pero te ayudo a…"',
      },
    },
  ],
};
