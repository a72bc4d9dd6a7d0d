import type { ProgrammeWeek } from '../lesson';

export const PLANNING_WEEK: ProgrammeWeek = {
  theme: { en: 'Make a plan', es: 'Tu plan' },
  lessons: [
    {
      en: {
        title: 'What is the money for?',
        reading:
          'A plan made only of things you can\'t buy rarely survives the first hard day. It needs a reason you can picture. "Be better with money" is difficult to picture. "Pay for school supplies without borrowing" comes with a store, a month and a face.\n\nThis week you will decide where your money goes before it leaves. Whenever two expenses compete, your reason will help you choose, so pick one that matters to you even if it would impress nobody.',
        task: 'Finish this sentence with something you could take a photo of: "I am looking after my money so that…"',
      },
      es: {
        title: '¿Para qué lo quieres?',
        reading:
          'Un plan hecho de puras prohibiciones rara vez aguanta el primer día difícil. Le hace falta un motivo que puedas imaginar. "Administrarme mejor" no se ve por ningún lado. "Comprar los útiles sin pedir prestado" ya tiene lugar, fecha y hasta cara.\n\nEsta semana vas a decidir a dónde va tu dinero antes de que se vaya. Cuando dos gastos compitan, ese motivo te ayudará a escoger. Busca uno que te importe a ti, aunque no impresione a nadie.',
        task: 'Completa esta frase con algo a lo que le podrías tomar una foto: "Cuido mi dinero para…"',
      },
    },
    {
      en: {
        title: 'What gets paid first',
        reading:
          "When there isn't enough for everything, the money tends to go to whoever insists the most. A store that calls three times a day can end up ahead of a landlord who never calls.\n\nOrder your payments by what would happen if you missed them. Food, housing, medicine and basic services go near the top, along with whatever gets you to work. The others still matter, and you will learn how to ask them for time. Deciding the order on a calm day spares you from deciding it on the phone.",
        task: 'Take your list of fixed payments, add food and transport, and number the five you would protect first.',
      },
      es: {
        title: 'Qué se paga primero',
        reading:
          'Cuando no alcanza para todo, el dinero suele irse con quien más insiste. La tienda que llama tres veces al día termina cobrando antes que el casero, que nunca llama.\n\nOrdena tus pagos según lo que pasaría si no los haces. Hasta arriba van la comida, el techo, las medicinas y los servicios básicos, junto con lo que necesitas para llegar a trabajar. Los demás también cuentan, y más adelante verás cómo pedir plazo. Si decides el orden con calma, ya no tendrás que decidirlo al teléfono.',
        task: 'Toma tu lista de pagos fijos, agrégale comida y transporte, y numera los cinco que protegerías primero.',
      },
    },
    {
      en: {
        title: 'Plan a single payday',
        reading: {
          US: "You only need to plan as far as the next time you get paid. Say your paycheck is $1,200. You set aside $700 for rent and bills, $250 for food and $100 for transport. That leaves $150 for you to assign.\n\nUse what things really cost you, even if you wish it were less. If the result is below zero, you have found the gap while there is still time to postpone something from the bottom of yesterday's list.",
          MX: "You only need to plan as far as the next time you get paid. Say your quincena is 5,000 pesos. You set aside 2,200 for rent and bills, 1,500 for food and 600 for transport. That leaves 700 pesos for you to assign.\n\nUse what things really cost you, even if you wish it were less. If the result is below zero, you have found the gap while there is still time to postpone something from the bottom of yesterday's list.",
        },
        task: 'Write down the next payment you expect and divide it into five lines at most. Check that they add up to the total.',
      },
      es: {
        title: 'Planea un solo pago',
        reading: {
          US: 'Basta con planear de aquí a la próxima vez que cobres. Supón que tu cheque es de $1,200. Apartas $700 para renta y servicios, $250 para comida y $100 para transporte. Te quedan $150 por repartir.\n\nPon lo que de verdad te cuestan las cosas, aunque quisieras que fuera menos. Si la cuenta sale en rojo, encontraste el faltante cuando todavía hay tiempo de posponer algo del final de tu lista de ayer.',
          MX: 'Basta con planear de aquí a la próxima vez que cobres. Supón que tu quincena es de $5,000. Apartas $2,200 para renta y servicios, $1,500 para comida y $600 para transporte. Te quedan $700 por repartir.\n\nPon lo que de verdad te cuestan las cosas, aunque quisieras que fuera menos. Si la cuenta sale en rojo, encontraste el faltante cuando todavía hay tiempo de posponer algo del final de tu lista de ayer.',
        },
        task: 'Anota el próximo pago que esperas y repártelo en cinco renglones o menos. Revisa que la suma cuadre.',
      },
    },
    {
      en: {
        title: 'Put dates on it',
        reading: {
          US: "A month can add up perfectly and still leave you short on the 12th. It happens when several bills fall due just before the money arrives.\n\nSeeing the dates side by side shows you the crowded stretch. You can ease it by keeping half of a big bill from the previous paycheck, so that one payday doesn't carry it alone. Some companies will also move your due date if you ask. Check whether the change would make the next bill larger.",
          MX: "A month can add up perfectly and still leave you short on the 12th. It happens when several bills fall due just before the money arrives.\n\nSeeing the dates side by side shows you the crowded stretch. You can ease it by keeping half of a big bill from the previous quincena, so that one payday doesn't carry it alone. Some companies will also move your due date if you ask. Check whether the change would make the next bill larger.",
        },
        task: 'Write your paydays and due dates for the next month in order. Mark the tightest stretch and one bill you could split or move.',
      },
      es: {
        title: 'Ponle fechas',
        reading: {
          US: 'Las cuentas del mes pueden cuadrar y aun así dejarte sin nada el día 12. Pasa cuando varios recibos vencen justo antes de que llegue el dinero.\n\nAl ver las fechas juntas descubres dónde se amontonan. Una salida es guardar la mitad de un pago grande desde el cheque anterior, para repartir la carga. Además, algunas compañías te cambian la fecha de pago si lo pides. Solo pregunta si con el cambio el siguiente recibo llegará más alto.',
          MX: 'Las cuentas del mes pueden cuadrar y aun así dejarte sin nada el día 12. Pasa cuando varios recibos vencen justo antes de que llegue el dinero.\n\nAl ver las fechas juntas descubres dónde se amontonan. Una salida es guardar la mitad de un pago grande desde la quincena anterior, para repartir la carga. Además, algunas compañías te cambian la fecha de pago si lo pides. Solo pregunta si con el cambio el siguiente recibo llegará más alto.',
        },
        task: 'Anota en orden los días en que cobras y en que pagas el próximo mes. Marca el tramo más apretado y un pago que podrías partir o mover.',
      },
    },
    {
      en: {
        title: 'Your number for the day',
        reading: {
          US: 'Nobody opens a budget in the checkout line. One number, though, is easy to carry around.\n\nTake what remains after the essentials and divide it by the days until you get paid. With $120 and ten days to go, you have $12 a day. Spend $7 today and tomorrow you can spend $17. If your number turns out tiny, or zero, it explains why these days feel so hard, and it lets you know ahead of time.',
          MX: 'Nobody opens a budget in the checkout line. One number, though, is easy to carry around.\n\nTake what remains after the essentials and divide it by the days until you get paid. With 600 pesos and ten days to go, you have 60 pesos a day. Spend 35 today and tomorrow you can spend 85. If your number turns out tiny, or zero, it explains why these days feel so hard, and it lets you know ahead of time.',
        },
        task: 'Work out your daily number from now until your next payment. Put it where you will see it when you pay.',
      },
      es: {
        title: 'Tu número del día',
        reading: {
          US: 'Nadie saca el presupuesto en la fila de la caja. En cambio, un solo número sí se lleva en la cabeza.\n\nToma lo que queda después de lo indispensable y divídelo entre los días que faltan para cobrar. Con $120 y diez días por delante, te tocan $12 diarios. Si hoy gastas $7, mañana cuentas con $17. Y si tu número sale muy chico, o en cero, ya sabes por qué pesan tanto estos días y puedes verlos venir.',
          MX: 'Nadie saca el presupuesto en la fila de la caja. En cambio, un solo número sí se lleva en la cabeza.\n\nToma lo que queda después de lo indispensable y divídelo entre los días que faltan para cobrar. Con $600 y diez días por delante, te tocan $60 diarios. Si hoy gastas $35, mañana cuentas con $85. Y si tu número sale muy chico, o en cero, ya sabes por qué pesan tanto estos días y puedes verlos venir.',
        },
        task: 'Calcula tu número diario de hoy a tu próximo pago. Ponlo donde lo veas al momento de pagar.',
      },
    },
    {
      en: {
        title: 'The once-a-year bills',
        reading: {
          US: 'Car registration, back-to-school shopping and holiday gifts come around every year, and still manage to feel like bad luck. They are missing from the plan because they are missing from an ordinary month.\n\nGive them a monthly price. An expense of $300 that is six months away costs $50 a month starting now. Even if you only gather half, you arrive with half as much to find at the last minute.',
          MX: 'The predial, school uniforms and December gifts come around every year, and still manage to feel like bad luck. They are missing from the plan because they are missing from an ordinary month.\n\nGive them a monthly price. An expense of 1,800 pesos that is six months away costs 300 pesos a month starting now. Even if you only gather half, you arrive with half as much to find at the last minute.',
        },
        task: 'Go through the next twelve months in your head. Pick one large expense and divide it by the months you have left.',
      },
      es: {
        title: 'Lo que llega cada año',
        reading: {
          US: 'Las placas del carro, el regreso a clases y los regalos de diciembre llegan todos los años, y de todos modos caen como mala suerte. No aparecen en el plan porque no aparecen en un mes normal.\n\nSácales su precio mensual. Un gasto de $300 para el que faltan seis meses te cuesta $50 al mes si empiezas ahora. Aunque solo juntes la mitad, ya es una mitad que no tendrás que conseguir a las carreras.',
          MX: 'El predial, los uniformes y los regalos de diciembre llegan todos los años, y de todos modos caen como mala suerte. No aparecen en el plan porque no aparecen en un mes normal.\n\nSácales su precio mensual. Un gasto de $1,800 para el que faltan seis meses te cuesta $300 al mes si empiezas ahora. Aunque solo juntes la mitad, ya es una mitad que no tendrás que conseguir a las carreras.',
        },
        task: 'Recorre con la mente los próximos doce meses. Elige un gasto fuerte y divídelo entre los meses que faltan.',
      },
    },
    {
      en: {
        title: 'Plans are written in pencil',
        reading: {
          US: 'Sooner or later the groceries will cost more than you wrote down. It is tempting to call the whole plan ruined and stop looking until next month.\n\nAsk a smaller question: which line will cover the difference? If food went over by $20, take that much from something that can wait, and the total still holds. When the same line runs over three times, believe it and raise it. Your first plan was a guess, and each correction makes it more like your life.',
          MX: 'Sooner or later the groceries will cost more than you wrote down. It is tempting to call the whole plan ruined and stop looking until next month.\n\nAsk a smaller question: which line will cover the difference? If food went over by 150 pesos, take that much from something that can wait, and the total still holds. When the same line runs over three times, believe it and raise it. Your first plan was a guess, and each correction makes it more like your life.',
        },
        task: 'Compare your plan with what you have spent so far. Correct the least realistic line, and adjust another by the same amount.',
      },
      es: {
        title: 'El plan se escribe con lápiz',
        reading: {
          US: 'Tarde o temprano el mandado va a salir más caro de lo que anotaste. Dan ganas de dar el plan por perdido y no volver a verlo hasta el otro mes.\n\nHazte una pregunta más sencilla: ¿de qué renglón sale la diferencia? Si en comida te pasaste por $20, quítaselos a algo que pueda esperar y el total sigue en pie. Cuando el mismo renglón se pase tres veces, hazle caso y súbelo. Tu primer plan fue un tanteo; con cada ajuste se parece más a tu vida.',
          MX: 'Tarde o temprano el mandado va a salir más caro de lo que anotaste. Dan ganas de dar el plan por perdido y no volver a verlo hasta el otro mes.\n\nHazte una pregunta más sencilla: ¿de qué renglón sale la diferencia? Si en comida te pasaste por $150, quítaselos a algo que pueda esperar y el total sigue en pie. Cuando el mismo renglón se pase tres veces, hazle caso y súbelo. Tu primer plan fue un tanteo; con cada ajuste se parece más a tu vida.',
        },
        task: 'Compara tu plan con lo que llevas gastado. Corrige el renglón menos realista y ajusta otro por la misma cantidad.',
      },
    },
  ],
};
