import type { ProgrammeWeek } from '../lesson';

export const DEBT_WEEK: ProgrammeWeek = {
  theme: { en: 'Debt', es: 'Deudas' },
  lessons: [
    {
      en: {
        title: 'Every debt on one page',
        reading: {
          US: 'Debts kept in your head take turns waking you up, so four can feel like ten. On paper each one appears only once.\n\nInclude all of them: cards, store payments, the medical bill, what your sister lent you. Each solved something at the time, and there is no need to go over whether it should have. All this week you will work from this page. If you owe nothing, follow along with a purchase you have considered paying for over time.',
          MX: 'Debts kept in your head take turns waking you up, so four can feel like ten. On paper each one appears only once.\n\nInclude all of them: cards, store payments, the tab at the corner shop, what your sister lent you. Each solved something at the time, and there is no need to go over whether it should have. All this week you will work from this page. If you owe nothing, follow along with a purchase you have considered paying for over time.',
        },
        task: 'List who you owe, about how much, and the regular payment. Estimates are fine for today.',
      },
      es: {
        title: 'Tus deudas en una hoja',
        reading: {
          US: 'Las deudas que traes en la cabeza se turnan para quitarte el sueño, y cuatro parecen diez. En el papel, cada una sale una sola vez.\n\nPon todas: las tarjetas, los abonos, la cuenta del hospital, lo que te prestó tu hermana. Cada una resolvió algo en su momento y no hace falta juzgarla ahora. Con esta hoja vas a trabajar toda la semana. Si no debes nada, haz los ejercicios con algo que hayas pensado sacar a crédito.',
          MX: 'Las deudas que traes en la cabeza se turnan para quitarte el sueño, y cuatro parecen diez. En el papel, cada una sale una sola vez.\n\nPon todas: las tarjetas, los abonos, lo fiado en la tiendita, lo que te prestó tu hermana. Cada una resolvió algo en su momento y no hace falta juzgarla ahora. Con esta hoja vas a trabajar toda la semana. Si no debes nada, haz los ejercicios con algo que hayas pensado sacar a crédito.',
        },
        task: 'Anota a quién le debes, más o menos cuánto y de cuánto es cada pago. Por hoy basta un aproximado.',
      },
    },
    {
      en: {
        title: 'The rent you pay on money',
        reading: {
          US: "Interest is rent on money you have borrowed, charged for as long as you keep it. A yearly percentage is hard to feel, so turn it into one month's cost.\n\nDivide the annual rate by twelve. Suppose it is 24%, or 2% a month. On a balance of $2,000, that is about $40 for a month in which you bought nothing new. The good news is in the same sum: whenever the balance falls, the next month's rent falls with it.",
          MX: "Interest is rent on money you have borrowed, charged for as long as you keep it. A yearly percentage is hard to feel, so turn it into one month's cost.\n\nDivide the annual rate by twelve. Suppose it is 60%, or 5% a month. On a balance of 10,000 pesos, that is about 500, before IVA, for a month in which you bought nothing new. The good news is in the same sum: whenever the balance falls, the next month's rent falls with it.",
        },
        task: 'Find the interest charged on one recent statement, or estimate it from the rate. Write down what else that amount would buy.',
      },
      es: {
        title: 'La renta del dinero',
        reading: {
          US: 'Los intereses son la renta del dinero prestado, y corren mientras no lo devuelvas. Un porcentaje anual dice poco, así que conviértelo en lo que cuesta un mes.\n\nDivide la tasa anual entre doce. Supón que es de 24%, o sea, 2% mensual. Si debes $2,000, son unos $40 en un mes en el que no compraste nada. La buena noticia viene en la misma cuenta: cada vez que baja tu saldo, baja también la renta del mes siguiente.',
          MX: 'Los intereses son la renta del dinero prestado, y corren mientras no lo devuelvas. Un porcentaje anual dice poco, así que conviértelo en lo que cuesta un mes.\n\nDivide la tasa anual entre doce. Supón que es de 60%, o sea, 5% mensual. Si debes $10,000, son unos $500 más IVA en un mes en el que no compraste nada. La buena noticia viene en la misma cuenta: cada vez que baja tu saldo, baja también la renta del mes siguiente.',
        },
        task: 'Busca los intereses en un estado de cuenta reciente, o calcúlalos con la tasa. Anota qué otra cosa comprarías con esa cantidad.',
      },
    },
    {
      en: {
        title: 'Why the minimum is so slow',
        reading: {
          US: "You pay every month and the balance hardly moves. The reason is that interest collects first. If your minimum is $60 and $40 of it is interest, only $20 reduces what you owe.\n\nNow add $20 to that payment. The month's interest is already covered, so the debt falls twice as much. This is why a small extra counts for more than it seems to. In a hard month, the minimum does a useful job by keeping the account current. In any other, go above it, and avoid adding new purchases.",
          MX: "You pay every month and the balance hardly moves. The reason is that interest collects first. If your minimum is 730 pesos and 580 of it is interest and tax, only 150 reduces what you owe.\n\nNow add 150 pesos to that payment. The month's interest is already covered, so the debt falls twice as much. This is why a small extra counts for more than it seems to. In a hard month, the minimum does a useful job by keeping the account current. In any other, go above it, and avoid adding new purchases.",
        },
        task: 'Subtract the interest from your last card payment, or use the example. Work out how much more would double what goes to the debt.',
      },
      es: {
        title: 'Por qué el mínimo no avanza',
        reading: {
          US: 'Pagas cada mes y el saldo casi ni se mueve. Es que los intereses cobran primero. Si tu mínimo es de $60 y $40 son intereses, solo $20 se van a bajar lo que debes.\n\nAhora súmale $20 a ese pago. Como los intereses del mes ya quedaron cubiertos, la deuda baja el doble. Por eso un poquito extra pesa más de lo que parece. En un mes difícil, el mínimo sirve para mantenerte al corriente. En los demás, procura dar más y no cargar compras nuevas.',
          MX: 'Pagas cada mes y el saldo casi ni se mueve. Es que los intereses cobran primero. Si tu mínimo es de $730 y $580 son intereses e IVA, solo $150 se van a bajar lo que debes.\n\nAhora súmale $150 a ese pago. Como los intereses del mes ya quedaron cubiertos, la deuda baja el doble. Por eso un poquito extra pesa más de lo que parece. En un mes difícil, el mínimo sirve para mantenerte al corriente. En los demás, procura dar más y no cargar compras nuevas.',
        },
        task: 'Réstale los intereses a tu último pago de tarjeta, o usa el ejemplo. Calcula cuánto más haría falta para que la deuda bajara el doble.',
      },
    },
    {
      en: {
        title: 'Multiply the easy payments',
        reading: {
          US: 'A rent-to-own store offers a washer for just $20 a week. The number of weeks is in much smaller print: 78. Multiply, and it comes to $1,560 for a machine that sells for $700. Paying slowly costs an extra $860.\n\nYou may need the washer now and decide it is worth it. Just make that decision looking at the total. Ask what a shorter term would cost, whether paying early earns a discount, and whether a warranty or insurance you never requested has been added in.',
          MX: 'A store offers a washer for abonos of just 180 pesos a week. The number of weeks is in much smaller print: 78. Multiply, and it comes to 14,040 pesos for a machine that sells for 8,000. Paying slowly costs an extra 6,040.\n\nYou may need the washer now and decide it is worth it. Just make that decision looking at the total. Ask what a shorter term would cost, whether paying early earns a discount, and whether a warranty or insurance you never requested has been added in.',
        },
        task: 'Take an installment plan you have, or one from an ad. Multiply the payment by the number of payments and subtract the cash price.',
      },
      es: {
        title: 'Multiplica los abonos',
        reading: {
          US: 'Una tienda de renta con opción a compra ofrece una lavadora por solo $20 a la semana. El plazo viene en letra mucho más chica: 78 semanas. Al multiplicar salen $1,560 por un aparato que de contado vale $700. Pagar despacio cuesta $860 más.\n\nPuede que la necesites ya y decidas que lo vale. Nada más decídelo viendo el total. Pregunta en cuánto queda a un plazo más corto, si hay descuento por liquidar antes y si le agregaron una garantía o un seguro que no pediste.',
          MX: 'Una tienda ofrece una lavadora en abonos de solo $180 a la semana. El plazo viene en letra mucho más chica: 78 semanas. Al multiplicar salen $14,040 por un aparato que de contado vale $8,000. Pagar despacio cuesta $6,040 más.\n\nPuede que la necesites ya y decidas que lo vale. Nada más decídelo viendo el total. Pregunta en cuánto queda a un plazo más corto, si hay descuento por liquidar antes y si le agregaron una garantía o un seguro que no pediste.',
        },
        task: 'Toma una compra a plazos, tuya o de un anuncio. Multiplica el abono por el número de pagos y réstale el precio de contado.',
      },
    },
    {
      en: {
        title: 'Choose one debt to finish',
        reading:
          'A little extra spread across five debts is hard to notice anywhere. Keep paying the minimum on all of them, and send whatever else you can to just one.\n\nWhich one? Starting with the highest rate costs you the least in interest. Starting with the smallest balance gives you a finished debt sooner, and that may be what keeps you going. Either works if you stay with it. When the first is gone, add its whole payment to the next, and you speed up without needing any new money.',
        task: 'Circle the debt you will finish first and write down why. Choose it even if there is nothing extra to send yet.',
      },
      es: {
        title: 'Escoge cuál liquidar primero',
        reading:
          'Un dinerito extra repartido entre cinco deudas no se nota en ninguna. Sigue dando el mínimo en todas y manda lo demás que puedas a una sola.\n\n¿A cuál? Si empiezas por la de tasa más alta, pagas menos intereses. Si empiezas por la más chica, tachas una más pronto, y tal vez eso sea lo que te anime a seguir. Los dos caminos sirven si no los sueltas. Al terminar con la primera, súmale ese pago completo a la siguiente: avanzas más rápido con el mismo dinero.',
        task: 'Encierra la deuda que vas a liquidar primero y escribe por qué. Elígela aunque todavía no tengas nada extra para abonarle.',
      },
    },
    {
      en: {
        title: 'The loan that keeps renewing',
        reading: {
          US: "A payday lender hands you $300 for a $45 fee. Two weeks later you can't repay it all, so you pay the fee to get more time. After four fees you have paid $180 and still owe the $300.\n\nBefore taking fast money, ask what will be different on the due date. If that payday is already spoken for, a renewal is likely. An advance at work or more time on the original bill may cost far less.",
          MX: "A pawnshop lends you 2,000 pesos on a chain. A month later you can't repay it all, so you pay a refrendo of 300 to get more time. After four of those you have paid 1,200 and still owe the 2,000.\n\nBefore taking fast money, ask what will be different on the due date. If that payday is already spoken for, a renewal is likely. An advance at work or more time on the original bill may cost far less.",
        },
        task: 'Write down two places you would ask before taking a fast loan. If you have one now, add up what renewing it has cost.',
      },
      es: {
        title: 'El préstamo de nunca acabar',
        reading: {
          US: 'Pides un préstamo de día de pago, o payday loan, de $300 con un cargo de $45. A las dos semanas no completas y pagas solo el cargo para renovarlo. Después de cuatro cargos llevas $180 y sigues debiendo los $300.\n\nAntes de aceptar dinero rápido, pregúntate qué va a ser distinto el día que venza. Si lo que vas a cobrar ya está comprometido, lo más probable es que renueves. Un adelanto en el trabajo o una prórroga del recibo original pueden salirte mucho más baratos.',
          MX: 'Empeñas una cadena y te prestan $2,000. Al mes no completas y pagas un refrendo de $300 para no perderla. Después de cuatro refrendos llevas $1,200 y sigues debiendo los $2,000.\n\nAntes de aceptar dinero rápido, pregúntate qué va a ser distinto el día que venza. Si lo que vas a cobrar ya está comprometido, lo más probable es que renueves. Un adelanto en el trabajo o una prórroga del recibo original pueden salirte mucho más baratos.',
        },
        task: 'Anota dos lugares donde preguntarías antes de pedir un préstamo rápido. Si ya tienes uno, suma lo que te ha costado renovarlo.',
      },
    },
    {
      en: {
        title: 'When a collector calls',
        reading: {
          US: 'Falling behind does not cancel your right to be treated decently. Collectors may not threaten you or pose as the authorities, and being unable to pay a card is not a crime.\n\nAsk who is calling and request the details of the debt in writing. Get any deal on paper before you pay, and keep the receipt. You can report abuse to your state attorney general or the CFPB. Real court papers are different: they have deadlines, so look for free legal aid right away.',
          MX: 'Falling behind does not cancel your right to be treated decently. Collectors may not threaten you or pose as the authorities, and being unable to pay a card is not a crime.\n\nAsk who is calling and request the details of the debt in writing. Get any deal on paper before you pay, and keep the receipt. You can report abuse to CONDUSEF if the lender is a financial institution, or to PROFECO if it is a store. Real court papers are different: they have deadlines, so look for free legal aid right away.',
        },
        task: 'Save this where you can read it during a call: "Please give me your name and company, and send me the details in writing."',
      },
      es: {
        title: 'Si te llaman para cobrar',
        reading: {
          US: 'Atrasarte no te quita el derecho a un trato digno. Un despacho de cobranza no puede amenazarte ni hacerse pasar por autoridad, y no poder pagar una tarjeta no es delito.\n\nPregunta quién llama y pide por escrito el detalle de la deuda. Antes de pagar, exige el convenio en papel, y guarda tu comprobante. Los abusos se reportan a la fiscalía general de tu estado o al CFPB. Una notificación real de un juzgado es otra cosa: tiene plazos, así que busca asesoría legal gratuita de inmediato.',
          MX: 'Atrasarte no te quita el derecho a un trato digno. Un despacho de cobranza no puede amenazarte ni hacerse pasar por autoridad, y no poder pagar una tarjeta no es delito.\n\nPregunta quién llama y pide por escrito el detalle de la deuda. Antes de pagar, exige el convenio en papel, y guarda tu comprobante. Los abusos se reportan a la CONDUSEF si le debes a una financiera o a un banco, y a la PROFECO si es a un comercio. Una notificación real de un juzgado es otra cosa: tiene plazos, así que busca asesoría legal gratuita de inmediato.',
        },
        task: 'Guarda esta frase donde puedas leerla durante una llamada: "Deme su nombre y el de su empresa, y mándeme el detalle por escrito".',
      },
    },
  ],
};
