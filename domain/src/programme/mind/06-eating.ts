import type { ProgrammeWeek } from '../lesson';

export const EATING_WEEK: ProgrammeWeek = {
  theme: { en: 'Eating', es: 'Al comer' },
  lessons: [
    {
      en: {
        title: 'Ask at the fridge door',
        reading:
          'You are standing in front of the open fridge for the second time in ten minutes. What brought you here?\n\nHunger from the body tends to build gradually, and many foods would answer it. The kind that comes from a feeling often arrives all at once and asks for one thing by name. A handy check is to picture something plain, like a plate of beans. Would that do? Sometimes both kinds come together, and either way you are allowed to eat. This week is for getting curious about food and mood, using the kinder voice you have been practicing.',
        task: 'Before one meal or snack today, check in. What did you notice in your stomach and in your mood?',
      },
      es: {
        title: 'Frente al refri',
        reading:
          'Es la segunda vez en diez minutos que abres el refri y te le quedas viendo. ¿Qué te trajo hasta aquí?\n\nEl hambre del cuerpo suele crecer poco a poco y se conforma con muchas cosas. La que nace de una emoción llega de golpe y pide algo con nombre y apellido. Para distinguirlas, imagina algo sencillo, como un plato de frijoles. ¿Te lo comerías? A veces vienen las dos juntas, y en cualquier caso tienes permiso de comer. Esta semana vas a mirar con curiosidad la comida y el ánimo, con la voz amable que has practicado.',
        task: 'Haz una pausa antes de comer algo hoy. ¿Qué notaste en el estómago y qué en el ánimo?',
      },
    },
    {
      en: {
        title: 'The night starts at breakfast',
        reading:
          'Marcos has coffee for breakfast and works through lunch. At nine at night he eats everything within reach, standing up, and concludes that he has no willpower.\n\nLook at the whole day and a simpler explanation appears: he was very hungry. A body that has gone without for hours asks loudly and favors whatever is fastest. It also gets irritable, which makes every feeling harder to handle. If your evenings resemble his, begin by looking at the hours before them. Something as modest as a sandwich packed in the morning may change the night more than any promise would.',
        task: 'What is your longest stretch of the day without food, and how do you feel at the end of it?',
      },
      es: {
        title: 'La cena empieza en el desayuno',
        reading:
          'Marcos desayuna puro café y se sigue de largo a la hora de la comida. A las nueve de la noche arrasa con lo que encuentra, sin sentarse, y concluye que no tiene fuerza de voluntad.\n\nSi miras el día completo, la explicación es más simple: traía muchísima hambre. Un cuerpo que lleva horas sin comer pide a gritos y prefiere lo más rápido. Además se pone de malas, y así cualquier emoción pesa más. Si tus noches se parecen, revisa primero las horas anteriores. Una torta preparada en la mañana puede ayudarte más que cualquier promesa.',
        task: '¿Cuál es el rato más largo del día que pasas sin comer y cómo te sientes al final?',
      },
    },
    {
      en: {
        title: 'When food is comfort',
        reading:
          'Someone probably once made you soup when you were ill, or bought you something sweet after a fall. Food and comfort have gone together all your life, and reaching for it on a sad evening makes sense.\n\nIt becomes a burden when it is the only comfort available, expected to handle loneliness and exhaustion and every bad day at work. Give it some colleagues. While you feel fine, write a short menu of other things that soothe you: a warm shower, perhaps, or sitting outside with the dog. Food can stay on the menu. You will just have more to choose from.',
        task: 'Which feeling most often sends you to the kitchen? List other things that ease it.',
      },
      es: {
        title: 'Cuando la comida apapacha',
        reading:
          'Seguramente alguien te hizo un caldito cuando te enfermaste, o te compró un dulce después de una caída. La comida y el consuelo han ido juntos toda tu vida, y es lógico buscarla en una tarde triste.\n\nSe vuelve una carga cuando es el único apapacho disponible y tiene que resolver la soledad, el agotamiento y cada mal día de trabajo. Consíguele ayudantes. En un rato de calma, escribe un menú de otras cosas que te reconfortan: un baño calientito, quizá, o sentarte afuera con el perro. La comida puede seguir en el menú. Solo tendrás más de dónde escoger.',
        task: '¿Qué emoción te manda más seguido a la cocina? Anota otras cosas que la alivian.',
      },
    },
    {
      en: {
        title: 'Watch a craving move',
        reading:
          'A craving makes a prediction: this will keep growing until you give in. Few of us ever wait around to check.\n\nNext time one arrives and you have eaten enough, watch it for five minutes. Find where it sits, in the mouth or the chest or restless hands. Give it a number from one to ten. Breathe out slowly, carry on with something, and rate it again. Often it swells and then eases, like a wave. Afterward you can eat the thing or leave it. Either way, you have learned that you can feel an urge and still take your time.',
        task: 'Follow one craving, for food or anything else. How did it change over five minutes?',
      },
      es: {
        title: 'Mira pasar el antojo',
        reading:
          'Todo antojo llega con una amenaza: voy a crecer y crecer hasta que me hagas caso. Casi nadie se espera a comprobar si es cierto.\n\nLa próxima vez que aparezca uno y ya hayas comido suficiente, obsérvalo cinco minutos. Ubica dónde se siente, si en la boca, en el pecho o en las manos inquietas. Ponle un número del uno al diez. Suelta el aire despacio, sigue con lo tuyo y vuelve a calificarlo. Muchas veces sube y luego baja, como ola. Después puedes comértelo o dejarlo. De cualquier forma, ya viste que puedes sentir las ganas y decidir sin prisa.',
        task: 'Sigue un antojo, de comida o de lo que sea. ¿Cómo cambió en cinco minutos?',
      },
    },
    {
      en: {
        title: 'The pull of the forbidden',
        reading:
          'Declare that you will never eat bread again, and suddenly the whole street smells like a bakery. Banning a food tends to make it more interesting. When you finally have some, it feels like the last chance, so you eat more than you even enjoy.\n\nAllergies and medical instructions are real limits, and those stay. For everything else, try replacing "never" with a when and a how: a piece of sweet bread tomorrow, on a plate, with my coffee. Something you can have again is easier to stop eating. And what you ate says nothing about whether you are a good person.',
        task: 'Which food do you treat as forbidden? How would it look to enjoy it calmly?',
      },
      es: {
        title: 'Lo prohibido se antoja más',
        reading:
          'Basta jurar que no vuelves a probar el pan para que toda la calle huela a panadería. Prohibir un alimento suele hacerlo más interesante. Cuando por fin lo pruebas, parece la última oportunidad y comes hasta lo que ya ni disfrutas.\n\nLas alergias y las indicaciones médicas son límites de verdad y se respetan. Para lo demás, cambia el "nunca" por un cuándo y un cómo: mañana una concha, en plato, con mi café. Es más fácil parar cuando sabes que habrá otra ocasión. Y lo que comiste no dice nada sobre si eres buena persona.',
        task: '¿Qué alimento tratas como prohibido? ¿Cómo sería disfrutarlo con calma?',
      },
    },
    {
      en: {
        title: 'The first three bites',
        reading:
          'Have you ever reached into the bag and been surprised to find it empty? The show got your attention, and you missed the snack you had been looking forward to.\n\nA whole meal in silence is unrealistic for most households, so try just three bites. Sit down, look at what you have and smell it. Chew the first bite long enough to notice how it changes. Put the fork down before the next. After the third, eat as you like, pausing once halfway to ask whether it still tastes as good and how much more you want.',
        task: 'Describe three bites of something you ate today. What would you normally have missed?',
      },
      es: {
        title: 'Los primeros tres bocados',
        reading:
          '¿Te ha pasado que metes la mano a la bolsa y resulta que ya no hay nada? La tele se quedó con tu atención y te perdiste la botana que tanto se te antojaba.\n\nComer en silencio de principio a fin es imposible en casi cualquier casa, así que prueba solo con tres bocados. Siéntate, mira tu plato y huélelo. Mastica el primero hasta notar cómo cambia el sabor. Suelta la cuchara o el taco antes del siguiente. Después del tercero come como quieras, con una pausa a la mitad para ver si te sigue sabiendo igual y cuánto más quieres.',
        task: 'Describe tres bocados de algo que comiste hoy. ¿Qué se te habría pasado normalmente?',
      },
    },
    {
      en: {
        title: 'The next meal is a normal one',
        reading:
          'After eating far more than you meant to, it is tempting to hand down a sentence: no breakfast, double exercise. But punishment leaves you hungry and miserable, which is how the last episode began. You owe nothing. Have your next meal at its usual time and in its usual size.\n\nPlease talk with a doctor or a mental health professional if you often feel out of control around food, make yourself vomit, use laxatives or fasting to compensate, or think about weight most of the day. This happens to people of every size and gender, and it deserves proper care.',
        task: 'What would you like to tell yourself the next time you eat more than you planned?',
      },
      es: {
        title: 'La siguiente comida es normal',
        reading:
          'Después de comer mucho más de lo que pensabas, dan ganas de dictar sentencia: mañana sin desayuno y doble ejercicio. Pero el castigo te deja con hambre y con el ánimo en el suelo, justo como empezó todo. No debes nada. Haz tu siguiente comida a la hora y del tamaño de siempre.\n\nBusca atención médica o psicológica si seguido sientes que pierdes el control al comer, si te provocas el vómito, si compensas con laxantes o ayunos, o si piensas en tu peso casi todo el día. Le pasa a gente de cualquier talla y género, y merece atenderse.',
        task: '¿Qué te gustaría decirte la próxima vez que comas más de lo planeado?',
      },
    },
  ],
};
