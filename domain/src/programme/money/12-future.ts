import type { ProgrammeWeek } from '../lesson';

export const FUTURE_WEEK: ProgrammeWeek = {
  theme: { en: 'Your future', es: 'Tu futuro' },
  lessons: [
    {
      en: {
        title: "What a cushion can't cover",
        reading: {
          US: 'Savings can handle a broken blender. A long hospital stay, or a crash in which you injure someone, can cost more than years of saving. Insurance exists for losses of that size.\n\nSo begin with what you could never pay by yourself, ahead of warranties for small things. Life insurance matters mainly when someone depends on your income. And find out what you already have before buying more. A job may include life or disability coverage, and your household may qualify for Medicaid or help with a health plan.',
          MX: 'Savings can handle a broken blender. A long hospital stay, or a crash in which you injure someone, can cost more than years of saving. Insurance exists for losses of that size.\n\nSo begin with what you could never pay by yourself, ahead of warranties for small things. Life insurance matters mainly when someone depends on your income. And find out what you already have before buying more. If your job enrolls you in the IMSS, that includes disability and life coverage, and you can register your partner and children for medical care.',
        },
        task: 'Write down the one event that would hit your household hardest, and whether anything covers it today. Note who you could ask.',
      },
      es: {
        title: 'Lo que el colchón no cubre',
        reading: {
          US: 'Con el ahorro se repone una licuadora. Una hospitalización larga, o un choque en el que lastimas a alguien, puede costar más de lo que juntarías en años. Para pérdidas de ese tamaño existen los seguros.\n\nEmpieza por lo que jamás podrías pagar de tu bolsa, antes que por garantías de cosas chicas. El de vida importa sobre todo si alguien depende de tu ingreso. Y antes de contratar, averigua qué tienes ya. Algunos empleos incluyen seguro de vida o de incapacidad, y tu familia podría calificar para Medicaid o para ayuda con un plan médico.',
          MX: 'Con el ahorro se repone una licuadora. Una hospitalización larga, o un choque en el que lastimas a alguien, puede costar más de lo que juntarías en años. Para pérdidas de ese tamaño existen los seguros.\n\nEmpieza por lo que jamás podrías pagar de tu bolsa, antes que por garantías de cosas chicas. El de vida importa sobre todo si alguien depende de tu ingreso. Y antes de contratar, averigua qué tienes ya. Si cotizas en el IMSS, cuentas con seguro de invalidez y vida, y puedes dar de alta a tu pareja y a tus hijos para que los atiendan.',
        },
        task: 'Escribe qué golpe le pegaría más fuerte a tu hogar y si hoy algo lo cubre. Anota a quién le podrías preguntar.',
      },
    },
    {
      en: {
        title: 'Your part of the claim',
        reading: {
          US: 'Having insurance seldom means paying nothing. The deductible is the part of a loss that falls to you. With a $1,000 deductible and a $3,500 car repair, the insurer pays $2,500. Health policies often add coinsurance, a percentage of the remaining bill.\n\nA cheaper policy often has a higher deductible, which is fine if you could come up with it. Read the exclusions as well. They list what the insurer will never pay for, and are better discovered on a quiet afternoon.',
          MX: "Having insurance seldom means paying nothing. The deductible is the part of a loss that falls to you. On a car it is usually a share of the car's value: 5% of 120,000 pesos is 6,000, so on a 20,000 repair the insurer pays 14,000. Health policies often add a coaseguro, a percentage of the remaining bill.\n\nA cheaper policy often has a higher deductible, which is fine if you could come up with it. Read the exclusions as well. They list what the insurer will never pay for, and are better discovered on a quiet afternoon.",
        },
        task: 'Find the deductible and one exclusion in your policy, or in one advertised online. Compare the deductible with your cushion.',
      },
      es: {
        title: 'La parte que te toca pagar',
        reading: {
          US: 'Tener seguro rara vez significa no pagar nada. El deducible es la parte del daño que corre por tu cuenta. Con un deducible de $1,000 y una reparación del carro de $3,500, la aseguradora pone $2,500. En los seguros médicos suele haber además coaseguro, un porcentaje del resto de la cuenta.\n\nLa póliza más barata muchas veces trae un deducible más alto, y está bien si podrías juntarlo. Lee también las exclusiones. Ahí dice lo que nunca te van a pagar, y más vale enterarse una tarde tranquila.',
          MX: 'Tener seguro rara vez significa no pagar nada. El deducible es la parte del daño que corre por tu cuenta. En un carro suele ser un porcentaje de su valor: el 5% de $120,000 son $6,000, y de una reparación de $20,000 la aseguradora pone $14,000. En los seguros médicos suele haber además coaseguro, un porcentaje del resto de la cuenta.\n\nLa póliza más barata muchas veces trae un deducible más alto, y está bien si podrías juntarlo. Lee también las exclusiones. Ahí dice lo que nunca te van a pagar, y más vale enterarse una tarde tranquila.',
        },
        task: 'Busca el deducible y una exclusión en tu póliza, o en alguna que se anuncie en internet. Compara ese deducible con tu colchón.',
      },
    },
    {
      en: {
        title: 'Why idle money shrinks',
        reading: {
          US: "Think of what a dozen eggs cost years ago. A bill hidden in a drawer since then would show the same number and buy much less. That slow rise in prices is inflation.\n\nIf prices went up 5% in a year, you would need $105 for what used to cost $100. For next month's money this hardly matters. Over twenty years it matters a great deal, which is why money for old age needs somewhere to grow. Whenever you hear of a return, or get a raise, compare it with how much prices rose.",
          MX: "Think of what a kilo of tortillas cost years ago. A bill hidden in a drawer since then would show the same number and buy much less. That slow rise in prices is inflation.\n\nIf prices went up 5% in a year, you would need 1,050 pesos for what used to cost 1,000. For next month's money this hardly matters. Over twenty years it matters a great deal, which is why money for old age needs somewhere to grow. Whenever you hear of a return, or get a raise, compare it with how much prices rose.",
        },
        task: 'Recall the price of something you bought ten years ago. Work out how much of it the same money buys today.',
      },
      es: {
        title: 'El dinero quieto se encoge',
        reading: {
          US: 'Acuérdate de cuánto costaba la docena de huevos hace años. Un billete guardado en un cajón desde entonces tendría el mismo número y compraría mucho menos. Esa subida lenta de los precios es la inflación.\n\nSi en un año subieran 5%, necesitarías $105 para lo que antes costaba $100. En el dinero del próximo mes casi no se nota. En veinte años se nota muchísimo, y por eso el de la vejez necesita un lugar donde crecer. Cuando te hablen de un rendimiento, o te den un aumento, compáralo con lo que subieron los precios.',
          MX: 'Acuérdate de cuánto costaba el kilo de tortillas hace años. Un billete guardado en un cajón desde entonces tendría el mismo número y compraría mucho menos. Esa subida lenta de los precios es la inflación.\n\nSi en un año subieran 5%, necesitarías $1,050 para lo que antes costaba $1,000. En el dinero del próximo mes casi no se nota. En veinte años se nota muchísimo, y por eso el de la vejez necesita un lugar donde crecer. Cuando te hablen de un rendimiento, o te den un aumento, compáralo con lo que subieron los precios.',
        },
        task: 'Recuerda el precio de algo que comprabas hace diez años. Calcula para cuánto te alcanza hoy con ese mismo dinero.',
      },
    },
    {
      en: {
        title: 'Interest on your side',
        reading: {
          US: "You have seen how interest makes a debt heavy. The same arithmetic can work for you. Imagine $1,000 growing 5% a year, a rate chosen only to keep the sum easy. The first year adds $50. The second adds $52.50, because the first year's gain is now earning too.\n\nThat looks like very little, yet in about fourteen years the money has nearly doubled. Real returns rise and fall, and nobody can promise one. What you can give your savings is time, and at fifty there may still be decades of it.",
          MX: "You have seen how interest makes a debt heavy. The same arithmetic can work for you. Imagine 1,000 pesos growing 5% a year, a rate chosen only to keep the sum easy. The first year adds 50. The second adds 52.50, because the first year's gain is now earning too.\n\nThat looks like very little, yet in about fourteen years the money has nearly doubled. Real returns rise and fall, and nobody can promise one. What you can give your savings is time, and at fifty there may still be decades of it.",
        },
        task: 'On your calculator, multiply 100 by 1.05 ten times in a row, then ten more. Compare how much each round of ten added.',
      },
      es: {
        title: 'Los intereses, a tu favor',
        reading:
          'Ya viste cómo los intereses hacen pesada una deuda. La misma cuenta puede trabajar para ti. Imagina $1,000 que crecen 5% al año, una tasa puesta solo como ejemplo. El primer año ganan $50. El segundo, $52.50, porque lo ganado también empezó a rendir.\n\nParece muy poco, pero en unos catorce años el dinero casi se duplica. Los rendimientos reales suben y bajan, y nadie te los puede prometer. Lo que sí puedes darle a tu ahorro es tiempo, y a los cincuenta todavía pueden quedar décadas.',
        task: 'En la calculadora, multiplica 100 por 1.05 diez veces seguidas, y luego otras diez. Compara cuánto creció en cada vuelta.',
      },
    },
    {
      en: {
        title: { US: 'Meet your retirement account', MX: 'Find your Afore' },
        reading: {
          US: 'A 401(k) takes money from your paycheck and invests it for retirement, with tax advantages. Some employers add a match when you contribute, a part of your pay that you only get by taking part. Ask how long you must stay to keep it.\n\nWith no plan at work, you can open an IRA yourself if you have earned income. Accounts from old jobs are still yours and worth tracking down. Cashing out early usually brings taxes and a penalty.',
          MX: 'If you have worked in a job with IMSS in recent decades, you probably have an Afore account, even if you never chose one. Part of your pay went into it, along with contributions from your employer, and it stays yours when you change jobs.\n\nYou can locate it for free with your CURP or social security number. Start from the website of CONSAR, the regulator. People who work for themselves can open one too, and add small amounts when they are able.',
        },
        task: {
          US: 'Ask whether your job has a retirement plan and a match, or list past jobs where you may have left an account.',
          MX: 'Look up which Afore holds your account. If you already know, check that it has your current phone number and email.',
        },
      },
      es: {
        title: { US: 'Tu cuenta para el retiro', MX: 'Localiza tu Afore' },
        reading: {
          US: 'Un plan 401(k) toma dinero de tu cheque y lo invierte para tu retiro, con ventajas en impuestos. Algunos patrones ponen otra parte cuando tú aportas: es el match, y solo lo recibes si participas. Pregunta cuánto tiempo debes quedarte para conservarlo.\n\nSi no hay plan en tu empleo, puedes abrir una cuenta IRA con lo que ganas trabajando. Las cuentas de empleos anteriores siguen siendo tuyas. Sacar el dinero antes de tiempo suele costar impuestos y una multa.',
          MX: 'Si en las últimas décadas tuviste un trabajo con IMSS, lo más seguro es que tengas Afore, aunque nunca la hayas escogido. Ahí fue a dar una parte de tu sueldo, junto con lo que aportó tu patrón, y sigue siendo tuya aunque cambies de empleo.\n\nPuedes localizarla gratis con tu CURP o tu número de seguridad social; en la página de la CONSAR te dicen cómo. Quien trabaja por su cuenta también puede abrir una y aportar de a poco.',
        },
        task: {
          US: 'Pregunta si en tu trabajo hay plan de retiro y si el patrón aporta, o anota los empleos donde pudiste dejar una cuenta.',
          MX: 'Consulta en qué Afore está tu cuenta. Si ya lo sabes, revisa que tenga tu teléfono y tu correo actuales.',
        },
      },
    },
    {
      en: {
        title: 'Make sure your years count',
        reading: {
          US: 'Social Security works out your retirement benefit from the earnings recorded under your name. You need enough years of covered work to qualify, and the age at which you claim changes the monthly amount.\n\nA mistyped number, or a job that was never reported, leaves a hole in that record. Nobody will call to tell you. It is far easier to fix now, while you can still find old pay records, than in the month you hoped to retire.',
          MX: 'An IMSS pension depends on your semanas cotizadas, the weeks of work registered under your name. How many you need depends on when you began contributing, and the wage your employer reports affects the amount.\n\nA mistyped number, or a job that was never reported, leaves a hole in that record. Nobody will call to tell you. It is far easier to fix now, while you can still find old pay records, than in the month you hoped to retire.',
        },
        task: {
          US: 'List your jobs with their approximate years. Keep the list to compare with your earnings record at ssa.gov.',
          MX: 'List your jobs with their approximate years. Keep the list to compare with your free Constancia de Semanas Cotizadas.',
        },
      },
      es: {
        title: 'Que tus años sí cuenten',
        reading: {
          US: 'El Seguro Social calcula tu jubilación con los ingresos registrados a tu nombre. Necesitas suficientes años de trabajo reportado para tener derecho, y la edad a la que la pidas cambia el monto mensual.\n\nUn número mal capturado, o un empleo que nunca se reportó, deja un hueco en ese historial. Nadie te va a llamar para avisarte. Es mucho más fácil corregirlo ahora, que todavía encuentras comprobantes viejos, que el mes en que pensabas retirarte.',
          MX: 'La pensión del IMSS depende de tus semanas cotizadas, es decir, las que quedaron registradas a tu nombre. Cuántas necesitas varía según cuándo empezaste a cotizar, y el salario que reporta tu patrón influye en el monto.\n\nUn número mal capturado, o un empleo que nunca se reportó, deja un hueco en ese historial. Nadie te va a llamar para avisarte. Es mucho más fácil corregirlo ahora, que todavía encuentras comprobantes viejos, que el mes en que pensabas retirarte.',
        },
        task: {
          US: 'Anota tus empleos con sus años aproximados. Guarda la lista para compararla con tu historial de ingresos en ssa.gov.',
          MX: 'Anota tus empleos con sus años aproximados. Guarda la lista para compararla con tu Constancia de Semanas Cotizadas, que es gratuita.',
        },
      },
    },
    {
      en: {
        title: 'Whose name is on it?',
        reading: {
          US: 'When you opened an account or started a job, you may have been asked to name a beneficiary, the person who receives that money if you die. Life may have changed since then, while the form stayed the same. The institution will generally go by the form, whatever you told your family.\n\nUpdating it is usually free. For a home, or to say who should care for young children, you also want a will. Legal aid offices sometimes prepare simple ones at little or no cost. Both spare the people you love a lot of paperwork at a painful time.',
          MX: 'When you opened an account or started a job, you may have been asked to name a beneficiary, the person who receives that money if you die. Life may have changed since then, while the form stayed the same. The institution will generally go by the form, whatever you told your family.\n\nUpdating it is usually free. For a home, or to say who should care for young children, you also want a will. Notaries usually lower their fees in September, the Mes del Testamento. Both spare the people you love a lot of paperwork at a painful time.',
        },
        task: 'Check the beneficiary on one account or policy. If you have none, write down who you would name.',
      },
      es: {
        title: 'Revisa tus beneficiarios',
        reading: {
          US: 'Al abrir una cuenta o entrar a un trabajo, quizá te pidieron un beneficiario: quien recibe ese dinero si tú faltas. Desde entonces la vida pudo cambiar, pero el formato sigue igual. Por lo general la institución se guía por ese papel, sin importar lo que le hayas dicho a tu familia.\n\nActualizarlo suele ser gratis. Para una casa, o para decir quién cuidaría a tus hijos chicos, conviene además un testamento. Algunas oficinas de ayuda legal los preparan gratis o a bajo costo. Con eso les ahorras muchas vueltas a los tuyos en un momento doloroso.',
          MX: 'Al abrir una cuenta o entrar a un trabajo, quizá te pidieron un beneficiario: quien recibe ese dinero si tú faltas. Desde entonces la vida pudo cambiar, pero el formato sigue igual. Por lo general la institución se guía por ese papel, sin importar lo que le hayas dicho a tu familia.\n\nActualizarlo suele ser gratis. Para una casa, o para decir quién cuidaría a tus hijos chicos, conviene además un testamento. En septiembre, el Mes del Testamento, las notarías suelen cobrar menos. Con eso les ahorras muchas vueltas a los tuyos en un momento doloroso.',
        },
        task: 'Revisa quién aparece como beneficiario en una cuenta o póliza. Si no tienes ninguna, escribe a quién nombrarías.',
      },
    },
  ],
};
